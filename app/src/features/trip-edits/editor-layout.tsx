import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { MapProps } from '../../services/tile-map';
import { TrackMap } from '../maps/track-map';

interface EditorLayoutProps extends Omit<MapProps, 'insets'> {
  children: ReactNode;
}

/** A map that takes the height left by the controls below it. Scrolls if that is too little. */
export function EditorLayout({ children, ...content }: EditorLayoutProps) {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <TrackMap {...content} style={styles.map} />
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  map: { flexGrow: 1, minHeight: 180 },
});
