import { MESSAGE_MAX_LENGTH } from '@boat-logging/core/chat/message';
import type { ReactNode } from 'react';
import { object } from 'yup';
import { useDisclosure } from '../../hooks/use-disclosure';
import { DiscardDialog } from '../../ui/form/discard-dialog';
import { SubmitButton } from '../../ui/form/submit-button';
import { FormTextField } from '../../ui/form/text-field';
import { createTextSchema } from '../../ui/form/text-schema';
import { useSubmitForm } from '../../ui/form/use-submit-form';
import { Column } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';

const schema = object({
  body: createTextSchema('A message', MESSAGE_MAX_LENGTH).required('Write a message'),
});

interface MessageFormSheetProps {
  title: string;
  initialBody: string;
  submitLabel: string;
  onSubmit: (body: string) => void | Promise<void>;
  onClose: () => void;
  /** Shown edge to edge above the field. */
  children?: ReactNode;
}

export function MessageFormSheet({
  title,
  initialBody,
  submitLabel,
  onSubmit,
  onClose,
  children,
}: MessageFormSheetProps) {
  const discardDialog = useDisclosure();
  const form = useSubmitForm({
    schema,
    defaultValues: { body: initialBody },
    onSubmit: async ({ body }) => {
      await onSubmit(body);
      onClose();
    },
  });

  return (
    <Sheet title={title} onClose={form.hasUnsavedChanges ? discardDialog.open : onClose}>
      {children}
      <Column gap="lg" padding="lg">
        <FormTextField control={form.control} name="body" label="Your message" multiline />
        <SubmitButton label={submitLabel} form={form} />
      </Column>
      {discardDialog.isOpen && <DiscardDialog onConfirm={onClose} onClose={discardDialog.close} />}
    </Sheet>
  );
}
