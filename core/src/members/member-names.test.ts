import { expect, test } from 'vitest';
import { assignMemberNames, getMemberLabel } from './member-names';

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

test.each([
  ['the reader', 'A', 'You'],
  ['another member', 'B', 'Ben'],
  ['an unknown user', 'C', 'Former member'],
])('the label of %s, user %s, is %s', (_description, userId, expectedLabel) => {
  const members = [
    { userId: 'A', name: 'Ada', isSelf: true },
    { userId: 'B', name: 'Ben', isSelf: false },
  ];
  expect(getMemberLabel(members, userId)).toBe(expectedLabel);
});
