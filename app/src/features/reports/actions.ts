import type { UnitSystem } from '@boat-logging/core/accounts/user';
import { CSV_MIME_TYPE } from '@boat-logging/core/csv/csv';
import { formatMonthCsv } from '@boat-logging/core/reports/month-csv';
import type { MonthReport } from '@boat-logging/core/reports/month-report';
import { firstValueFrom } from 'rxjs';
import type { Account } from '../../runtime/account';
import { observeMembersByBoatId } from '../members/skipper-names';

export async function exportMonthCsv(
  account: Account,
  report: MonthReport,
  units: UnitSystem,
): Promise<void> {
  const membersByBoatId = await firstValueFrom(observeMembersByBoatId(account));
  await account.services.shareSheet.shareFile({
    name: `boat-log-${report.month}.csv`,
    mimeType: CSV_MIME_TYPE,
    content: formatMonthCsv(report, units, membersByBoatId),
  });
}
