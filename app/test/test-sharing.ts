import { HOUR_MS } from '@boat-logging/core/time/durations';
import { firstValueFrom } from 'rxjs';
import { startLiveShare } from '../src/features/sharing/actions';
import { observeShareLinks } from '../src/features/sharing/queries';
import type { TestPhone } from './test-phone';

const LIVE_OPTIONS = { showSpeed: true, showWeather: true };

export function startTimedLink({ account }: TestPhone, boatId: string, hours = 1) {
  return startLiveShare(account, { boatId, options: { kind: 'timed', hours, ...LIVE_OPTIONS } });
}

export function startUntilTripEndLink({ account }: TestPhone, boatId: string, tripId: string) {
  const options = { kind: 'untilTripEnd', tripId, ...LIVE_OPTIONS };
  return startLiveShare(account, { boatId, options });
}

export function startFloatPlan({ account, device }: TestPhone, boatId: string) {
  const options = {
    kind: 'floatPlan',
    graceMinutes: 60,
    contactEmail: 'ashore@example.com',
    peopleAboard: 2,
    plan: 'Round the island',
    ...LIVE_OPTIONS,
  };
  return startLiveShare(account, { boatId, options, dueAt: device.now + 7 * HOUR_MS });
}

export function getShareLinks({ account }: TestPhone) {
  return firstValueFrom(observeShareLinks(account));
}

export function getSentPositions(phone: TestPhone) {
  return phone.getRequests('/positions').map(({ body }) => JSON.parse(body));
}
