import type { Vessel } from '@boat-logging/core/positions/vessel';
import { FlatList, type FlatListProps } from 'react-native';

/** In screens. Every mounted row renders again when the vessels move, and the default is 21. */
const WINDOW_SIZE = 5;

export function VesselList({ contentContainerStyle, ...list }: FlatListProps<Vessel>) {
  return (
    <FlatList
      {...list}
      windowSize={WINDOW_SIZE}
      // On Android, clipping would detach the map in the header whenever it scrolls out of view.
      removeClippedSubviews={false}
      contentContainerStyle={[{ flexGrow: 1 }, contentContainerStyle]}
    />
  );
}
