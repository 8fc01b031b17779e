import { Button } from '../button';
import { Column } from '../layout';
import { Text } from '../text';
import type { FormStatus } from './use-submit-form';

export function FormError({ form }: { form: FormStatus }) {
  if (form.formError === undefined) return null;
  return (
    <Text role="alert" variant="strong" color="alert">
      {form.formError}
    </Text>
  );
}

export function SubmitButton({ label, form }: { label: string; form: FormStatus }) {
  return (
    <Column gap="sm">
      <FormError form={form} />
      <Button label={label} isBusy={form.isSubmitting} onPress={form.submitForm} />
    </Column>
  );
}
