import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../icon';
import { IconButton } from '../icon-button';
import { Text } from '../text';
import { space } from '../theme';
import { Touchable } from '../touchable';
import { Field, useInputBoxStyle, type FieldProps } from './field';

interface PickerFieldProps extends FieldProps {
  icon: IconName;
  value: string | undefined;
  placeholder?: string;
  onPress: () => void;
  onClear?: () => void;
}

/** A field whose value is chosen in a sheet or picker that `onPress` opens. */
export function PickerField({
  icon,
  value,
  placeholder = '',
  onPress,
  onClear,
  ...field
}: PickerFieldProps) {
  const text = value ?? placeholder;
  const accessory = value !== undefined && onClear && (
    <IconButton label={`Clear ${value}`} icon="close" color="textMuted" onPress={onClear} />
  );
  const boxStyle = useInputBoxStyle({ error: field.error, accessory });
  return (
    <Field {...field} accessory={accessory}>
      <Touchable
        label={`${field.label}: ${text}`}
        onPress={onPress}
        style={[boxStyle, styles.value]}
      >
        <Icon name={icon} size={20} />
        <Text
          color={value === undefined ? 'textMuted' : 'text'}
          numberOfLines={2}
          style={styles.text}
        >
          {text}
        </Text>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flexShrink: 1, minWidth: 0 },
});
