import { expect, test } from 'vitest';
import { describeError } from './describe-error';

test('an error is described with its cause', () => {
  const error = new Error('Database migration failed', { cause: new Error('permission denied') });
  expect(describeError(error)).toBe('Database migration failed: permission denied');
});

test('a connection that failed on several addresses names each of them', () => {
  const messages = ['connect ECONNREFUSED ::1:5432', 'connect ECONNREFUSED 127.0.0.1:5432'];
  const error = new AggregateError(messages.map((message) => new Error(message)));
  expect(describeError(error)).toBe(messages.join(', '));
});
