import { syncRoutes } from '@boat-logging/core/sync/routes';
import { getClockLagMs } from '../../http/clock-lag';
import type { RegisterRoute } from '../../http/register-route';
import type { ServerServices } from '../../services';
import { validateEpoch } from './epoch';
import { pullChanges } from './pull';
import { pushEntries } from './push';
import { getAppliedEntryIds, getReceipts } from './receipts';

export function registerSyncRoutes(registerRoute: RegisterRoute, services: ServerServices): void {
  registerRoute(syncRoutes.push, async ({ userId, body }) => {
    if (body.epoch) await validateEpoch(services.database, body.epoch);
    const clockLagMs = getClockLagMs(body.sentAt, services.clock.now());
    const outcomes = await pushEntries(services, { userId, clockLagMs }, body.entries);
    const entryIds = outcomes.map(({ id }) => id);
    return { outcomes, receipts: await getReceipts(services.database, userId, entryIds) };
  });
  registerRoute(syncRoutes.pull, async (request) => {
    const page = await pullChanges(services.database, request);
    if (request.body.epoch === null || request.body.epoch === page.epoch) return page;
    return {
      ...page,
      appliedEntryIds: await getAppliedEntryIds(services.database, request.userId),
    };
  });
}
