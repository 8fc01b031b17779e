import { BOAT_TYPES, type BoatType } from '@boat-logging/core/boats/boat';
import { BOAT_TYPE_LABELS } from '@boat-logging/core/boats/boat-labels';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../ui/form/field';
import { Text } from '../../ui/text';
import { radius, space, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { BoatProfile } from './boat-profile';

interface BoatTypeFieldProps {
  value: BoatType;
  onChange: (type: BoatType) => void;
}

export function BoatTypeField({ value, onChange }: BoatTypeFieldProps) {
  const colors = useColors();
  const selectedStyle = { backgroundColor: colors.panel, borderColor: colors.accent };
  const unselectedStyle = { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Field label="Type">
      <View role="radiogroup" aria-label="Type" style={styles.grid}>
        {BOAT_TYPES.map((type) => {
          const isSelected = type === value;
          return (
            <Touchable
              key={type}
              role="radio"
              label={BOAT_TYPE_LABELS[type]}
              aria-checked={isSelected}
              onPress={() => onChange(type)}
              style={[styles.option, isSelected ? selectedStyle : unselectedStyle]}
            >
              <BoatProfile type={type} width={56} isOnPanel={isSelected} />
              <Text variant="caption" color={isSelected ? 'onPanel' : 'text'}>
                {BOAT_TYPE_LABELS[type]}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  option: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
    borderWidth: 2,
    borderRadius: radius.control,
  },
});
