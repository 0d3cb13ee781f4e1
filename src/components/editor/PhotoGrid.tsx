import type { ReactElement } from 'react';
import { View } from 'react-native';

/** The most tiles that the layout with a large first tile holds. */
const FEATURED_LAYOUT_CAPACITY = 5;

function TileRow({ tiles, columnCount }: { tiles: ReactElement[]; columnCount: number }) {
  return (
    <View className="flex-row gap-2">
      {Array.from({ length: columnCount }, (_, index) => (
        <View key={tiles[index]?.key ?? index} className="aspect-square flex-1">
          {tiles[index]}
        </View>
      ))}
    </View>
  );
}

function TwoRows({ tiles, columnCount }: { tiles: ReactElement[]; columnCount: number }) {
  return (
    <View className="gap-2">
      <TileRow tiles={tiles.slice(0, columnCount)} columnCount={columnCount} />
      <TileRow tiles={tiles.slice(columnCount)} columnCount={columnCount} />
    </View>
  );
}

/** Lays out a large first tile with four beside it, or two equal rows of more. Each tile has a key. */
export function PhotoGrid({ tiles }: { tiles: ReactElement[] }) {
  if (tiles.length > FEATURED_LAYOUT_CAPACITY) {
    return <TwoRows tiles={tiles} columnCount={Math.ceil(tiles.length / 2)} />;
  }
  const [coverTile, ...otherTiles] = tiles;
  return (
    <View className="flex-row gap-2">
      <View className="flex-1">{coverTile}</View>
      <View className="flex-1">
        <TwoRows tiles={otherTiles} columnCount={2} />
      </View>
    </View>
  );
}
