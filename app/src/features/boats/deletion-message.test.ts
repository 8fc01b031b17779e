import { expect, test } from 'vitest';
import { describeBoatDeletion } from './deletion-message';

test('the deletion of an unused boat names only the boat', () => {
  const contents = { tripCount: 0, costCount: 0, hasOpenBalances: false, coOwnerCount: 0 };

  expect(describeBoatDeletion(contents)).toBe(
    'This deletes the boat from every phone. It cannot be undone.',
  );
});

test('the deletion of a shared boat names its trips, costs, open balances and co-owners', () => {
  const contents = { tripCount: 1, costCount: 12, hasOpenBalances: true, coOwnerCount: 2 };

  expect(describeBoatDeletion(contents)).toBe(
    'This deletes the boat, with its 1 trip and 12 costs, from every phone. ' +
      'Some balances are still open, and the record of who owes whom goes too. ' +
      'Your 2 co-owners will be told by email. It cannot be undone.',
  );
});
