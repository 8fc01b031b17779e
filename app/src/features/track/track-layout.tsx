import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MapProps } from '../../services/tile-map';
import { useColors } from '../../ui/theme';
import { TrackMap } from '../maps/track-map';

const MIN_MAP_HEIGHT = 150;

/** The map, above an instrument panel that holds `children`. */
export function TrackLayout({
  children,
  ...content
}: Omit<MapProps, 'insets'> & { children: ReactNode }) {
  const colors = useColors();
  return (
    <>
      <TrackMap {...content} style={{ flex: 1, minHeight: MIN_MAP_HEIGHT }} />
      <View style={{ backgroundColor: colors.panel }}>{children}</View>
    </>
  );
}
