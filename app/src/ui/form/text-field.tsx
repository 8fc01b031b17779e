import type { Ref } from 'react';
import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { radius, space, TOUCH_TARGET, typography, useColors } from '../theme';
import { Field, type FieldProps } from './field';

type TextFieldProps = FieldProps & TextInputProps & { ref?: Ref<TextInput> };

export function TextField({ label, hint, error, ...input }: TextFieldProps) {
  const colors = useColors();
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        maxFontSizeMultiplier={2}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          {
            color: colors.text,
            backgroundColor: colors.surface,
            borderColor: error === undefined ? colors.controlBorder : colors.alert,
          },
        ]}
        {...input}
      />
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
          {...props}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  // No lineHeight: iOS misplaces the caret of a single-line input that has one.
  input: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    minHeight: TOUCH_TARGET + space.xs,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  multiline: { minHeight: 140, maxHeight: 260, textAlignVertical: 'top' },
});
