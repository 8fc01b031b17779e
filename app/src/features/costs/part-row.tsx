import type { Money } from '@boat-logging/core/costs/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space, TOUCH_TARGET, useColors } from '../../ui/theme';
import { MoneyText } from './money-text';

interface PartRowProps {
  name: string;
  detail?: string;
  part?: Money;
  /** Rendered at the end of the row, where a changing `part` does not move it. */
  input?: ReactNode;
}

export function PartRow({ name, detail, part, input }: PartRowProps) {
  const colors = useColors();
  return (
    <Row
      role="listitem"
      aria-label={name}
      gap="md"
      style={[styles.row, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <Column isFlexible>
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        )}
      </Column>
      {part && <MoneyText money={part} />}
      {input}
    </Row>
  );
}

/** Lets rows run edge to edge inside a form's padding. */
export function FormRows({ children }: { children: ReactNode }) {
  const colors = useColors();
  return <Column style={[styles.formRows, { borderColor: colors.border }]}>{children}</Column>;
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
  },
  formRows: { marginHorizontal: -space.lg, borderTopWidth: 1 },
});
