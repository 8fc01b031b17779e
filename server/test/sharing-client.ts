import { randomBytes, randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { sendRequest, signUp } from './api-client';
import { buildEntry } from './entries';

export const LIVE_OPTIONS = { showSpeed: true, showWeather: true };
export const TIMED_OPTIONS = { kind: 'timed', hours: 1, ...LIVE_OPTIONS };
/** Off Cowes. */
export const POSITION = { lat: 50.775, lon: -1.3, sogKn: 5.5, cogDeg: 245 };

export function buildLinkUpdate(link, fields) {
  return buildEntry('shareLink.update', link, fields);
}

export function getShare(server, link) {
  return sendRequest(server, `/share/${link.fields.token}`);
}

/** A user with a boat. Links and positions are dated by the server's clock. */
export async function signUpSharer(server) {
  const client = await signUp(server);
  const { userId } = client;
  const boat = await client.createBoat();
  const boatId = boat.entityId;
  const { now } = server.services.clock;

  function buildLink(options = TIMED_OPTIONS, fields = {}) {
    const token = randomBytes(24).toString('base64url');
    return buildEntry(
      'shareLink.create',
      { scopeId: userId, entityId: randomUUID() },
      { userId, boatId, token, createdAt: now(), dueAt: null, endedAt: null, options, ...fields },
    );
  }

  return {
    ...client,
    boat,
    buildLink,
    /** Returns the applied entry. */
    async createLink(options?, fields?) {
      const link = buildLink(options, fields);
      await client.applyEntries(link);
      return link;
    },
    endLink: (link) => client.applyEntries(buildLinkUpdate(link, { endedAt: now() })),
    async publishPosition(fields = {}) {
      const body = { boatId, ...POSITION, updatedAt: now(), ...fields };
      expect((await client.request('/positions', body)).status).toBe(200);
    },
  };
}
