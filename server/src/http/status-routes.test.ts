import { expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase } from '../../../dev/server/databases';
import { sendRequest } from '../../test/api-client';
import { useTestServer } from '../../test/use-test-server';
import { buildServer } from '../build-server';
import { connectDatabase } from '../database/connect';

const server = await useTestServer();

test.each(['GET', 'HEAD'])('%s /ping answers 204', async (method) => {
  expect((await fetch(`${server.url}/ping`, { method })).status).toBe(204);
});

test('/health answers 200 when the database answers', async () => {
  expect((await sendRequest(server, '/health')).status).toBe(200);
});

test('/health answers 503 when the database does not', async () => {
  const { url, drop } = await createTemporaryDatabase();
  await drop();
  const database = connectDatabase(url, server.services.logger);
  onTestFinished(() => database.destroy());
  const unhealthyServer = await buildServer({ ...server.services, database });
  onTestFinished(() => unhealthyServer.close());
  const serverUrl = await unhealthyServer.listen({ host: '127.0.0.1', port: 0 });
  expect((await fetch(`${serverUrl}/health`)).status).toBe(503);
});
