import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createTemporaryDatabase } from './databases';
import { LOOPBACK_HOST } from './dev-environment';
import { startDevServer, type DevServer, type DevServerOptions } from './dev-server';

type Options = Partial<Pick<DevServerOptions, 'tileSource' | 'webDirectory' | 'watchDirectory'>>;

/** Starts a dev server on a free port. Closing it deletes its database and its files. */
export async function startTemporaryServer(options: Options = {}): Promise<DevServer> {
  const database = await createTemporaryDatabase();
  const storageDirectory = await mkdtemp(join(tmpdir(), 'boat-logging-files-'));
  const deleteData = () =>
    Promise.all([database.drop(), rm(storageDirectory, { recursive: true })]);

  const server = await startDevServer({
    databaseUrl: database.url,
    host: LOOPBACK_HOST,
    port: 0,
    tileSource: null,
    storageDirectory,
    ...options,
  }).catch(async (error: unknown) => {
    await deleteData();
    throw error;
  });
  return { ...server, close: () => server.close().finally(deleteData) };
}
