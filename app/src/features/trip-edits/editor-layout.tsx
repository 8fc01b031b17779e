import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { MapProps } from '../../services/tile-map';
import { Button, type ButtonProps } from '../../ui/button';
import { ScreenFooter } from '../../ui/screen';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { TrackMap } from '../maps/track-map';

interface EditorLayoutProps {
  /** Takes the height that the controls leave. */
  map?: MapProps;
  /** What `action` will do. */
  hint: string;
  action: ButtonProps;
  children: ReactNode;
}

export function EditorLayout({ map, hint, action, children }: EditorLayoutProps) {
  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {map && <TrackMap {...map} style={styles.map} />}
        {children}
        <Text variant="caption" color="textMuted" isCentered style={styles.hint}>
          {hint}
        </Text>
      </ScrollView>
      <ScreenFooter>
        <Button {...action} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  map: { flexGrow: 1, minHeight: 180 },
  hint: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
