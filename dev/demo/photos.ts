import { randomUUID } from 'node:crypto';
import type { PhotoReference } from '@boat-logging/core/photos/photo';
import { photoRoutes } from '@boat-logging/core/photos/routes';
import { renderPng } from '@boat-logging/server/images/render-png';
import { drawSeascape } from '../simulation/seascape';
import type { Sailor } from './sailors';

const PHOTO_SIZE_PX = { width: 1024, height: 768 };

export async function uploadSeascape(sailor: Sailor, seed: number): Promise<PhotoReference> {
  const id = randomUUID();
  const { method, url } = photoRoutes.uploadPhoto;
  const response = await fetch(sailor.serverUrl + url.replace(':id', id), {
    method,
    headers: { authorization: `Bearer ${sailor.getAccessToken()}` },
    body: await renderPng(drawSeascape(seed), PHOTO_SIZE_PX.width),
  });
  if (!response.ok) throw new Error(`${method} ${url} responded with status ${response.status}`);
  return { id, ...PHOTO_SIZE_PX };
}
