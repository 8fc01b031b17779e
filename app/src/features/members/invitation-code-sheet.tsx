import { object } from 'yup';
import { useUser } from '../../hooks/use-account';
import { SubmitButton } from '../../ui/form/submit-button';
import { FormTextField } from '../../ui/form/text-field';
import { useSubmitForm } from '../../ui/form/use-submit-form';
import { Column } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { oneTimeCode } from '../accounts/form-schemas';
import { CODE_INPUT_PROPS } from '../accounts/input-props';

const schema = object({ code: oneTimeCode });

interface InvitationCodeSheetProps {
  boatName: string;
  submitCode: (code: string) => Promise<void>;
  onClose: () => void;
}

export function InvitationCodeSheet({ boatName, submitCode, onClose }: InvitationCodeSheetProps) {
  const { email } = useUser();
  const form = useSubmitForm({
    schema,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => submitCode(code),
  });
  return (
    <Sheet title={`Join ${boatName}`} onClose={onClose}>
      <Column gap="lg" padding="lg">
        <Text>
          Type the code from the invitation we sent to <Text variant="strong">{email}</Text>.
        </Text>
        <FormTextField
          control={form.control}
          name="code"
          hint="Can't find it? Confirm your email in Settings, and you won't need it."
          onSubmitEditing={form.submitForm}
          {...CODE_INPUT_PROPS}
        />
        <SubmitButton label="Join boat" form={form} />
      </Column>
    </Sheet>
  );
}
