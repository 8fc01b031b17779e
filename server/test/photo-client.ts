import { readdir } from 'node:fs/promises';
import sharp from 'sharp';

export function createImage(width = 64, height = 48, background = 'navy') {
  return sharp({ create: { width, height, channels: 3, background } });
}

export async function uploadPhoto(server, user, id, bytes?, headers = {}) {
  const response = await fetch(`${server.url}/photos/${id}`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${user.accessToken}`, ...headers },
    body: bytes ?? (await createImage().jpeg().toBuffer()),
  });
  return { status: response.status, body: await response.json() };
}

export async function downloadPhoto(server, user, id, size = 'full') {
  const response = await fetch(`${server.url}/photos/${id}?size=${size}`, {
    headers: { authorization: `Bearer ${user.accessToken}` },
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  return { status: response.status, headers: response.headers, bytes };
}

export async function countPhotoFiles(server, id) {
  const paths = await readdir(server.storageDirectory, { recursive: true });
  return paths.filter((path) => path.includes(id)).length;
}
