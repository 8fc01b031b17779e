import { randomUUID } from 'node:crypto';
import type { BoatDetails } from '@boat-logging/core/boats/boat';
import { feedRoutes } from '@boat-logging/core/feed/routes';
import { groupRoutes } from '@boat-logging/core/groups/routes';
import { profileRoutes } from '@boat-logging/core/profiles/routes';
import { createBoat } from '../client/boats';
import { callRoute } from '../client/call-route';
import { sendDirectMessage, sendMessage } from '../client/messages';
import type { ApiUser } from '../client/users';
import type { DevServer } from '../server/dev-server';
import type { CourseName } from './courses';
import { uploadSeascape } from './photos';
import { HOME_PORT } from './season';
import type { Syndicate } from './syndicate';
import type { MovingBoat } from './traffic';
import { signUpDemoUser } from './users';

type DemoBoat = Omit<BoatDetails, 'homePort'>;

async function createPost(
  author: ApiUser,
  groupId: string | null,
  body: string,
  photoSeed: number,
) {
  const photos = [await uploadSeascape(author, photoSeed)];
  await callRoute(author, feedRoutes.savePost, {
    params: { id: randomUUID() },
    body: { body, photos, groupId },
  });
}

/** Creates four boats nearby, three of them in a group with Alex, and their messages and posts. */
export async function seedFlotilla(
  server: DevServer,
  { members: { alex }, boatIds }: Syndicate,
  now: number,
): Promise<MovingBoat[]> {
  async function signUpSkipper(displayName: string, course: CourseName, boat: DemoBoat) {
    const user = await signUpDemoUser(server, displayName);
    const boatId = await createBoat(user, { ...boat, homePort: HOME_PORT }, now);
    return { ...user, course, boatId };
  }
  const skippers = await Promise.all([
    signUpSkipper('Freya Lund', 'westSolent', { name: 'Kittiwake', type: 'sail', lengthM: 9.8 }),
    signUpSkipper('Owen Price', 'calshotReach', { name: 'Halcyon', type: 'sail', lengthM: 11.3 }),
    signUpSkipper('Priya Nair', 'eastSolent', { name: 'Blue Fin', type: 'power', lengthM: 8.5 }),
    signUpSkipper('Jon Okafor', 'gurnardBay', { name: 'Otter', type: 'kayak', lengthM: 5 }),
  ]);
  const [freya, owen, priya] = skippers;

  const group = await callRoute(alex, groupRoutes.createGroup, {
    body: {
      requestId: randomUUID(),
      name: 'Solent Flotilla',
      description: 'Cruising in company from Cowes.',
      boatId: boatIds.yacht,
      isPositionShared: true,
    },
  });
  for (const member of [freya, owen, priya]) {
    const body = { code: group.inviteCode, boatId: member.boatId, isPositionShared: true };
    await callRoute(member, groupRoutes.joinGroup, { body });
    await callRoute(alex, profileRoutes.followUser, { params: { id: member.userId } });
  }

  await sendMessage(alex, group.id, 'Who is up for Newtown Creek tonight?');
  await sendMessage(freya, group.id, 'We are! Already out, and there is a lovely breeze.');
  await sendMessage(owen, group.id, 'Coming over from Calshot. Save us a buoy.');
  await sendMessage(priya, group.id, 'I will get there first and light the barbecue.');
  await sendDirectMessage(owen, alex, 'Well sailed yesterday. Could we borrow your dinghy pump?');

  await createPost(priya, null, 'Flat calm off Ryde before breakfast.', 23);
  await createPost(alex, null, 'Second place round the cans. Our best yet!', 20);
  await createPost(freya, group.id, 'Halcyon on her way home last night.', 21);

  return skippers.map(({ email, boatId, course }) => ({ email, boatId, course }));
}
