import { useLocalSearchParams } from 'expo-router';
import { useRuntime } from '../../hooks/use-runtime';
import { ScrollScreen } from '../../ui/screen';
import { OneTimeCodeFlow } from './one-time-code-flow';
import { completeSignIn, rethrowSignInError } from './sign-in-flow';

export function CodeSignInScreen() {
  const { auth } = useRuntime();
  const { email = '', mode } = useLocalSearchParams<{ email?: string; mode?: 'reset' }>();
  const setsPassword = mode === 'reset';

  return (
    <ScrollScreen
      title={setsPassword ? 'Forgot Password' : 'Sign In with a Code'}
      parentPath="/sign-in"
    >
      <OneTimeCodeFlow
        introduction={
          setsPassword
            ? "We'll email you a one-time code, with which you can choose a new password."
            : "We'll email you a one-time code. If you're new here, it creates your account."
        }
        email={email}
        setsPassword={setsPassword}
        submitLabel={setsPassword ? 'Set password and sign in' : 'Sign in'}
        requestCode={(recipient) =>
          auth.requestSignInCode({ email: recipient }).catch(rethrowSignInError)
        }
        submitCode={(values) => completeSignIn(auth.signInWithCode(values))}
      />
    </ScrollScreen>
  );
}
