import { useLocalSearchParams } from 'expo-router';
import { useRuntime } from '../../hooks/use-runtime';
import { FormScreen } from '../../ui/form/form-screen';
import { FormTextField } from '../../ui/form/text-field';
import { useSubmitForm } from '../../ui/form/use-submit-form';
import { Text } from '../../ui/text';
import { signUpSchema } from './form-schemas';
import {
  DISPLAY_NAME_INPUT_PROPS,
  EMAIL_INPUT_PROPS,
  NEW_PASSWORD_INPUT_PROPS,
} from './input-props';
import { completeSignIn } from './sign-in-flow';

export function SignUpScreen() {
  const { auth } = useRuntime();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const form = useSubmitForm({
    schema: signUpSchema,
    defaultValues: { displayName: '', email, password: '' },
    onSubmit: (values) => completeSignIn(auth.signUp(values)),
  });

  return (
    <FormScreen title="Create an Account" parentPath="/sign-in" form={form} submitLabel="Sign up">
      <Text>An account backs up your logbook, and lets you share a boat and its costs.</Text>
      <FormTextField
        control={form.control}
        name="displayName"
        label="Name (optional)"
        {...DISPLAY_NAME_INPUT_PROPS}
        {...form.getNextFieldProps('email')}
      />
      <FormTextField
        control={form.control}
        name="email"
        {...EMAIL_INPUT_PROPS}
        {...form.getNextFieldProps('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        onSubmitEditing={form.submitForm}
        {...NEW_PASSWORD_INPUT_PROPS}
      />
    </FormScreen>
  );
}
