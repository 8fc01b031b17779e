import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './layout';
import { Text } from './text';
import { space, useColors } from './theme';

interface SectionHeaderProps {
  title: string;
  detail?: string;
}

export function SectionHeader({ title, detail }: SectionHeaderProps) {
  const colors = useColors();
  return (
    <Row
      isWrapping
      style={[styles.header, { backgroundColor: colors.background, borderColor: colors.border }]}
    >
      <Text role="heading" variant="label" color="textMuted" style={styles.text}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color="textMuted" style={styles.text}>
          {detail}
        </Text>
      )}
    </Row>
  );
}

export function Section({ children, ...header }: SectionHeaderProps & { children: ReactNode }) {
  return (
    <View>
      <SectionHeader {...header} />
      {children}
    </View>
  );
}

/** Free-form content on the same surface as a `ListRow`. */
export function SectionBody({ children }: { children: ReactNode }) {
  const colors = useColors();
  return (
    <View style={[styles.body, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.xl,
    paddingBottom: space.sm,
    borderBottomWidth: 1,
  },
  text: { flexShrink: 1 },
  body: { padding: space.lg, gap: space.md, borderBottomWidth: 1 },
});
