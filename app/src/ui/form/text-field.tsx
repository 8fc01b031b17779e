import { useState, type Ref } from 'react';
import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { IconButton } from '../icon-button';
import { maxFontScales, typography, useColors } from '../theme';
import { Field, useInputBoxStyle, type FieldProps } from './field';

type TextFieldProps = FieldProps & TextInputProps & { ref?: Ref<TextInput> };

export function TextField({ label, hint, error, secureTextEntry, ...input }: TextFieldProps) {
  const colors = useColors();
  const [isRevealed, setIsRevealed] = useState(false);
  const accessory = secureTextEntry && (
    <IconButton
      label={isRevealed ? 'Hide password' : 'Show password'}
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      color="textMuted"
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );
  const boxStyle = useInputBoxStyle({ error, accessory });
  return (
    <Field label={label} hint={hint} error={error} accessory={accessory}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        maxFontSizeMultiplier={maxFontScales.body}
        secureTextEntry={secureTextEntry && !isRevealed}
        style={[
          boxStyle,
          styles.input,
          input.multiline && styles.multiline,
          { color: colors.text },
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
  input: { fontFamily: typography.body.fontFamily, fontSize: typography.body.fontSize },
  multiline: { minHeight: 140, maxHeight: 260, textAlignVertical: 'top' },
});
