import { DAY_MS, HOUR_MS } from '@boat-logging/core/time/durations';
import { expect, test } from 'vitest';
import { createExtensionSchema, createFloatPlanSchema } from './form-schemas';

const NOW = Date.parse('2026-06-06T12:00Z');
const clock = { now: () => NOW };
const VALUES = {
  dueAt: NOW + HOUR_MS,
  graceMinutes: 60,
  contactEmail: 'ada@example.com',
  peopleAboard: 2,
  plan: '',
};

const validatePlan = (fields) =>
  createFloatPlanSchema(clock).validateSync({ ...VALUES, ...fields });

test.each([
  [{ dueAt: NOW }, 'Due time must be in the future'],
  [{ dueAt: NOW + 61 * DAY_MS }, 'Due time can be at most 60 days away'],
  [{ contactEmail: ' ' }, "Enter your contact's email"],
  [{ contactEmail: 'ada' }, 'Email must look like name@example.com'],
])('a plan with %o is refused with "%s"', (fields, message) => {
  expect(() => validatePlan(fields)).toThrow(message);
});

test("spaces around the contact's address are ignored", () => {
  expect(validatePlan({ contactEmail: ' ada@example.com ' })).toEqual(VALUES);
});

test('an extension cannot bring the due time forward', () => {
  const schema = createExtensionSchema(clock, NOW + 2 * HOUR_MS);

  expect(() => schema.validateSync({ dueAt: NOW + HOUR_MS })).toThrow('must be later');
});
