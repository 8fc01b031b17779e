import { object, string } from 'yup';
import { useUser } from '../../hooks/use-account';
import { useRuntime } from '../../hooks/use-runtime';
import { ConfirmButton } from '../../ui/confirm-button';
import { FormError } from '../../ui/form/submit-button';
import { FormTextField } from '../../ui/form/text-field';
import { useSubmitForm } from '../../ui/form/use-submit-form';
import { currentPassword, oneTimeCode } from '../accounts/form-schemas';
import { CURRENT_PASSWORD_INPUT_PROPS, CODE_INPUT_PROPS } from '../accounts/input-props';

export type ProofKind = 'password' | 'code';

const SCHEMAS = {
  password: object({ password: currentPassword, code: string().defined() }),
  code: object({ password: string().defined(), code: oneTimeCode }),
};

export function DeletionForm({ proofKind }: { proofKind: ProofKind }) {
  const { auth, services } = useRuntime();
  const { id: userId, email } = useUser();
  const form = useSubmitForm({
    schema: SCHEMAS[proofKind],
    defaultValues: { password: '', code: '' },
    onSubmit: async (values) => {
      await auth.deleteAccount({ userId, email, [proofKind]: values[proofKind] });
      services.showToast({ kind: 'success', message: 'Your account is deleted' });
    },
  });

  return (
    <>
      {proofKind === 'code' ? (
        <FormTextField
          control={form.control}
          name="code"
          hint={`Sent to ${email}`}
          {...CODE_INPUT_PROPS}
        />
      ) : (
        <FormTextField
          control={form.control}
          name="password"
          hint="To check that it's you"
          {...CURRENT_PASSWORD_INPUT_PROPS}
        />
      )}
      <FormError form={form} />
      <ConfirmButton
        label="Delete my account"
        variant="destructive"
        isBusy={form.isSubmitting}
        confirmation={{
          title: 'Delete your account?',
          message:
            "Your logbook is erased from the server and from this phone. This can't be undone.",
          confirmLabel: 'Delete for good',
        }}
        onPress={form.submitForm}
      />
    </>
  );
}
