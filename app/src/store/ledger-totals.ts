import { updateBalances, type Balance } from '@boat-logging/core/costs/balances';
import type { Cost } from '@boat-logging/core/costs/cost';
import type { LedgerTotalsRow } from './schema';
import type { Transaction } from './transaction';

export interface LedgerTotals {
  /** Includes repayments. */
  entryCount: number;
  /** Excludes repayments. */
  spendingCount: number;
  balances: Balance[];
}

export function toLedgerTotals(row: LedgerTotalsRow | undefined): LedgerTotals {
  if (!row) return { entryCount: 0, spendingCount: 0, balances: [] };
  return {
    entryCount: row.entry_count,
    spendingCount: row.spending_count,
    balances: JSON.parse(row.balances) as Balance[],
  };
}

function countSpending(costs: Cost[]): number {
  return costs.filter((cost) => cost.category !== 'repayment').length;
}

/** Keeps one row for each boat, so that showing its balances reads none of its costs. */
export async function updateLedgerTotals(
  transaction: Transaction,
  removedCosts: Cost[],
  addedCosts: Cost[],
) {
  for (const boatId of new Set([...removedCosts, ...addedCosts].map((cost) => cost.boatId))) {
    const removed = removedCosts.filter((cost) => cost.boatId === boatId);
    const added = addedCosts.filter((cost) => cost.boatId === boatId);
    const [row] = await transaction.getRowsBy('ledger_totals', 'id', [boatId]);
    const { entryCount, spendingCount, balances } = toLedgerTotals(row);
    transaction.putRows('ledger_totals', [
      {
        id: boatId,
        entry_count: entryCount - removed.length + added.length,
        spending_count: spendingCount - countSpending(removed) + countSpending(added),
        balances: JSON.stringify(updateBalances(balances, { removed, added })),
      },
    ]);
  }
}
