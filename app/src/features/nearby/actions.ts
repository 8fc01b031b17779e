import type { UserSettings } from '@boat-logging/core/accounts/user';
import type { Account } from '../../runtime/account';
import { updateSettings } from '../accounts/actions';

/** Going public publishes one fix, even if the user leaves Community before it arrives. */
export async function updateVisibility(
  account: Account,
  visibility: UserSettings['visibility'],
): Promise<void> {
  await updateSettings(account, { visibility });
  if (visibility === 'public') account.publisher.publishOnce();
}
