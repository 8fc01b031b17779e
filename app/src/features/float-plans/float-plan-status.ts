import { getAlertTime } from '@boat-logging/core/sharing/link-status';
import { formatDayTime, type LocalClock } from '../sharing/share-labels';
import type { FloatPlan } from './queries';

interface FloatPlanStatus {
  title: string;
  message: string;
  isAlert: boolean;
}

const createAlert = (title: string, message: string) => ({ title, message, isAlert: true });

export function canCheckIn({ endedAt, syncState }: FloatPlan): boolean {
  return endedAt === null && syncState !== 'rejected';
}

/** Describes what the server will do, which differs from the phone's copy until that has synced. */
export function describeFloatPlan(plan: FloatPlan, clock: LocalClock): FloatPlanStatus {
  const { dueAt, confirmedDueAt, endedAt, syncState, options } = plan;
  const alertAt = getAlertTime(confirmedDueAt ?? dueAt, options.graceMinutes);
  const alertTime = formatDayTime(alertAt, clock);
  const isOverdue = clock.now >= alertAt;
  const alertNotice = isOverdue
    ? `The alert to your contact was due at ${alertTime}.`
    : `Your contact will be alerted at ${alertTime}.`;
  const consequence = options.isContactRefused
    ? `${options.contactEmail} was refused, so the alert may not arrive.`
    : alertNotice;

  if (syncState === 'rejected') {
    return createAlert(
      'Float plan refused',
      `No one will be alerted. ${plan.syncError ?? ''}`.trim(),
    );
  }
  if (endedAt !== null) {
    return syncState === 'synced'
      ? {
          title: 'Checked in',
          message: 'The link has ended. Your contact gets an all-clear only if they were alerted.',
          isAlert: false,
        }
      : createAlert('Not checked in yet', `${consequence} Find signal, or tell them another way.`);
  }
  if (confirmedDueAt === null) {
    return createAlert(
      'Float plan not armed yet',
      'No one will be alerted until it is sent. Find signal, or tell someone another way.',
    );
  }
  if (confirmedDueAt !== dueAt) {
    return createAlert('Not extended yet', `${consequence} Find signal, or tell them another way.`);
  }
  if (isOverdue)
    return createAlert('You are overdue', `${consequence} Check in to send the all-clear.`);
  if (clock.now >= dueAt)
    return createAlert('You are due back', `${consequence} Check in or extend.`);
  if (options.isContactRefused) {
    return createAlert(
      "Your contact can't be emailed",
      `${options.contactEmail} was refused. Check in, then make a plan with the right address.`,
    );
  }
  return {
    title: 'Float plan armed',
    message: `Check in by ${formatDayTime(dueAt, clock)}`,
    isAlert: false,
  };
}
