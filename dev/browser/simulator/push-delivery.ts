import type { CaughtPush } from '../../server/dev-api';
import type { SimulatedPhone } from './simulated-phone';

export function getPushToken({ id }: SimulatedPhone): string {
  return `ExponentPushToken[${id}]`;
}

/** Posts each of the phone's pushes once. In airplane mode they are held until they expire. */
export function deliverPushes(phone: SimulatedPhone, pushes: CaughtPush[]): void {
  const { isAirplaneMode, lastPushId } = phone.store.getState();
  if (isAirplaneMode) return;
  const token = getPushToken(phone);
  const ownPushes = pushes.filter(({ to }) => to === token);
  const lastIndex = ownPushes.findIndex(({ id }) => id === lastPushId);
  for (const { id, title, body, data, expiresAt } of ownPushes.slice(lastIndex + 1)) {
    phone.store.setState({ lastPushId: id });
    if (expiresAt > Date.now()) phone.postNotification({ title, body, path: data.path });
  }
}
