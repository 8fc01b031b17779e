import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '../layout';
import { Text } from '../text';
import { radius, space, TOUCH_TARGET, useColors } from '../theme';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function FieldMessage({ hint, error }: Omit<FieldProps, 'label'>) {
  if (error !== undefined) {
    return (
      <Text role="alert" variant="caption" color="alert">
        {error}
      </Text>
    );
  }
  if (hint === undefined) return null;
  return (
    <Text variant="caption" color="textMuted">
      {hint}
    </Text>
  );
}

interface FieldLayoutProps extends FieldProps {
  children: ReactNode;
  /** An `IconButton` drawn over the right end of the input, which must leave room for it. */
  accessory?: ReactNode;
}

export function Field({ label, children, accessory, ...message }: FieldLayoutProps) {
  return (
    <Column gap="xs">
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      <View>
        {children}
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
      <FieldMessage {...message} />
    </Column>
  );
}

/** The box of a text input, or of a control that looks like one. */
export function useInputBoxStyle({
  error,
  accessory,
}: Pick<FieldLayoutProps, 'error' | 'accessory'>) {
  const colors = useColors();
  return {
    minHeight: TOUCH_TARGET + space.xs,
    padding: space.md,
    paddingRight: accessory ? TOUCH_TARGET : space.md,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: error === undefined ? colors.controlBorder : colors.alert,
    backgroundColor: colors.surface,
  };
}

const styles = StyleSheet.create({
  accessory: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center' },
});
