import { sortBy } from 'es-toolkit/array';
import { formatCsv, type CsvColumn } from '../csv/csv';
import { getMemberName, type NamedMember } from '../members/member-names';
import type { Cost } from './cost';
import { CATEGORY_LABELS, describeSplit, getRecipientId } from './cost-labels';
import { getParts } from './parts';

/** Oldest first. Repayments have their own column, so that Spent and the parts sum to spending. */
export function formatLedgerCsv(costs: readonly Cost[], members: readonly NamedMember[]): string {
  const rows = sortBy(costs, ['date', 'createdAt']).map((cost) => {
    const recipientId = getRecipientId(cost);
    return { ...cost, recipientId, parts: recipientId ? [] : getParts(cost) };
  });
  type Column = CsvColumn<(typeof rows)[number]>;
  const partColumns = members.map(({ userId, name }): Column => ({
    header: `${name}'s part`,
    getValue: ({ parts }) => parts.find((part) => part.userId === userId)?.amount ?? null,
  }));
  const columns: Column[] = [
    { header: 'Date', getValue: (row) => row.date },
    { header: 'Category', getValue: (row) => CATEGORY_LABELS[row.category] },
    { header: 'Note', getValue: (row) => row.note },
    { header: 'Paid by', getValue: (row) => getMemberName(members, row.payerId) },
    { header: 'Currency', getValue: (row) => row.currency },
    { header: 'Spent', getValue: (row) => (row.recipientId ? null : row.amount) },
    { header: 'Split', getValue: (row) => (row.recipientId ? null : describeSplit(row)) },
    ...partColumns,
    { header: 'Repaid', getValue: (row) => (row.recipientId ? row.amount : null) },
    {
      header: 'Repaid to',
      getValue: (row) => row.recipientId && getMemberName(members, row.recipientId),
    },
    { header: 'Entered by', getValue: (row) => getMemberName(members, row.authorId) },
  ];
  return formatCsv(columns, rows);
}
