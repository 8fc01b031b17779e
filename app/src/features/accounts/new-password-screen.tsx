import { useUser } from '../../hooks/use-account';
import { useRuntime } from '../../hooks/use-runtime';
import { navigateBack } from '../../ui/navigate-back';
import { ScrollScreen } from '../../ui/screen';
import { OneTimeCodeFlow } from './one-time-code-flow';

export function NewPasswordScreen() {
  const { auth, services } = useRuntime();
  const { email } = useUser();

  return (
    <ScrollScreen title="Set a New Password" parentPath="/settings">
      <OneTimeCodeFlow
        introduction="We'll email you a code to check that it's you. Your other phones will need to sign in again."
        email={email}
        isEmailEditable={false}
        setsPassword
        submitLabel="Set password"
        requestCode={() => auth.requestSignInCode({ email })}
        submitCode={async (values) => {
          await auth.signInWithCode(values);
          services.showToast({ kind: 'success', message: 'Password changed' });
          navigateBack('/settings');
        }}
      />
    </ScrollScreen>
  );
}
