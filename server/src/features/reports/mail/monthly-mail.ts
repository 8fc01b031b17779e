import { maxBy } from 'es-toolkit/array';
import type { UnitSystem } from '@boat-logging/core/accounts/user';
import { formatCount } from '@boat-logging/core/format/count';
import { formatDuration, formatHours, formatMonth } from '@boat-logging/core/format/time';
import { formatDistance, joinMeasurement } from '@boat-logging/core/format/units';
import type { MonthReport, ReportTotals } from '@boat-logging/core/reports/month-report';
import { formatTripDate, getTripTitle } from '@boat-logging/core/trips/trip-labels';
import { createFootnote, createHeading, type MailBlock } from '../../../mail/mail-blocks';
import { renderMail, type MailContent } from '../../../mail/mail-layout';
import { createBarChart, createList, createReadouts } from '../../../mail/table-blocks';
import { createSpendingSections } from './spending-sections';
import { createTripChart } from './trip-chart';
import { createUnsubscribeFooter } from './unsubscribe-footer';

/** "Sun 25". A date without a time is parsed as UTC. */
const DAY_FORMAT = new Intl.DateTimeFormat('en-GB', {
  weekday: 'short',
  day: 'numeric',
  timeZone: 'UTC',
});

interface MonthlyMailOptions {
  report: MonthReport;
  units: UnitSystem;
  unsubscribeUrl: string;
}

const getEngineLabel = ({ isEngineEstimate }: ReportTotals) =>
  isEngineEstimate ? 'Engine estimate' : 'Engine';

function createTotals(totals: ReportTotals, units: UnitSystem): MailBlock {
  return createReadouts([
    [
      { label: 'Trips', value: String(totals.tripCount) },
      { label: 'Distance', ...formatDistance(totals.distanceNm, units) },
    ],
    [
      { label: 'Hours', ...formatHours(totals.durationMs) },
      { label: getEngineLabel(totals), ...formatHours(totals.engineMs) },
    ],
  ]);
}

function describeTotals(totals: ReportTotals, units: UnitSystem): string {
  const distance = joinMeasurement(formatDistance(totals.distanceNm, units));
  const usage = [
    formatCount(totals.tripCount, 'trip'),
    distance,
    joinMeasurement(formatHours(totals.durationMs)),
  ].join(' · ');
  if (totals.engineMs === 0) return usage;
  return `${usage}\n${getEngineLabel(totals)} ${joinMeasurement(formatHours(totals.engineMs))}`;
}

function createBoatList({ boats }: MonthReport, units: UnitSystem): MailBlock {
  return createList(
    boats.map((row) => ({ label: row.boat.name, value: describeTotals(row, units) })),
  );
}

function createDayChart({ days }: MonthReport): MailBlock {
  const activeDays = days.filter(({ durationMs }) => durationMs > 0);
  return createBarChart(
    activeDays.map(({ date, durationMs }) => ({
      label: DAY_FORMAT.format(new Date(date)),
      value: formatDuration(durationMs),
      amount: durationMs,
    })),
  );
}

/** One section, or none for a month without trips. */
async function createLongestTripSections(
  { trips }: MonthReport,
  units: UnitSystem,
): Promise<MailBlock[][]> {
  const longest = maxBy(trips, ({ trip }) => trip.distanceNm);
  if (!longest) return [];
  const { trip } = longest;
  const date = formatTripDate(trip);
  const distance = joinMeasurement(formatDistance(trip.distanceNm, units));
  const caption = `${getTripTitle(trip)} · ${distance} · ${date}`;
  return [[createHeading('Longest trip', caption), await createTripChart(trip, units)]];
}

export async function renderMonthlyMail(options: MonthlyMailOptions): Promise<MailContent> {
  const { report, units, unsubscribeUrl } = options;
  const { tripCount, distanceNm, durationMs } = report.totals;
  const month = formatMonth(report.month);
  const distance = joinMeasurement(formatDistance(distanceNm, units));

  return renderMail(`Your log for ${month}: ${formatCount(tripCount, 'trip')}, ${distance}`, {
    title: month,
    subtitle: 'Your month on the water',
    preheader: `${joinMeasurement(formatHours(durationMs))} on the water, by boat and by day.`,
    sections: [
      [createTotals(report.totals, units)],
      [createHeading('Boats'), createBoatList(report, units)],
      ...createSpendingSections(report),
      [createHeading('Hours per day'), createDayChart(report)],
      ...(await createLongestTripSections(report, units)),
    ],
    footer: [
      createFootnote('For a spreadsheet of these trips, open Month in the app’s Logbook.'),
      ...createUnsubscribeFooter(unsubscribeUrl),
    ],
  });
}
