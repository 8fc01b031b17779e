import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space, useColors } from '../../ui/theme';

const NODE_SIZE = 30;

interface TimelineRowProps {
  /** The kind of event, for the accessible name: "Weather". */
  kind: string;
  /** Null in a trip without times. */
  time: string | null;
  icon: IconName;
  isEndpoint?: boolean;
  trailing?: ReactNode;
  children: ReactNode;
}

export function TimelineRow({
  kind,
  time,
  icon,
  isEndpoint,
  trailing,
  children,
}: TimelineRowProps) {
  const colors = useColors();
  return (
    <View
      role="group"
      aria-label={time === null ? kind : `${kind} at ${time}`}
      style={[styles.row, { backgroundColor: colors.surface }]}
    >
      {time !== null && (
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.25} style={styles.time}>
          {time}
        </Text>
      )}
      <View style={styles.axis}>
        <View style={[styles.line, { backgroundColor: colors.border }]} />
        <View
          style={[
            styles.node,
            { backgroundColor: isEndpoint ? colors.accent : colors.accentSurface },
          ]}
        >
          <Icon name={icon} size={18} color={isEndpoint ? 'onAccent' : 'accent'} />
        </View>
      </View>
      <Column isFlexible style={styles.content}>
        {children}
      </Column>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingLeft: space.lg },
  time: { width: 52, paddingTop: 14, fontVariant: ['tabular-nums'] },
  axis: { alignItems: 'center', paddingTop: space.sm },
  line: { position: 'absolute', top: 0, bottom: 0, width: 2 },
  node: {
    width: NODE_SIZE,
    height: NODE_SIZE,
    borderRadius: NODE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: { padding: space.md },
});
