import type { AccountContext } from '../../runtime/account-context';
import { logFailure } from '../../runtime/log-failure';

/** Erases what the phone holds of a closed account. One failure does not stop the other steps. */
export async function eraseLocalData({ userId, store, services }: AccountContext): Promise<void> {
  const { notifications, files, shareSheet } = services;
  const steps = [
    () => notifications.setScheduledNotifications([]),
    () => files.deleteDirectory(userId),
    () => shareSheet.deleteSharedFiles(),
    () => store.eraseDatabase(),
  ];
  for (const runStep of steps) {
    try {
      await runStep();
    } catch (error) {
      logFailure('eraseLocalData')(error);
    }
  }
}
