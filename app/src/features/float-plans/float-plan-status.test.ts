import { expect, test } from 'vitest';
import { describeFloatPlan } from './float-plan-status';

const parseTime = (time) => Date.parse(`2026-06-06T${time}Z`);

const ARMED_PLAN = {
  dueAt: parseTime('16:00'),
  confirmedDueAt: parseTime('16:00'),
  endedAt: null,
  syncState: 'synced',
  syncError: null,
  options: { graceMinutes: 60 },
};

function describeAt(time, fields = {}) {
  return describeFloatPlan({ ...ARMED_PLAN, ...fields }, { now: parseTime(time), timeZone: 'UTC' });
}

test.each([
  ['15:59', 'Float plan armed', false],
  ['16:00', 'You are due back', true],
  ['17:00', 'You are overdue', true],
])('at %s a plan due at 16:00 with 60 min of grace says "%s"', (time, title, isAlert) => {
  expect(describeAt(time)).toMatchObject({ title, isAlert });
});

test.each(['pending', 'failed'])('a %s new plan is not armed', (syncState) => {
  const status = describeAt('12:00', { syncState, confirmedDueAt: null });

  expect(status).toMatchObject({ title: 'Float plan not armed yet', isAlert: true });
});

test('a plan that the server never confirmed claims no alert when it is overdue', () => {
  const status = describeAt('18:00', { syncState: 'pending', confirmedDueAt: null });

  expect(status.message).toContain('No one will be alerted');
});

test('an unconfirmed extension names the alert time that the server still has', () => {
  const status = describeAt('15:00', { syncState: 'pending', dueAt: parseTime('19:00') });

  expect(status.title).toBe('Not extended yet');
  expect(status.message).toContain('alerted at 17:00');
});

test('an unconfirmed check-in warns that the alert still goes out', () => {
  const status = describeAt('15:00', { syncState: 'pending', endedAt: parseTime('15:00') });

  expect(status.title).toBe('Not checked in yet');
  expect(status.message).toContain('alerted at 17:00');
});

test("a refused plan gives the server's reason", () => {
  const status = describeAt('12:00', { syncState: 'rejected', syncError: 'Too many plans' });

  expect(status.message).toBe('No one will be alerted. Too many plans');
});

test("a plan whose contact's address was refused does not claim to be armed", () => {
  const status = describeAt('12:00', { options: { graceMinutes: 60, isContactRefused: true } });

  expect(status).toMatchObject({ title: "Your contact can't be emailed", isAlert: true });
});

test.each([
  ['Not extended yet', '15:00', { syncState: 'pending', dueAt: parseTime('19:00') }],
  ['You are overdue', '17:00', {}],
])('a refused contact is named under "%s"', (title, time, fields) => {
  const options = { graceMinutes: 60, contactEmail: 'sam@example.com', isContactRefused: true };

  expect(describeAt(time, { ...fields, options })).toMatchObject({
    title,
    message: expect.stringContaining('sam@example.com was refused'),
  });
});
