import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { Column } from '../layout';
import { ScrollScreen, type ScreenProps } from '../screen';
import { DiscardDialog } from './discard-dialog';
import { SubmitButton } from './submit-button';
import type { FormStatus } from './use-submit-form';

interface FormScreenProps extends ScreenProps {
  form: FormStatus;
  submitLabel: string;
  /** Shown edge to edge above the fields. */
  banner?: ReactNode;
}

/** A form's fields and submit button. Leaving with unsaved changes requires confirmation. */
export function FormScreen({ form, submitLabel, banner, children, ...header }: FormScreenProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(form.hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  return (
    <ScrollScreen {...header}>
      {banner}
      <Column gap="xl" padding="lg">
        {children}
        <SubmitButton label={submitLabel} form={form} />
      </Column>
      {blockedAction && (
        <DiscardDialog
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </ScrollScreen>
  );
}
