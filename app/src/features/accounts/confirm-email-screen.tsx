import { useAccount, useUser } from '../../hooks/use-account';
import { navigateBack } from '../../ui/navigate-back';
import { ScrollScreen } from '../../ui/screen';
import { confirmEmail, requestEmailConfirmation } from './actions';
import { OneTimeCodeFlow } from './one-time-code-flow';

export function ConfirmEmailScreen() {
  const account = useAccount();
  const user = useUser();

  return (
    <ScrollScreen title="Confirm Your Email" parentPath="/settings">
      <OneTimeCodeFlow
        introduction="We'll send a code to this address. If it has a mistake, correct it here."
        email={user.email}
        submitLabel="Confirm"
        requestCode={(email) => requestEmailConfirmation(account, email)}
        submitCode={async ({ code }) => {
          await confirmEmail(account, code);
          account.services.showToast({ kind: 'success', message: 'Email confirmed' });
          navigateBack('/settings');
        }}
      />
    </ScrollScreen>
  );
}
