import { expect, test } from 'vitest';
import { assignMemberNames } from './member-names';

function getNames(...displayNames: string[]) {
  const members = displayNames.map((displayName, index) => ({
    userId: `user-${index}`,
    displayName,
    joinedAt: index,
  }));
  return assignMemberNames(members.reverse()).map(({ name }) => name);
}

test('members are listed in joining order', () => {
  expect(getNames('Cy', 'Ada', 'Ben')).toEqual(['Cy', 'Ada', 'Ben']);
});

test('members without a name are numbered in joining order', () => {
  expect(getNames('', 'Ben', '  ')).toEqual(['Member 1', 'Ben', 'Member 3']);
});

test('equal names get a suffix, whatever their case', () => {
  expect(getNames('Ben', 'ben', 'Ben')).toEqual(['Ben', 'ben (2)', 'Ben (3)']);
});

test('a chosen name that equals a generated one stays distinct', () => {
  expect(getNames('Member 2', '')).toEqual(['Member 2', 'Member 2 (2)']);
});
