import type { ShareLink } from '@boat-logging/core/sharing/share-link';
import { MINUTE_MS } from '@boat-logging/core/time/durations';

/** The plan's options and times. Throws for a link of another kind. */
export function getFloatPlan({ id, options, dueAt }: ShareLink) {
  if (options.kind !== 'floatPlan' || dueAt === null) {
    throw new Error(`Share link ${id} is not a float plan`);
  }
  return { ...options, dueAt, alertAt: dueAt + options.graceMinutes * MINUTE_MS };
}
