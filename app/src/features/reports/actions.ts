import type { UnitSystem } from '@boat-logging/core/accounts/user';
import { CSV_MIME_TYPE } from '@boat-logging/core/csv/csv';
import { formatMonthCsv } from '@boat-logging/core/reports/month-csv';
import type { MonthReport } from '@boat-logging/core/reports/month-report';
import type { Account } from '../../runtime/account';

export async function exportMonthCsv(
  { services }: Account,
  report: MonthReport,
  units: UnitSystem,
): Promise<void> {
  await services.shareSheet.shareFile({
    name: `boat-log-${report.month}.csv`,
    mimeType: CSV_MIME_TYPE,
    content: formatMonthCsv(report, units),
  });
}
