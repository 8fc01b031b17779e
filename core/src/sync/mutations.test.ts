import { expect, test } from 'vitest';
import { mutations } from './mutations';

// Handlers write validated fields to their tables, so an undeclared field would reach a column.
test.each(Object.entries(mutations))('%s allows no undeclared field', (_name, { fields }) => {
  expect(fields).toMatchObject({ type: 'object', additionalProperties: false });
});
