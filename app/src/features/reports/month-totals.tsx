import { formatHours } from '@boat-logging/core/format/time';
import { formatDistance } from '@boat-logging/core/format/units';
import type { ReportTotals } from '@boat-logging/core/reports/month-report';
import { useUser } from '../../hooks/use-account';
import { Readout, ReadoutRow } from '../../ui/readout';

export function MonthTotals({ totals }: { totals: ReportTotals }) {
  const { units } = useUser();
  return (
    <>
      <ReadoutRow>
        <Readout label="Trips" value={String(totals.tripCount)} />
        <Readout label="Distance" {...formatDistance(totals.distanceNm, units)} />
      </ReadoutRow>
      <ReadoutRow>
        <Readout label="Hours" {...formatHours(totals.durationMs)} />
        <Readout
          label={totals.isEngineEstimate ? 'Engine estimate' : 'Engine'}
          {...formatHours(totals.engineMs)}
        />
      </ReadoutRow>
    </>
  );
}
