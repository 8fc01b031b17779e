import { formatGpx, getGpxFileName, GPX_MIME_TYPE } from '@boat-logging/core/gpx/format-gpx';
import type { Trip } from '@boat-logging/core/trips/trip';
import type { Account } from '../../runtime/account';
import { getTripPoints } from '../trips/queries';

export async function exportTripGpx(account: Account, trip: Trip): Promise<void> {
  await account.services.shareSheet.shareFile({
    name: getGpxFileName(trip),
    mimeType: GPX_MIME_TYPE,
    content: formatGpx(trip, await getTripPoints(account, trip)),
  });
}
