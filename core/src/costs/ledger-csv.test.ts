import { expect, test } from 'vitest';
import { createCost, createRepayment } from '../../test/cost-fixtures';
import { formatLedgerCsv } from './ledger-csv';

const MEMBERS = [
  { userId: 'A', name: 'Ada' },
  { userId: 'B', name: 'Ben' },
  { userId: 'C', name: 'Cy' },
];

test('the ledger lists parts and repayments in separate columns, oldest first', () => {
  const costs = [createRepayment('B', 'A', '33.33'), createCost({ date: '2026-10-01' })];
  expect(formatLedgerCsv(costs, MEMBERS).split('\r\n')).toEqual([
    "\uFEFFDate,Category,Note,Paid by,Currency,Spent,Split,Ada's part,Ben's part,Cy's part,Repaid,Repaid to,Entered by",
    '2026-10-01,Fuel,,Ada,USD,100.00,Equally,33.34,33.33,33.33,,,Ada',
    '2026-10-10,Repayment,,Ben,USD,,,,,,33.33,Ada,Ada',
  ]);
});

test('a note that looks like a formula stays text', () => {
  expect(formatLedgerCsv([createCost({ note: '=1+1' })], MEMBERS)).toContain(`"'=1+1"`);
});
