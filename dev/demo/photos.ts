import { randomUUID } from 'node:crypto';
import type { PhotoReference } from '@boat-logging/core/photos/photo';
import { photoRoutes } from '@boat-logging/core/photos/routes';
import { renderPng } from '@boat-logging/server/images/render-png';
import { callRoute } from '../client/call-route';
import type { ApiUser } from '../client/users';
import { drawSeascape } from '../simulation/seascape';

const PHOTO_SIZE_PX = { width: 1024, height: 768 };

export async function uploadSeascape(user: ApiUser, seed: number): Promise<PhotoReference> {
  const id = randomUUID();
  const body = new Uint8Array(await renderPng(drawSeascape(seed), PHOTO_SIZE_PX.width));
  await callRoute(user, photoRoutes.uploadPhoto, { params: { id }, body });
  return { id, ...PHOTO_SIZE_PX };
}
