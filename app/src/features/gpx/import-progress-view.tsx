import { StyleSheet, View } from 'react-native';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, space, useColors } from '../../ui/theme';
import type { ImportProgress } from './read-files';

export function ImportProgressView({ label, fraction }: ImportProgress) {
  const colors = useColors();
  const percent = Math.round(fraction * 100);
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      gap="md"
      padding="xl"
      style={styles.container}
    >
      <Text variant="figureLarge" isCentered>{`${percent}%`}</Text>
      <View style={[styles.bar, { backgroundColor: colors.border }]}>
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.accent }]} />
      </View>
      <Text color="textMuted" isCentered numberOfLines={1}>
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center' },
  bar: { height: space.sm, borderRadius: radius.control },
});
