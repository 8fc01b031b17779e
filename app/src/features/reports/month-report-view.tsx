import { formatMonth } from '@boat-logging/core/format/time';
import type { MonthReport } from '@boat-logging/core/reports/month-report';
import { getLocalMonth } from '@boat-logging/core/time/calendar';
import { MINUTE_MS } from '@boat-logging/core/time/durations';
import { useMemo, useState } from 'react';
import { useAccount, useUser } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { useNow } from '../../hooks/use-now';
import { useQuery } from '../../hooks/use-observable';
import { Button } from '../../ui/button';
import { EmptyState, LoadingState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { ScreenScrollView } from '../../ui/screen';
import { Section } from '../../ui/section';
import { PrintLogButton } from '../ships-log/print-log-button';
import { exportMonthCsv } from './actions';
import { BoatUsageRow } from './boat-usage-row';
import { HoursSection } from './hours-section';
import { MonthSwitcher } from './month-switcher';
import { MonthTotals } from './month-totals';
import { observeMonthReport } from './queries';
import { SpendingSection } from './spending-section';

function ReportContent({ report }: { report: MonthReport }) {
  const account = useAccount();
  const { units } = useUser();
  const [exportCsv, isExporting] = useAction(() => exportMonthCsv(account, report, units));

  const hasTrips = report.totals.tripCount > 0;

  if (!hasTrips && report.spending.length > 0) {
    return (
      <>
        <MonthTotals totals={report.totals} />
        <SpendingSection spending={report.spending} />
      </>
    );
  }
  if (!hasTrips) {
    return (
      <EmptyState
        illustration={<Icon name="calendar-blank-outline" size={72} color="accent" />}
        title={`No trips in ${formatMonth(report.month)}`}
        message="Hours, distance and engine time add up here as you log trips. Use the arrows to see another month."
      />
    );
  }
  return (
    <>
      <MonthTotals totals={report.totals} />
      <HoursSection days={report.days} />
      <Section title="By boat">
        {report.boats.map((usage) => (
          <BoatUsageRow key={usage.boat.id} usage={usage} />
        ))}
      </Section>
      <SpendingSection spending={report.spending} />
      <Column gap="md" padding="lg">
        <PrintLogButton
          title={formatMonth(report.month)}
          trips={report.trips.map(({ trip }) => trip)}
        />
        <Button
          label="Export CSV"
          icon="export-variant"
          variant="secondary"
          isBusy={isExporting}
          onPress={exportCsv}
        />
      </Column>
    </>
  );
}

export function MonthReportView() {
  const timeZone = useUser().timezone;
  const currentMonth = getLocalMonth(useNow(MINUTE_MS), timeZone);
  const [selectedMonth, setSelectedMonth] = useState<string>();
  const month = selectedMonth ?? currentMonth;
  const period = useMemo(() => ({ month, timeZone }), [month, timeZone]);
  const report = useQuery(observeMonthReport, period);
  return (
    <Column isFlexible>
      <MonthSwitcher month={month} maxMonth={currentMonth} onChange={setSelectedMonth} />
      <ScreenScrollView>
        {report ? <ReportContent report={report} /> : <LoadingState />}
      </ScreenScrollView>
    </Column>
  );
}
