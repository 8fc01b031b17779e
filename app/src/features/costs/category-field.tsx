import { SPENDING_CATEGORIES, type SpendingCategory } from '@boat-logging/core/costs/cost';
import { CATEGORY_LABELS } from '@boat-logging/core/costs/cost-labels';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../ui/form/field';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { radius, space, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { CATEGORY_ICONS } from './category-icon';

interface CategoryFieldProps {
  value: SpendingCategory;
  onChange: (category: SpendingCategory) => void;
}

export function CategoryField({ value, onChange }: CategoryFieldProps) {
  const colors = useColors();
  const selectedStyle = { backgroundColor: colors.accent, borderColor: colors.accent };
  const unselectedStyle = { backgroundColor: colors.surface, borderColor: colors.controlBorder };
  return (
    <Field label="Category">
      <View role="radiogroup" aria-label="Category" style={styles.group}>
        {SPENDING_CATEGORIES.map((category) => {
          const isSelected = category === value;
          return (
            <Touchable
              key={category}
              role="radio"
              label={CATEGORY_LABELS[category]}
              aria-checked={isSelected}
              onPress={() => onChange(category)}
              style={[styles.option, isSelected ? selectedStyle : unselectedStyle]}
            >
              <Icon name={CATEGORY_ICONS[category]} color={isSelected ? 'onAccent' : 'textMuted'} />
              <Text variant="caption" color={isSelected ? 'onAccent' : 'text'}>
                {CATEGORY_LABELS[category]}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  option: {
    flexGrow: 1,
    minWidth: 60,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
