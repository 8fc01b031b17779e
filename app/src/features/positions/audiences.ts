import { firstValueFrom } from 'rxjs';
import type { AccountContext } from '../../runtime/account-context';
import { parseServerRecord } from '../../store/entity-row';
import { getRecord } from '../../store/records';
import { observeSelectedBoat } from '../boats/queries';
import { getLinkAudiences } from '../sharing/local-links';
import { activeRecording } from '../track/active-recording';
import { groupShares } from './group-sharing';
import type { Audience } from './publisher-state';

type BoatAudience = Omit<Audience, 'createdAt'>;

async function isPublicOnServer({ store, userId }: AccountContext): Promise<boolean> {
  const [row] = await store.getRowsBy('user', 'id', [userId]);
  const user = row && parseServerRecord(row).value;
  return !!user && 'visibility' in user && user.visibility === 'public';
}

async function getNearbyAudiences(
  context: AccountContext,
  boatId: string,
): Promise<BoatAudience[]> {
  const user = await getRecord(context.store, 'user', context.userId);
  if (user?.visibility !== 'public') return [];
  return [{ id: `nearby:${boatId}`, boatId, isConfirmed: await isPublicOnServer(context) }];
}

/** The groups that follow another boat are shown nothing. */
async function getGroupAudiences(
  { store }: AccountContext,
  boatId: string,
): Promise<BoatAudience[]> {
  const shares = await groupShares.getValue(store);
  return shares
    .filter((share) => share.boatId === boatId)
    .map(({ groupId }) => ({ id: `${groupId}:${boatId}`, boatId, isConfirmed: true }));
}

/**
 * Everyone who may see the position now. Nearby and groups count only during a trip, a live link or
 * foreground publishing, which began at `foregroundSince` unless that is null. An unanswered leg is
 * not a trip. They get one boat: the one in use, else `requestedBoatId`, else the selected one.
 */
export async function getAudiences(
  context: AccountContext,
  foregroundSince: number | null,
  requestedBoatId: string | undefined,
): Promise<Audience[]> {
  const links = await getLinkAudiences(context);
  const recording = await activeRecording.getValue(context.store);
  const trip = recording?.isUnansweredLeg ? null : recording;
  const createdAt = trip?.state.startedAt ?? links[0]?.createdAt ?? foregroundSince;
  if (createdAt === null) return [];

  const boatId =
    trip?.boatId ??
    links.at(-1)?.boatId ??
    requestedBoatId ??
    (await firstValueFrom(observeSelectedBoat(context)))?.id;
  if (!boatId) return links;
  const communityAudiences = [
    ...(await getNearbyAudiences(context, boatId)),
    ...(await getGroupAudiences(context, boatId)),
  ];
  return [...links, ...communityAudiences.map((audience) => ({ ...audience, createdAt }))];
}
