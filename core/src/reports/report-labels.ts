import type { UnitSystem } from '../accounts/user';
import { formatMoney } from '../costs/money';
import { formatCount } from '../format/count';
import { formatHours } from '../format/time';
import { formatDistance, joinMeasurement } from '../format/units';
import type { Spending } from './spending';
import type { ReportTotals, Usage } from './usage';

function getEngineLabel({ isEngineEstimate }: Usage): string {
  return isEngineEstimate ? 'Engine estimate' : 'Engine';
}

/** The headline figures of a report, two in each row. */
export function getReadoutRows(totals: ReportTotals, units: UnitSystem) {
  return [
    [
      { label: 'Trips', value: String(totals.tripCount) },
      { label: 'Distance', ...formatDistance(totals.distanceNm, units) },
    ],
    [
      { label: 'Hours', ...formatHours(totals.durationMs) },
      { label: getEngineLabel(totals), ...formatHours(totals.engineMs) },
    ],
  ];
}

/** "3 trips · 7.5 h · 31.2 nm". */
export function describeUsage(totals: ReportTotals, units: UnitSystem): string {
  return [
    formatCount(totals.tripCount, 'trip'),
    joinMeasurement(formatHours(totals.durationMs)),
    joinMeasurement(formatDistance(totals.distanceNm, units)),
  ].join(' · ');
}

/** Adds a line for the engine, if it ran. */
export function describeBoatUsage(totals: ReportTotals, units: UnitSystem): string {
  const usage = describeUsage(totals, units);
  if (totals.engineMs === 0) return usage;
  return `${usage}\n${getEngineLabel(totals)} ${joinMeasurement(formatHours(totals.engineMs))}`;
}

/** The reader's part and the cost per hour, where they apply. */
export function getSpendingLines({ currency, ownPart, costPerHour }: Spending): string[] {
  const lines = [];
  if (ownPart !== null) lines.push(`Your part ${formatMoney({ amount: ownPart, currency })}`);
  if (costPerHour !== null) {
    lines.push(`${formatMoney({ amount: costPerHour, currency })} per hour under way`);
  }
  return lines;
}
