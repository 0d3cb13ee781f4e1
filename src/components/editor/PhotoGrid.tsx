import type { ReactElement } from 'react';
import { View } from 'react-native';

/** The most tiles that the layout with a large first tile holds. */
const FEATURED_LAYOUT_CAPACITY = 5;

function TileRow({ tiles, columnCount }: { tiles: ReactElement[]; columnCount: number }) {
  return (
    <View className="flex-row gap-2">
      {Array.from({ length: columnCount }, (_, index) => (
        <View key={tiles[index]?.key ?? index} className="aspect-square flex-1">
          {tiles[index] ?? <View className="flex-1 rounded-control bg-fill" />}
        </View>
      ))}
    </View>
  );
}

/** The second row takes every remaining tile, and narrows them if it has more than `columnCount`. */
function TwoRows({ tiles, columnCount }: { tiles: ReactElement[]; columnCount: number }) {
  const remainingTiles = tiles.slice(columnCount);
  return (
    <View className="gap-2">
      <TileRow tiles={tiles.slice(0, columnCount)} columnCount={columnCount} />
      <TileRow tiles={remainingTiles} columnCount={Math.max(columnCount, remainingTiles.length)} />
    </View>
  );
}

/** Lays out a large first tile with four beside it, or two rows of more. Each tile has a key. */
export function PhotoGrid({ tiles }: { tiles: ReactElement[] }) {
  if (tiles.length > FEATURED_LAYOUT_CAPACITY) {
    return <TwoRows tiles={tiles} columnCount={3} />;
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
