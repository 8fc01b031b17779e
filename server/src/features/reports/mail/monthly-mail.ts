import { maxBy } from 'es-toolkit/array';
import type { UnitSystem } from '@boat-logging/core/accounts/user';
import { formatCount } from '@boat-logging/core/format/count';
import { formatDuration, formatHours, formatMonth } from '@boat-logging/core/format/time';
import { formatDistance, joinMeasurement } from '@boat-logging/core/format/units';
import { getMemberLabel, type NamedMember } from '@boat-logging/core/members/member-names';
import type { MonthReport } from '@boat-logging/core/reports/month-report';
import {
  describeBoatUsage,
  describeUsage,
  getReadoutRows,
} from '@boat-logging/core/reports/report-labels';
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
  membersByBoatId: Record<string, (NamedMember & { isSelf: boolean })[]>;
  units: UnitSystem;
  unsubscribeUrl: string;
}

function createBoatList({ boats }: MonthReport, units: UnitSystem): MailBlock {
  return createList(
    boats.map((usage) => ({ label: usage.boat.name, value: describeBoatUsage(usage, units) })),
  );
}

/** One section for each shared boat that was used. */
function createSkipperSections({
  report,
  membersByBoatId,
  units,
}: MonthlyMailOptions): MailBlock[][] {
  return report.boats.flatMap(({ boat, skippers }) => {
    const members = membersByBoatId[boat.id] ?? [];
    if (members.length < 2) return [];
    const items = skippers.map((usage) => ({
      label: getMemberLabel(members, usage.userId),
      value: describeUsage(usage, units),
    }));
    return [[createHeading('By skipper', boat.name), createList(items)]];
  });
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
      [createReadouts(getReadoutRows(report.totals, units))],
      [createHeading('By boat'), createBoatList(report, units)],
      ...createSkipperSections(options),
      ...createSpendingSections(report),
      [createHeading('Hours per day'), createDayChart(report)],
      ...(await createLongestTripSections(report, units)),
    ],
    footer: [
      createFootnote('For a spreadsheet of this month, open Month in the app’s Logbook.'),
      ...createUnsubscribeFooter(unsubscribeUrl),
    ],
  });
}
