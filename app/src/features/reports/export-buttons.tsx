import { formatMonth } from '@boat-logging/core/format/time';
import type { MonthReport } from '@boat-logging/core/reports/month-report';
import { uniq } from 'es-toolkit/array';
import { useAccount, useUser } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { exportLedgerCsv } from '../costs/actions';
import { PrintLogButton } from '../ships-log/print-log-button';
import { exportMonthCsv } from './actions';

function ExportButton({ label, exportFile }: { label: string; exportFile: () => Promise<void> }) {
  const [handlePress, isBusy] = useAction(exportFile);
  return (
    <Button
      label={label}
      icon="export-variant"
      variant="secondary"
      isBusy={isBusy}
      onPress={handlePress}
    />
  );
}

/** Each boat's costs are a separate file, because it has a column for each of the boat's members. */
export function ExportButtons({ report }: { report: MonthReport }) {
  const account = useAccount();
  const { units } = useUser();
  const trips = report.trips.map(({ trip }) => trip);
  const boats = uniq(report.spending.map(({ boat }) => boat));
  return (
    <Column gap="md" padding="lg">
      {trips.length > 0 && (
        <>
          <PrintLogButton title={formatMonth(report.month)} trips={trips} />
          <ExportButton
            label="Export trips as CSV"
            exportFile={() => exportMonthCsv(account, report, units)}
          />
        </>
      )}
      {boats.map(({ id, name }) => (
        <ExportButton
          key={id}
          label={boats.length > 1 ? `Export costs of ${name} as CSV` : 'Export costs as CSV'}
          exportFile={() => exportLedgerCsv(account, id, report.month)}
        />
      ))}
    </Column>
  );
}
