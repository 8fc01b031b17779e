import { router, useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useRuntime } from '../../hooks/use-runtime';
import { Button } from '../../ui/button';
import { SubmitButton } from '../../ui/form/submit-button';
import { FormTextField } from '../../ui/form/text-field';
import { useSubmitForm } from '../../ui/form/use-submit-form';
import { StatusBarBackground } from '../../ui/header';
import { Column, Row } from '../../ui/layout';
import { ScreenFrame, ScreenScrollView } from '../../ui/screen';
import { signInSchema } from './form-schemas';
import { CURRENT_PASSWORD_INPUT_PROPS, EMAIL_INPUT_PROPS } from './input-props';
import { completeSignIn } from './sign-in-flow';
import { SignInHeader } from './sign-in-header';

export function SignInScreen() {
  const { auth } = useRuntime();
  const params = useLocalSearchParams<{ email?: string }>();
  const form = useSubmitForm({
    schema: signInSchema,
    defaultValues: { email: params.email ?? '', password: '' },
    onSubmit: (credentials) => completeSignIn(auth.signIn(credentials)),
  });
  const email = useWatch({ control: form.control, name: 'email' });

  return (
    <ScreenFrame>
      <StatusBarBackground />
      <ScreenScrollView>
        <SignInHeader />
        <Column gap="lg" padding="lg">
          <FormTextField
            control={form.control}
            name="email"
            {...EMAIL_INPUT_PROPS}
            {...form.getNextFieldProps('password')}
          />
          <FormTextField
            control={form.control}
            name="password"
            {...CURRENT_PASSWORD_INPUT_PROPS}
            onSubmitEditing={form.submitForm}
          />
          <Column>
            <SubmitButton label="Sign in" form={form} />
            <Row isWrapping style={{ justifyContent: 'space-around' }}>
              <Button
                label="Email me a code"
                variant="plain"
                onPress={() => router.push({ pathname: '/sign-in-code', params: { email } })}
              />
              <Button
                label="Forgot password"
                variant="plain"
                onPress={() =>
                  router.push({ pathname: '/sign-in-code', params: { email, mode: 'reset' } })
                }
              />
            </Row>
            <Button
              label="Create an account"
              variant="secondary"
              onPress={() => router.push({ pathname: '/sign-up', params: { email } })}
            />
          </Column>
        </Column>
      </ScreenScrollView>
    </ScreenFrame>
  );
}
