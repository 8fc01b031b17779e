import { Button } from '../button';
import { Column } from '../layout';
import { Text } from '../text';
import type { FormStatus } from './use-submit-form';

export function SubmitButton({ label, form }: { label: string; form: FormStatus }) {
  return (
    <Column gap="sm">
      {form.formError !== undefined && (
        <Text role="alert" variant="strong" color="alert">
          {form.formError}
        </Text>
      )}
      <Button label={label} isBusy={form.isSubmitting} onPress={form.submitForm} />
    </Column>
  );
}
