import { formatMonth } from '@boat-logging/core/format/time';
import type { MonthReport } from '@boat-logging/core/reports/month-report';
import { getLocalMonth } from '@boat-logging/core/time/calendar';
import { MINUTE_MS } from '@boat-logging/core/time/durations';
import { useMemo, useState } from 'react';
import { useUser } from '../../hooks/use-account';
import { useNow } from '../../hooks/use-now';
import { useQuery } from '../../hooks/use-observable';
import { EmptyState, LoadingState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { ScreenScrollView } from '../../ui/screen';
import { BoatsSection } from './boats-section';
import { ExportButtons } from './export-buttons';
import { HoursSection } from './hours-section';
import { MonthSwitcher } from '../../ui/month-switcher';
import { MonthTotals } from './month-totals';
import { observeMonthReport } from './queries';
import { SpendingSection } from './spending-section';

function ReportContent({ report }: { report: MonthReport }) {
  if (report.trips.length === 0 && report.spending.length === 0) {
    return (
      <EmptyState
        icon="calendar-blank-outline"
        title={`No trips in ${formatMonth(report.month)}`}
        message="Hours, distance, engine time and costs add up here. Use the arrows to see another month."
      />
    );
  }
  return (
    <>
      <MonthTotals totals={report.totals} />
      <HoursSection days={report.days} />
      <BoatsSection boats={report.boats} />
      <SpendingSection spending={report.spending} />
      <ExportButtons report={report} />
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
