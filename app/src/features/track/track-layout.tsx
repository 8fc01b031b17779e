import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { MapProps } from '../../services/tile-map';
import { HeaderBar } from '../../ui/header';
import { HeaderButton } from '../../ui/header-button';
import { ScreenFrame } from '../../ui/screen';
import { useColors } from '../../ui/theme';
import { TrackMap } from '../maps/track-map';
import { PublishingStatus } from '../sharing/publishing-status';

const MIN_MAP_HEIGHT = 56;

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
        <HeaderButton
          label="Track Me"
          icon="access-point"
          onPress={() => router.push('/track-me')}
        />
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
