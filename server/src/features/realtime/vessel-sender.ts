import { memoize } from 'es-toolkit/function';
import type { Vessel } from '@boat-logging/core/positions/vessel';
import type { Channel } from '@boat-logging/core/realtime/events';
import { isCurrent, type Subscription } from './subscription';
import { sendJson } from './transport';

/**
 * Returns the function that sends `vesselsChanged` during one batch. It serializes each vessel once,
 * and subscribers who receive the same changes share one buffer.
 */
export function createVesselSender(channel: Channel) {
  const framesByKey = new Map<string, Buffer>();
  const serializeVessel = memoize((vessel: Vessel) => JSON.stringify(vessel));

  function serializeFrame(vessels: Vessel[], removedIds: string[]): Buffer {
    const vesselsJson = vessels.map((vessel) => serializeVessel(vessel)).join();
    return Buffer.from(
      `{"kind":"event","channel":"${channel}","event":{"type":"vesselsChanged",` +
        `"isSnapshot":false,"vessels":[${vesselsJson}],"removedIds":${JSON.stringify(removedIds)}}}`,
    );
  }

  return (subscription: Subscription, vessels: Vessel[], removedIds: string[] = []): void => {
    if (vessels.length + removedIds.length === 0 || !isCurrent(subscription)) return;
    for (const id of removedIds) subscription.vessels.delete(id);
    for (const vessel of vessels) subscription.vessels.set(vessel.id, vessel);

    const key = `${vessels.map(({ id }) => id).join()}/${removedIds.join()}`;
    const frame = framesByKey.get(key) ?? serializeFrame(vessels, removedIds);
    framesByKey.set(key, frame);
    sendJson(subscription.connection.socket, frame);
  };
}
