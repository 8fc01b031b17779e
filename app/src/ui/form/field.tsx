import type { ReactNode } from 'react';
import { Column } from '../layout';
import { Text } from '../text';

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

export function Field({ label, children, ...message }: FieldProps & { children: ReactNode }) {
  return (
    <Column gap="xs">
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      {children}
      <FieldMessage {...message} />
    </Column>
  );
}
