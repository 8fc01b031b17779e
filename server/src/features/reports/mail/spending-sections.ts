import { CATEGORY_LABELS } from '@boat-logging/core/costs/cost-labels';
import { formatMoney } from '@boat-logging/core/costs/money';
import type { MonthReport } from '@boat-logging/core/reports/month-report';
import { getSpendingLines } from '@boat-logging/core/reports/report-labels';
import type { Spending } from '@boat-logging/core/reports/spending';
import { createHeading, type MailBlock } from '../../../mail/mail-blocks';
import { createList } from '../../../mail/table-blocks';

function describeSpending(spending: Spending): string {
  const { currency, categories } = spending;
  const categoryLines = categories.map(
    ({ category, amount }) => `${CATEGORY_LABELS[category]} ${formatMoney({ amount, currency })}`,
  );
  return [...categoryLines, ...getSpendingLines(spending)].join('\n');
}

/** One section, or none for a month without spending. */
export function createSpendingSections({ spending }: MonthReport): MailBlock[][] {
  if (spending.length === 0) return [];
  const items = spending.map((entry) => ({
    label: `${entry.boat.name} · ${formatMoney({ amount: entry.total, currency: entry.currency })}`,
    value: describeSpending(entry),
  }));
  return [[createHeading('Spending'), createList(items)]];
}
