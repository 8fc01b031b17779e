import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { MapProps } from '../../services/tile-map';
import { HeaderBar } from '../../ui/header';
import { ScreenFrame } from '../../ui/screen';
import { useColors } from '../../ui/theme';
import { TrackMap } from '../maps/track-map';
import { PublishingStatus } from '../sharing/publishing-status';
import { TrackMeButton } from '../sharing/track-me-button';

const MIN_MAP_HEIGHT = 80;

interface TrackLayoutProps extends MapProps {
  title: ReactNode;
  notices: ReactNode;
  /** The instrument panel. It never scrolls: `notices` take their height from the map. */
  children: ReactNode;
}

export function TrackLayout({ title, notices, children, ...map }: TrackLayoutProps) {
  const colors = useColors();
  return (
    <ScreenFrame>
      <HeaderBar>
        {title}
        <TrackMeButton />
      </HeaderBar>
      <PublishingStatus />
      <ScrollView bounces={false} persistentScrollbar contentContainerStyle={styles.content}>
        {notices}
        <TrackMap {...map} style={styles.map} />
      </ScrollView>
      <View style={{ backgroundColor: colors.panel }}>{children}</View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  map: { flex: 1, minHeight: MIN_MAP_HEIGHT },
});
