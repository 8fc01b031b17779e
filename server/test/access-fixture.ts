import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { buildEntry, buildUserUpdate } from './entries';
import { createGroupOf, signUpAuthor } from './feed-client';
import { buildCostCreate, joinBoat, removeMember } from './syndicate';

export const ROLES = ['signedOut', 'stranger', 'formerMember', 'blockedUser', 'coowner'];

/** Values that occur only in the owner's data, so that a search of a reply finds a leak. */
export const MARKERS = {
  displayName: 'Marker owner name',
  tripNotes: 'Marker trip notes',
  costNote: 'Marker cost note',
  post: 'Marker post',
  groupMessage: 'Marker group message',
  directMessage: 'Marker direct message',
  latitude: '50.771234',
};

export function buildMessage(body) {
  return { id: randomUUID(), kind: 'text', body, position: null };
}

/**
 * A hidden owner with a record of every kind, and a user in each role. The co-owner is in the
 * owner's boat and group, the former member was in both, and the blocked user is still in the
 * group. All three follow the owner.
 */
export async function createAccessFixture(server) {
  const [owner, stranger, formerMember, blockedUser, coowner] = await Promise.all(
    ROLES.map(() => signUpAuthor(server, 'hidden')),
  );
  const publicUser = await signUpAuthor(server, 'public');
  const { boat } = owner;
  const followers = [formerMember, blockedUser, coowner];
  for (const user of [formerMember, coowner]) await joinBoat(server, owner, boat, user);
  const group = await createGroupOf(owner, ...followers);
  for (const user of followers) expect((await user.followUser(owner)).status).toBe(200);

  const trip = await owner.createTrip(boat);
  await owner.applyEntries(
    buildUserUpdate(owner.userId, { displayName: MARKERS.displayName }),
    buildEntry('trip.update', trip, { notes: MARKERS.tripNotes }),
    buildCostCreate(boat, owner, [owner, formerMember, coowner], { note: MARKERS.costNote }),
  );
  const link = await owner.createLink();
  await owner.publishPosition({ lat: Number(MARKERS.latitude) });
  const photo = await owner.createPhoto();
  const postId = await owner.createPost({ body: MARKERS.post, photos: [photo] });
  const directMessage = await owner.sendDirectMessage(publicUser, MARKERS.directMessage);
  const sendGroupMessage = async () =>
    (await owner.request(`/threads/${group.id}/messages`, buildMessage(MARKERS.groupMessage))).body;
  await sendGroupMessage();

  await removeMember(owner, boat, formerMember);
  await owner.removeMember(group, formerMember);
  await owner.request(`/blocks/${blockedUser.userId}`, {}, 'PUT');

  const secrets = [owner.email, owner.refreshToken, link.fields.token, MARKERS.directMessage];

  return {
    owner,
    publicUser,
    users: { signedOut: null, stranger, formerMember, blockedUser, coowner },
    group,
    trip,
    link,
    photo,
    postId,
    directMessage,
    sendGroupMessage,
    /** The owner's values in `text` that a user in `role` may not see. */
    findLeaks(role, text) {
      const privateValues = role === 'coowner' ? secrets : [...secrets, ...Object.values(MARKERS)];
      return privateValues.filter((value) => text.includes(value));
    },
  };
}

/** A hash per table, without those that count attempts or change in the background. */
export async function hashTables({ services }) {
  const { rows } = await sql`
    select tablename,
      md5(query_to_xml(format('select t::text from %I t order by 1', tablename), true, false, '')::text)
    from pg_tables
    where schemaname = 'public' and tablename !~ 'rate_limit|one_time_codes|push'
    order by tablename
  `.execute(services.database);
  return rows;
}
