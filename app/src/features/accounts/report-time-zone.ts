import type { AccountContext } from '../../runtime/account-context';
import { updateRecord } from '../../store/edit-record';
import { defineLocalValue } from '../../store/local-value';

const reportedTimeZone = defineLocalValue<string | null>('reportedTimeZone', null);

/**
 * Sets the user's time zone when this phone's has changed. Comparing with the user's instead
 * would make two phones in different zones overwrite each other indefinitely.
 */
export function reportTimeZone({ store, services, userId }: AccountContext): Promise<void> {
  return store.runTransaction(async (transaction) => {
    const timezone = services.clock.getTimeZone();
    if (timezone === (await reportedTimeZone.getValue(transaction))) return;
    reportedTimeZone.setValue(transaction, timezone);
    const fields = { timezone };
    await updateRecord(transaction, services, { name: 'user.update', entityId: userId, fields });
  });
}
