import { formatCount } from '@boat-logging/core/format/count';

interface BoatContents {
  tripCount: number;
  costCount: number;
  hasOpenBalances: boolean;
  coOwnerCount: number;
}

export function describeBoatDeletion({
  tripCount,
  costCount,
  hasOpenBalances,
  coOwnerCount,
}: BoatContents): string {
  const contents = [
    tripCount > 0 && formatCount(tripCount, 'trip'),
    costCount > 0 && formatCount(costCount, 'cost'),
  ].filter(Boolean);
  const sentences = [
    contents.length > 0
      ? `This deletes the boat, with its ${contents.join(' and ')}, from every phone.`
      : 'This deletes the boat from every phone.',
    hasOpenBalances && 'Some balances are still open, and the record of who owes whom goes too.',
    coOwnerCount === 1 && 'Your co-owner will be told by email.',
    coOwnerCount > 1 && `Your ${coOwnerCount} co-owners will be told by email.`,
    'It cannot be undone.',
  ];
  return sentences.filter(Boolean).join(' ');
}
