import { getAlertTime } from '@boat-logging/core/sharing/link-status';
import type { ShareLink } from '@boat-logging/core/sharing/share-link';

/** The plan's options and times. Throws for a link of another kind. */
export function getFloatPlan({ options, dueAt }: Pick<ShareLink, 'options' | 'dueAt'>) {
  if (options.kind !== 'floatPlan' || dueAt === null) {
    throw new Error(`Expected a float plan with a dueAt; received a link of kind ${options.kind}`);
  }
  return { ...options, dueAt, alertAt: getAlertTime(dueAt, options.graceMinutes) };
}
