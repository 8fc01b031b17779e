import { getEqualWeights } from '../src/costs/weights';

/** 100.00 USD of fuel that A paid, split equally among A, B and C. */
export function createCost(overrides = {}) {
  return {
    authorId: 'A',
    createdAt: 0,
    payerId: 'A',
    amount: '100.00',
    currency: 'USD',
    category: 'fuel',
    date: '2026-10-10',
    note: '',
    split: 'equal',
    period: null,
    weights: getEqualWeights(['A', 'B', 'C']),
    ...overrides,
  };
}

export function createRepayment(payerId, recipientId, amount) {
  return createCost({
    category: 'repayment',
    payerId,
    amount,
    weights: getEqualWeights([recipientId]),
  });
}

export function toWeights(weightsByUserId) {
  return Object.entries(weightsByUserId).map(([userId, weight]) => ({ userId, weight }));
}

export function getAmountsByUser(entries) {
  return Object.fromEntries(entries.map(({ userId, amount }) => [userId, amount]));
}
