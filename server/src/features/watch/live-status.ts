import { formatDate, formatDuration, formatZonedTime } from '@boat-logging/core/format/time';
import type { ShareView } from '@boat-logging/core/sharing/share-view';
import { MINUTE_MS } from '@boat-logging/core/time/durations';
import { getLocalDate } from '@boat-logging/core/time/time-zone';
import { EMERGENCY_ADVICE } from '../float-plans/emergency-advice';
import type { Status } from './page-parts';

const BOAT_STATUSES: Record<ShareView['status'], Status> = {
  waiting: {
    tone: 'neutral',
    icon: 'clock',
    heading: 'Waiting for a position',
    text: "The skipper's phone has not sent one yet. This page updates by itself.",
  },
  moving: { tone: 'normal', icon: 'arrow', heading: 'Moving', text: 'The boat is under way.' },
  stopped: {
    tone: 'normal',
    icon: 'dot',
    heading: 'Stopped',
    text: 'The phone is still reporting. The boat may be anchored, moored or ashore.',
  },
  noSignal: {
    tone: 'warning',
    icon: 'warning',
    heading: 'No signal from the boat',
    text: 'The phone may be out of range or switched off.',
  },
};

/** "14:05 BST" in the skipper's time zone, followed by its date unless that is today. */
export function formatShareTime(t: number, { now, timezone }: ShareView): string {
  const time = formatZonedTime(t, timezone);
  const date = getLocalDate(t, timezone);
  return date === getLocalDate(now, timezone) ? time : `${time} on ${formatDate(date)}`;
}

/** In whole minutes, because the page is not refreshed every second. */
export function formatAge(t: number, { now }: ShareView): string {
  const minuteCount = Math.floor((now - t) / MINUTE_MS);
  return minuteCount < 1 ? 'under 1 min ago' : `${formatDuration(minuteCount * MINUTE_MS)} ago`;
}

/** Null unless a float plan is past its due time. */
export function getOverdueStatus(view: ShareView): Status | null {
  if (!view.floatPlan || view.now < view.floatPlan.dueAt) return null;
  const { dueAt, alertAt } = view.floatPlan;
  const missedCheckIn = `${view.skipperName || 'The skipper'} was due to check in at ${formatShareTime(dueAt, view)}.`;
  if (view.now < alertAt) {
    return {
      tone: 'warning',
      icon: 'clock',
      heading: 'Not checked in yet',
      text: `${missedCheckIn} The boat counts as overdue from ${formatShareTime(alertAt, view)}.`,
    };
  }
  return {
    tone: 'alarm',
    icon: 'warning',
    heading: 'Overdue',
    text: `${missedCheckIn} Call them. ${EMERGENCY_ADVICE} Read out this page.`,
  };
}

export function getBoatStatus(view: ShareView): Status {
  const status = BOAT_STATUSES[view.status];
  // Reassurance would contradict a missed check-in.
  if (view.status !== 'noSignal' || getOverdueStatus(view)) return status;
  return { ...status, text: `${status.text} This is common at sea.` };
}

/** Part of every live page, and hidden until the page's script fails to refresh it. */
export function getDisconnectedStatus(view: ShareView): Status {
  return {
    tone: 'neutral',
    icon: 'blocked',
    heading: 'This page is offline',
    text: `Check your own connection: this says nothing about the boat. You are seeing what was known at ${formatShareTime(view.now, view)}. The page keeps trying.`,
  };
}
