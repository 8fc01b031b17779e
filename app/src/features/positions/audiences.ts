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

/** Without `activeBoatId`, Nearby is shown the selected boat. */
async function getNearbyAudiences(
  context: AccountContext,
  activeBoatId: string | undefined,
): Promise<BoatAudience[]> {
  const user = await getRecord(context.store, 'user', context.userId);
  if (user?.visibility !== 'public') return [];
  const boatId = activeBoatId ?? (await firstValueFrom(observeSelectedBoat(context)))?.id;
  if (!boatId) return [];
  return [{ id: `nearby:${boatId}`, boatId, isConfirmed: await isPublicOnServer(context) }];
}

/** While a boat is in use, the groups that follow another boat are shown nothing. */
async function getGroupAudiences(
  { store }: AccountContext,
  activeBoatId: string | undefined,
): Promise<BoatAudience[]> {
  const shares = await groupShares.getValue(store);
  return shares
    .filter(({ boatId }) => activeBoatId === undefined || boatId === activeBoatId)
    .map(({ groupId, boatId }) => ({ id: `${groupId}:${boatId}`, boatId, isConfirmed: true }));
}

/**
 * Everyone who may see the position now. Nearby and groups count only during a trip, a live link or
 * foreground publishing, which began at `foregroundSince` unless that is null.
 */
export async function getAudiences(
  context: AccountContext,
  foregroundSince: number | null,
): Promise<Audience[]> {
  const links = await getLinkAudiences(context);
  const recording = await activeRecording.getValue(context.store);
  const createdAt = recording?.state.startedAt ?? links[0]?.createdAt ?? foregroundSince;
  if (createdAt === null) return [];

  const activeBoatId = recording?.boatId ?? links.at(-1)?.boatId;
  const communityAudiences = [
    ...(await getNearbyAudiences(context, activeBoatId)),
    ...(await getGroupAudiences(context, activeBoatId)),
  ];
  return [...links, ...communityAudiences.map((audience) => ({ ...audience, createdAt }))];
}
