import { getAlertTime } from '@boat-logging/core/sharing/link-status';
import type { ShareLink } from '@boat-logging/core/sharing/share-link';

/** The plan's options and times. Throws for a link of another kind. */
export function getFloatPlan({ id, options, dueAt }: ShareLink) {
  if (options.kind !== 'floatPlan' || dueAt === null) {
    throw new Error(`Share link ${id} is not a float plan`);
  }
  return { ...options, dueAt, alertAt: getAlertTime(dueAt, options.graceMinutes) };
}
