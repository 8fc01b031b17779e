import assert from 'node:assert/strict';

export function assertIncludesAll(actual: string[], expected: string[], subject: string): void {
  const missing = expected.filter((item) => !actual.includes(item));
  assert(missing.length === 0, `${subject} is missing ${missing.join(', ')}.`);
}
