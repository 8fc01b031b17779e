import { MAX_DUE_DAYS, PLAN_MAX_LENGTH } from '@boat-logging/core/sharing/share-link';
import { DAY_MS, MINUTE_MS } from '@boat-logging/core/time/durations';
import { number, object } from 'yup';
import type { Clock } from '../../services/services';
import { createTextSchema } from '../../ui/form/text-schema';
import { createEmailSchema } from '../accounts/form-schemas';

const DUE_TIME_STEP_MS = 30 * MINUTE_MS;

export function roundUpDueTime(t: number): number {
  return Math.ceil(t / DUE_TIME_STEP_MS) * DUE_TIME_STEP_MS;
}

export function getMaxDueTime(now: number): number {
  return now + MAX_DUE_DAYS * DAY_MS;
}

function createDueAtSchema(clock: Pick<Clock, 'now'>) {
  return number()
    .required()
    .test('future', 'Due time must be in the future', (dueAt) => dueAt > clock.now())
    .test(
      'limit',
      `Due time can be at most ${MAX_DUE_DAYS} days away`,
      (dueAt) => dueAt <= getMaxDueTime(clock.now()),
    );
}

export function createFloatPlanSchema(clock: Pick<Clock, 'now'>) {
  return object({
    dueAt: createDueAtSchema(clock),
    graceMinutes: number().required(),
    contactEmail: createEmailSchema("Enter your contact's email"),
    peopleAboard: number().required(),
    plan: createTextSchema('Plan', PLAN_MAX_LENGTH),
  });
}

export function createExtensionSchema(clock: Pick<Clock, 'now'>, currentDueAt: number) {
  return object({
    dueAt: createDueAtSchema(clock).moreThan(
      currentDueAt,
      'Due time must be later than the current one',
    ),
  });
}
