import { formatTime } from '@boat-logging/core/format/time';
import { NOTE_MAX_LENGTH } from '@boat-logging/core/log-entries/log-entry';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { object } from 'yup';
import { useAccount } from '../../hooks/use-account';
import { Button } from '../../ui/button';
import { FormScreen } from '../../ui/form/form-screen';
import { FormTextField } from '../../ui/form/text-field';
import { createTextSchema } from '../../ui/form/text-schema';
import { useSubmitForm } from '../../ui/form/use-submit-form';
import { Row } from '../../ui/layout';
import { navigateBack } from '../../ui/navigate-back';
import { addNote } from './actions';

const SUGGESTIONS = ['Reefed', 'Engine on', 'Engine off', 'Anchored', 'Wind shift', 'Dolphins'];

const schema = object({
  text: createTextSchema('Note', NOTE_MAX_LENGTH).required('Type a note, or pick one below'),
});

export function NoteScreen() {
  const account = useAccount();
  const { clock, showToast } = account.services;
  const [openedAt] = useState(clock.now);
  const form = useSubmitForm({
    schema,
    defaultValues: { text: '' },
    onSubmit: async ({ text }) => {
      await addNote(account, text, openedAt);
      showToast({ kind: 'success', message: 'Note logged' });
      navigateBack('/');
    },
  });
  const { field } = useController({ control: form.control, name: 'text' });
  const appendText = (text: string) =>
    field.onChange([field.value.trim(), text].filter(Boolean).join('. '));

  return (
    <FormScreen
      title={`Note at ${formatTime(openedAt, clock.getTimeZone())}`}
      parentPath="/"
      form={form}
      submitLabel="Log note"
    >
      <FormTextField
        control={form.control}
        name="text"
        label="Note"
        placeholder="What happened?"
        onSubmitEditing={form.submitForm}
      />
      <Row gap="sm" isWrapping>
        {SUGGESTIONS.map((text) => (
          <Button
            key={text}
            label={text}
            variant="secondary"
            style={{ flexGrow: 1, minWidth: '30%' }}
            onPress={() => appendText(text)}
          />
        ))}
      </Row>
    </FormScreen>
  );
}
