import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Field } from './field';
import { Row } from '../layout';
import { Text } from '../text';
import { radius, space, useColors } from '../theme';
import { Touchable } from '../touchable';

/** Each leaves room for the gaps. */
const MIN_WIDTHS_BY_COLUMN_COUNT = { 3: '30%', 4: '20%' } as const;

interface TileFieldProps<Value extends string> {
  label: string;
  options: readonly Value[];
  optionLabels: Record<Value, string>;
  /** Large text reduces it. */
  columnCount: keyof typeof MIN_WIDTHS_BY_COLUMN_COUNT;
  /** The selected tile has the panel's colour. */
  renderIcon: (option: Value, isSelected: boolean) => ReactNode;
  value: Value;
  onChange: (value: Value) => void;
}

/** A radio group of pictures with captions. */
export function TileField<Value extends string>({
  label,
  options,
  optionLabels,
  columnCount,
  renderIcon,
  value,
  onChange,
}: TileFieldProps<Value>) {
  const colors = useColors();
  const minWidth = MIN_WIDTHS_BY_COLUMN_COUNT[columnCount];
  const selectedStyle = { backgroundColor: colors.panel, borderColor: colors.accent };
  const unselectedStyle = { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Field label={label}>
      <Row role="radiogroup" aria-label={label} gap="sm" isWrapping>
        {options.map((option) => {
          const isSelected = option === value;
          return (
            <Touchable
              key={option}
              role="radio"
              label={optionLabels[option]}
              aria-checked={isSelected}
              onPress={() => onChange(option)}
              style={[styles.tile, { minWidth }, isSelected ? selectedStyle : unselectedStyle]}
            >
              {renderIcon(option, isSelected)}
              <Text variant="caption" color={isSelected ? 'onPanel' : 'text'}>
                {optionLabels[option]}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderWidth: 2,
    borderRadius: radius.control,
  },
});
