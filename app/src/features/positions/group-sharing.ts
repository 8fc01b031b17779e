import { groupRoutes } from '@boat-logging/core/groups/routes';
import { Mutex } from 'async-mutex';
import { UserFacingError } from '../../api/errors';
import type { AccountContext } from '../../runtime/account-context';
import { logFailure } from '../../runtime/log-failure';
import { defineLocalValue } from '../../store/local-value';

interface GroupShare {
  groupId: string;
  boatId: string;
}

/** The groups that see a boat's position. Stored because a background launch requests nothing. */
export const groupShares = defineLocalValue<GroupShare[]>('groupShares', []);

async function downloadGroupShares({ api, store }: AccountContext): Promise<void> {
  const { groups } = await api.sendRequest(groupRoutes.getGroups, {});
  const shares = groups.flatMap(({ id, boatId, isPositionShared }) =>
    boatId && isPositionShared ? { groupId: id, boatId } : [],
  );
  await store.runTransaction((transaction) => groupShares.setValue(transaction, shares));
}

/** Returns the function that updates `groupShares` from the server. It never rejects. */
export function createGroupSharesRefresh(context: AccountContext): () => Promise<void> {
  // Without it, an earlier response could overwrite a later one.
  const mutex = new Mutex();
  return async () => {
    try {
      await mutex.runExclusive(() => downloadGroupShares(context));
    } catch (error) {
      if (!(error instanceof UserFacingError)) logFailure('downloadGroupShares')(error);
    }
  };
}
