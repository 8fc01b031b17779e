import { getReadoutRows } from '@boat-logging/core/reports/report-labels';
import type { ReportTotals } from '@boat-logging/core/reports/usage';
import { useUser } from '../../hooks/use-account';
import { Readout, ReadoutRow } from '../../ui/readout';

export function MonthTotals({ totals }: { totals: ReportTotals }) {
  const { units } = useUser();
  return getReadoutRows(totals, units).map((readouts, index) => (
    <ReadoutRow key={index}>
      {readouts.map((readout) => (
        <Readout key={readout.label} {...readout} />
      ))}
    </ReadoutRow>
  ));
}
