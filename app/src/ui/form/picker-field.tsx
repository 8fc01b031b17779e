import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../icon';
import { IconButton } from '../icon-button';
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
  const isClearable = value !== undefined && onClear !== undefined;
  const borderColor = field.error === undefined ? colors.controlBorder : colors.alert;
  return (
    <Field {...field}>
      <View style={styles.frame}>
        <Touchable
          label={`${field.label}: ${text}`}
          onPress={onPress}
          style={[
            styles.value,
            isClearable && { paddingRight: TOUCH_TARGET },
            { backgroundColor: colors.surface, borderColor },
          ]}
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
        {isClearable && (
          <View style={styles.clear}>
            <IconButton label={`Clear ${value}`} icon="close" color="textMuted" onPress={onClear} />
          </View>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  value: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET + space.xs,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  text: { flexShrink: 1 },
  clear: { position: 'absolute', right: 0 },
});
