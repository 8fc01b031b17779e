import { useAccount, useUser } from '../../hooks/use-account';
import { FormScreen } from '../../ui/form/form-screen';
import { FormTextField } from '../../ui/form/text-field';
import { useSubmitForm } from '../../ui/form/use-submit-form';
import { navigateBack } from '../../ui/navigate-back';
import { updateSettings } from '../accounts/actions';
import { displayNameSchema } from '../accounts/form-schemas';
import { DISPLAY_NAME_INPUT_PROPS } from '../accounts/input-props';

export function DisplayNameScreen() {
  const account = useAccount();
  const { displayName } = useUser();
  const form = useSubmitForm({
    schema: displayNameSchema,
    defaultValues: { displayName },
    onSubmit: async (values) => {
      await updateSettings(account, values);
      navigateBack('/settings');
    },
  });

  return (
    <FormScreen title="Your Name" parentPath="/settings" form={form} submitLabel="Save name">
      <FormTextField
        control={form.control}
        name="displayName"
        label="Name"
        onSubmitEditing={form.submitForm}
        {...DISPLAY_NAME_INPUT_PROPS}
      />
    </FormScreen>
  );
}
