import { randomUUID } from 'node:crypto';
import { chatRoutes } from '@boat-logging/core/chat/routes';
import { feedRoutes } from '@boat-logging/core/feed/routes';
import { groupRoutes } from '@boat-logging/core/groups/routes';
import { profileRoutes } from '@boat-logging/core/profiles/routes';
import { createBoat, type DemoBoat, type Syndicate } from './boats';
import type { CourseName } from './courses';
import { uploadSeascape } from './photos';
import { signUpSailor, type Sailor } from './sailors';
import type { MovingBoat } from './traffic';

function sendMessage(sender: Sailor, threadId: string, body: string) {
  return sender.sendRequest(chatRoutes.sendMessage, {
    params: { id: threadId },
    body: { id: randomUUID(), kind: 'text', body, position: null },
  });
}

async function createPost(author: Sailor, groupId: string | null, body: string, photoSeed: number) {
  const photos = [await uploadSeascape(author, photoSeed)];
  await author.sendRequest(feedRoutes.savePost, {
    params: { id: randomUUID() },
    body: { body, photos, groupId },
  });
}

/** Creates four boats nearby, three of them in a group with Alex, and their messages and posts. */
export async function seedFlotilla(
  { members: { alex }, boatIds }: Syndicate,
  now: number,
): Promise<MovingBoat[]> {
  async function signUpSkipper(displayName: string, course: CourseName, boat: DemoBoat) {
    const sailor = await signUpSailor(alex.serverUrl, displayName);
    return { ...sailor, course, boatId: await createBoat(sailor, boat, now) };
  }
  const skippers = await Promise.all([
    signUpSkipper('Freya Lund', 'westSolent', { name: 'Kittiwake', type: 'sail', lengthM: 9.8 }),
    signUpSkipper('Owen Price', 'calshotReach', { name: 'Halcyon', type: 'sail', lengthM: 11.3 }),
    signUpSkipper('Priya Nair', 'eastSolent', { name: 'Blue Fin', type: 'power', lengthM: 8.5 }),
    signUpSkipper('Jon Okafor', 'gurnardBay', { name: 'Otter', type: 'kayak', lengthM: 5 }),
  ]);
  const [freya, owen, priya] = skippers;

  const group = await alex.sendRequest(groupRoutes.createGroup, {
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
    await member.sendRequest(groupRoutes.joinGroup, { body });
    await alex.sendRequest(profileRoutes.followUser, { params: { id: member.userId } });
  }

  await sendMessage(alex, group.id, 'Who is up for Newtown Creek tonight?');
  await sendMessage(freya, group.id, 'We are! Already out, and there is a lovely breeze.');
  await sendMessage(owen, group.id, 'Coming over from Calshot. Save us a buoy.');
  await sendMessage(priya, group.id, 'I will get there first and light the barbecue.');
  const { threadId } = await owen.sendRequest(chatRoutes.openDirectThread, {
    params: { id: alex.userId },
  });
  await sendMessage(owen, threadId, 'Well sailed yesterday. Could we borrow your dinghy pump?');

  await createPost(priya, null, 'Flat calm off Ryde before breakfast.', 23);
  await createPost(alex, null, 'Second place round the cans. Our best yet!', 20);
  await createPost(freya, group.id, 'Halcyon on her way home last night.', 21);

  return skippers.map(({ email, boatId, course }) => ({ email, boatId, course }));
}
