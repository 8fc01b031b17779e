import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space, useColors } from '../../ui/theme';

interface ProportionBarProps {
  label: string;
  valueText: string;
  value: number;
  total: number;
}

export function ProportionBar({ label, valueText, value, total }: ProportionBarProps) {
  const colors = useColors();
  const percentage = total > 0 ? (100 * value) / total : 0;
  return (
    <Column gap="xs" accessible>
      <Row isWrapping style={styles.labels}>
        <Text variant="caption" numberOfLines={1} style={styles.text}>
          {label}
        </Text>
        <Text variant="caption" color="textMuted" style={styles.text}>
          {valueText}
        </Text>
      </Row>
      <View style={{ backgroundColor: colors.accentSurface }}>
        <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors.accent }]} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  labels: { justifyContent: 'space-between', columnGap: space.md },
  text: { flexShrink: 1 },
  bar: { height: 6, minWidth: 2 },
});
