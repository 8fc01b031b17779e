import { sortBy } from 'es-toolkit/array';
import { CATEGORY_LABELS, getRecipientId } from '@boat-logging/core/costs/cost-labels';
import { getParts } from '@boat-logging/core/costs/parts';
import { formatCsv, type CsvColumn } from '@boat-logging/core/csv/csv';
import { assignMemberNames, getMemberName } from '@boat-logging/core/members/member-names';
import type { Database } from '../../database/connect';
import { getBoatName } from '../boats/queries';
import { getBoatCosts } from '../costs/queries';
import { getBoatMembers, getMemberships } from '../members/queries';
import type { MemberRow } from '../members/tables';

/** A former member has no access to the ledger, and gets only the costs that they entered. */
async function getCostRows(database: Database, { boatId, userId, leftAt }: MemberRow) {
  const boatName = await getBoatName(database, boatId);
  const members = assignMemberNames(await getBoatMembers(database, boatId));
  const costs = sortBy(await getBoatCosts(database, boatId), ['date', 'createdAt']);
  return costs
    .filter((cost) => leftAt === null || cost.authorId === userId)
    .map((cost) => {
      const recipientId = getRecipientId(cost);
      const parts = recipientId ? [] : getParts(cost);
      return {
        ...cost,
        boatName,
        payerName: getMemberName(members, cost.payerId),
        recipientName: recipientId && getMemberName(members, recipientId),
        ownPart: parts.find((part) => part.userId === userId)?.amount ?? null,
      };
    });
}

const COST_COLUMNS: CsvColumn<Awaited<ReturnType<typeof getCostRows>>[number]>[] = [
  { header: 'Boat', getValue: (row) => row.boatName },
  { header: 'Date', getValue: (row) => row.date },
  { header: 'Category', getValue: (row) => CATEGORY_LABELS[row.category] },
  { header: 'Note', getValue: (row) => row.note },
  { header: 'Paid by', getValue: (row) => row.payerName },
  { header: 'Repaid to', getValue: (row) => row.recipientName },
  { header: 'Currency', getValue: (row) => row.currency },
  { header: 'Amount', getValue: (row) => row.amount },
  { header: 'Your part', getValue: (row) => row.ownPart },
];

export async function formatCostsCsv(database: Database, userId: string): Promise<string> {
  const memberships = await getMemberships(database, userId);
  const rows = await Promise.all(memberships.map((member) => getCostRows(database, member)));
  return formatCsv(COST_COLUMNS, rows.flat());
}
