import type { ReactElement } from 'react';
import { View } from 'react-native';

const SIDE_TILE_COUNT = 4;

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

/** Lays out a large first tile, four tiles beside it and the rest below. Each tile has a key. */
export function PhotoGrid({ tiles }: { tiles: ReactElement[] }) {
  const [coverTile, ...otherTiles] = tiles;
  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        <View className="flex-1">{coverTile}</View>
        <View className="flex-1 gap-2">
          <TileRow tiles={otherTiles.slice(0, 2)} columnCount={2} />
          <TileRow tiles={otherTiles.slice(2, SIDE_TILE_COUNT)} columnCount={2} />
        </View>
      </View>
      {otherTiles.length > SIDE_TILE_COUNT && (
        <TileRow tiles={otherTiles.slice(SIDE_TILE_COUNT)} columnCount={4} />
      )}
    </View>
  );
}
