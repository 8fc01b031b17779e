import { accountExportRoutes, ARCHIVE_FILE } from '@boat-logging/core/account-export/routes';
import { HOUR_MS } from '@boat-logging/core/time/durations';
import type { RegisterRoute } from '../../http/register-route';
import type { ServerServices } from '../../services';
import { countAttempt } from '../rate-limits/rate-limits';
import { createArchive } from './archive-files';

const EXPORTS_PER_HOUR = 10;

export function registerAccountExportRoutes(
  registerRoute: RegisterRoute,
  services: ServerServices,
): void {
  registerRoute(
    accountExportRoutes.exportAccount,
    async ({ userId }) => {
      await countAttempt(services, [
        { key: ['accountExport', userId], maxAttempts: EXPORTS_PER_HOUR, windowMs: HOUR_MS },
      ]);
      return createArchive(services, userId);
    },
    {
      successHeaders: {
        'content-type': ARCHIVE_FILE.mimeType,
        'content-disposition': `attachment; filename="${ARCHIVE_FILE.name}"`,
        'cache-control': 'no-store',
      },
    },
  );
}
