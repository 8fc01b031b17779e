import { accountExportRoutes, ARCHIVE_FILE } from '@boat-logging/core/account-export/routes';
import { UserFacingError } from '../../api/errors';
import type { Account } from '../../runtime/account';

export async function exportAccount({ api, sync, services }: Account): Promise<void> {
  // The server builds the archive, so it needs this phone's changes first.
  await sync.requestSync();
  // The download bypasses the API client, and cannot retry with a new token.
  await api.refreshAccessToken(api.getAccessToken());
  const download = {
    ...ARCHIVE_FILE,
    url: services.network.serverUrl + accountExportRoutes.exportAccount.url,
    headers: { Authorization: `Bearer ${api.getAccessToken()}` },
  };
  await services.shareSheet.shareDownload(download).catch((cause: unknown) => {
    const message =
      'The download failed. Check your connection and free space, and try again later';
    throw new UserFacingError(message, { cause });
  });
}
