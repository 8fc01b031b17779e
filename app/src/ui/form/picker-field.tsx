import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../icon';
import { IconButton } from '../icon-button';
import { Row } from '../layout';
import { Text } from '../text';
import { radius, space, TOUCH_TARGET, useColors } from '../theme';
import { Touchable } from '../touchable';
import { Field, type FieldProps } from './field';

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
  const colors = useColors();
  const text = value ?? placeholder;
  return (
    <Field {...field}>
      <Row
        style={[
          styles.frame,
          { backgroundColor: colors.surface, borderColor: colors.controlBorder },
        ]}
      >
        <Touchable label={`${field.label}: ${text}`} onPress={onPress} style={styles.value}>
          <Icon name={icon} size={20} />
          <Text color={value === undefined ? 'textMuted' : 'text'} style={styles.text}>
            {text}
          </Text>
        </Touchable>
        {value !== undefined && onClear && (
          <IconButton label={`Clear ${value}`} icon="close" color="textMuted" onPress={onClear} />
        )}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: radius.control },
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    padding: space.md,
  },
  text: { flex: 1 },
});
