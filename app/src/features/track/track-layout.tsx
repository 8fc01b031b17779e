import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { MapProps } from '../../services/tile-map';
import { useColors } from '../../ui/theme';
import { TrackMap } from '../maps/track-map';

const MIN_MAP_HEIGHT = 100;

interface TrackLayoutProps extends Omit<MapProps, 'insets'> {
  banners: ReactNode;
  instruments: ReactNode;
  /** The buttons, which stay in view when the rest has to scroll. */
  children: ReactNode;
}

export function TrackLayout({ banners, instruments, children, ...content }: TrackLayoutProps) {
  const panelStyle = { backgroundColor: useColors().panel };
  return (
    <>
      <ScrollView bounces={false} contentContainerStyle={{ flexGrow: 1 }}>
        {banners}
        <TrackMap {...content} style={{ flex: 1, minHeight: MIN_MAP_HEIGHT }} />
        <View style={panelStyle}>{instruments}</View>
      </ScrollView>
      <View style={panelStyle}>{children}</View>
    </>
  );
}
