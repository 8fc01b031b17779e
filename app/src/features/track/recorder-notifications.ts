import { formatTime } from '@boat-logging/core/format/time';
import type { AccountContext } from '../../runtime/account-context';
import { logFailure } from '../../runtime/log-failure';
import type { LocalNotification } from '../../services/notifications';
import { activeStandby } from '../standby/active-standby';
import type { FinishedRecording } from './finish-recording';

export async function notifyAutoStop(context: AccountContext, finished: FinishedRecording) {
  const notification = describeAutoStop(finished);
  const standby = await activeStandby.getValue(context.store);
  if (standby) {
    const time = formatTime(standby.state.expiresAt, context.services.clock.getTimeZone());
    notification.body += ` On standby until ${time}, in case you move on.`;
  }
  await showNotification(context, notification);
}

export function notifyDeparture(context: AccountContext) {
  return showNotification(context, {
    title: 'Your boat moved on',
    body: 'This leg is logged on your phone only. Add it to your trip, keep it as a new one or discard it.',
    path: '/',
  });
}

function describeAutoStop({ finish, trip, isUnansweredLeg }: FinishedRecording): LocalNotification {
  const [ending, reason] =
    finish.cause === 'noFixes'
      ? ['ended without GPS', 'There was no position for 3 hours.']
      : ['ended by Auto-Stop', 'Your boat stopped moving.'];
  if (isUnansweredLeg) {
    return { title: `Leg ${ending}`, body: `${reason} Choose what to do with the leg.`, path: '/' };
  }
  const title = `Trip ${ending}`;
  if (!trip) {
    const body = 'Nothing was recorded. Any photos and notes go into your next trip.';
    return { title, body, path: '/' };
  }
  return { title, body: `${reason} The trip is in your logbook.`, path: `/trips/${trip.id}` };
}

async function showNotification({ services }: AccountContext, notification: LocalNotification) {
  await services.notifications.showNotification(notification).catch(logFailure('showNotification'));
}
