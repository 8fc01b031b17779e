import { expect, test } from 'vitest';
import { getOperatorEmail } from './environment';

test.each([
  [{ MAIL_FROM: 'log@example.com' }, 'log@example.com'],
  [{ MAIL_FROM: '"Logging, Boat" <log@example.com>' }, 'log@example.com'],
  [{ MAIL_FROM: 'log@example.com', OPERATOR_EMAIL: 'abuse@example.com' }, 'abuse@example.com'],
])("the operator's address for %j is %s", (environment, expected) => {
  expect(getOperatorEmail(environment)).toBe(expected);
});
