import { useState } from 'react';
import { useAction } from '../../hooks/use-action';
import { useServices } from '../../hooks/use-runtime';
import { Button } from '../../ui/button';
import { Field } from '../../ui/form/field';
import { SubmitButton } from '../../ui/form/submit-button';
import { FormTextField } from '../../ui/form/text-field';
import { useSubmitForm } from '../../ui/form/use-submit-form';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { codeSchema, codeWithPasswordSchema, emailSchema } from './form-schemas';
import { CODE_INPUT_PROPS, EMAIL_INPUT_PROPS, NEW_PASSWORD_INPUT_PROPS } from './input-props';

interface OneTimeCodeFlowProps {
  introduction: string;
  email: string;
  isEmailEditable?: boolean;
  setsPassword?: boolean;
  submitLabel: string;
  requestCode: (email: string) => Promise<unknown>;
  submitCode: (values: { email: string; code: string; newPassword?: string }) => Promise<void>;
}

function EmailStep({
  introduction,
  email,
  isEmailEditable = true,
  requestCode,
}: OneTimeCodeFlowProps) {
  const form = useSubmitForm({
    schema: emailSchema,
    defaultValues: { email },
    onSubmit: async (values) => {
      await requestCode(values.email);
    },
  });

  return (
    <Column gap="xl" padding="lg">
      <Text>{introduction}</Text>
      {isEmailEditable ? (
        <FormTextField
          control={form.control}
          name="email"
          onSubmitEditing={form.submitForm}
          {...EMAIL_INPUT_PROPS}
        />
      ) : (
        <Field label="Email">
          <Text variant="strong">{email}</Text>
        </Field>
      )}
      <SubmitButton label="Send code" form={form} />
    </Column>
  );
}

function CodeStep(props: OneTimeCodeFlowProps & { onEditEmail: () => void }) {
  const {
    email,
    isEmailEditable = true,
    setsPassword,
    submitLabel,
    requestCode,
    submitCode,
  } = props;
  const { showToast } = useServices();
  const form = useSubmitForm({
    schema: setsPassword ? codeWithPasswordSchema : codeSchema,
    defaultValues: { code: '', newPassword: '' },
    onSubmit: ({ code, newPassword }) =>
      submitCode(setsPassword ? { email, code, newPassword } : { email, code }),
  });
  const [resendCode, isResending] = useAction(async () => {
    await requestCode(email);
    showToast({ kind: 'success', message: 'New code sent' });
  });

  return (
    <Column gap="xl" padding="lg">
      <Text>
        Look for our email to <Text variant="strong">{email}</Text> and type its code here.
      </Text>
      <FormTextField control={form.control} name="code" {...CODE_INPUT_PROPS} />
      {setsPassword && (
        <FormTextField
          control={form.control}
          name="newPassword"
          label="New password"
          onSubmitEditing={form.submitForm}
          {...NEW_PASSWORD_INPUT_PROPS}
        />
      )}
      <Column>
        <SubmitButton label={submitLabel} form={form} />
        <Button label="Send a new code" variant="plain" isBusy={isResending} onPress={resendCode} />
        {isEmailEditable && (
          <Button label="Use another email" variant="plain" onPress={props.onEditEmail} />
        )}
      </Column>
    </Column>
  );
}

/** The two steps shared by code sign-in, setting a password and confirming an address. */
export function OneTimeCodeFlow(props: OneTimeCodeFlowProps) {
  const [{ email, isCodeSent }, setState] = useState({ email: props.email, isCodeSent: false });

  async function requestCode(recipient: string) {
    await props.requestCode(recipient);
    setState({ email: recipient, isCodeSent: true });
  }

  return isCodeSent ? (
    <CodeStep {...props} email={email} onEditEmail={() => setState({ email, isCodeSent: false })} />
  ) : (
    <EmailStep {...props} email={email} requestCode={requestCode} />
  );
}
