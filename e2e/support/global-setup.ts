import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { buildWatchBundle } from '@boat-logging/dev/server/watch-bundler.ts';
import { exportWebApp } from '@boat-logging/dev/server/web-bundler.ts';

/** A subdirectory, because Expo deletes whatever its output directory contains. */
export function getWebDirectory() {
  return resolve(process.env.E2E_BUILD_DIR, 'web-export');
}

export function getWatchDirectory() {
  return resolve(process.env.E2E_BUILD_DIR, 'watch-bundle');
}

/** Builds once per run. A browser app in E2E_BUILD_DIR is kept, and reused as it is. */
export default async function prepareWebBuild() {
  const isTemporary = !process.env.E2E_BUILD_DIR;
  process.env.E2E_BUILD_DIR ||= await mkdtemp(join(tmpdir(), 'boat-logging-e2e-'));
  if (!existsSync(join(getWebDirectory(), 'index.html'))) {
    console.log(`Exporting the browser app to ${getWebDirectory()}`);
    await exportWebApp(getWebDirectory());
  }
  await buildWatchBundle(getWatchDirectory());

  return async () => {
    if (isTemporary) await rm(process.env.E2E_BUILD_DIR, { recursive: true });
  };
}
