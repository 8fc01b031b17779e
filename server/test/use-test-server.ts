import { afterAll } from 'vitest';
import { startTestServer } from './test-server';

/** Starts a server that the tests of one file share. Await it at the top level of that file. */
export async function useTestServer() {
  const server = await startTestServer();
  afterAll(server.close);
  return server;
}
