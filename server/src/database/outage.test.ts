import { expect, onTestFinished, test } from 'vitest';
import { generateEmail, sendRequest, signUp } from '../../test/api-client';
import { buildBoatCreate } from '../../test/entries';
import { signUpRealtimeUser } from '../../test/realtime-user';
import { connectSocket, waitUntil } from '../../test/socket-client';
import { lockTable } from '../../test/table-lock';
import { startDatabaseProxy, startTcpProxy } from '../../test/tcp-proxy';
import { useTestServer } from '../../test/use-test-server';
import { buildServer } from '../build-server';
import { createSmtpMailer } from '../mail/smtp-mailer';
import { connectDatabase } from './connect';

const directServer = await useTestServer();
const { services } = directServer;
const { databaseUrl } = services.settings;
const UNAVAILABLE = { status: 503, body: { code: 'database_unavailable' } };

async function startProxiedServer({ urlQuery = '', mailer = services.mailer } = {}) {
  const proxy = await startDatabaseProxy(databaseUrl);
  const database = connectDatabase(proxy.url + urlQuery, services.logger);
  const settings = { ...services.settings, databaseUrl: proxy.url };
  const instance = await buildServer({ ...services, database, mailer, settings });
  onTestFinished(() => instance.close().then(() => database.destroy()));
  return { url: await instance.listen({ host: '127.0.0.1', port: 0 }), proxy };
}

test('requests get 503 during an outage, and succeed after it', async () => {
  const server = await startProxiedServer();
  const client = await signUp(server);
  const entry = buildBoatCreate(client.userId);

  server.proxy.stop();
  expect(await sendRequest(server, '/health')).toMatchObject(UNAVAILABLE);
  expect(await client.request('/sync/push', { entries: [entry] })).toMatchObject(UNAVAILABLE);

  await server.proxy.start();
  await client.applyEntries(entry);
});

test('an outage in mid-entry gives 503 instead of an outcome that counts as an attempt', async () => {
  const server = await startProxiedServer();
  const client = await signUp(server);
  const entry = buildBoatCreate(client.userId);
  const lock = await lockTable(databaseUrl, 'boats');
  const response = client.request('/sync/push', { entries: [entry] });
  await lock.waitForWriter();

  server.proxy.stop();
  expect(await response).toMatchObject(UNAVAILABLE);

  await lock.release();
  await server.proxy.start();
  await client.applyEntries(entry);
  expect(await client.pullRecord(entry.entityId)).toMatchObject(entry.fields);
});

test('a statement that exceeds its timeout gives 503', async () => {
  const client = await signUp(await startProxiedServer({ urlQuery: '?statement_timeout=2000' }));
  await lockTable(databaseUrl, 'boats');
  const entries = [buildBoatCreate(client.userId)];
  expect(await client.request('/sync/push', { entries })).toMatchObject(UNAVAILABLE);
});

test('sockets receive events again after an outage', async () => {
  const server = await startProxiedServer();
  const sender = await signUpRealtimeUser(directServer);
  const recipient = await signUpRealtimeUser(directServer);
  const thread = await sender.openThread(recipient);
  const channel = `thread:${thread.id}`;
  const socket = await connectSocket(server, recipient);
  await socket.subscribe(channel);

  server.proxy.stop();
  await waitUntil(() =>
    directServer.logLines.join().includes(`ECONNREFUSED ${server.proxy.address}`),
  );
  await server.proxy.start();
  // The listener's reconnection repeats the event, to make the client catch up.
  await waitUntil(() => socket.getEvents(channel, 'subscribed').length > 1);
  await sender.sendText(thread, 'Ahoy');

  expect((await socket.waitForEvent(channel, 'messageChanged')).message.body).toBe('Ahoy');
});

test('an SMTP outage is not reported as a database outage, and ends when SMTP returns', async () => {
  const { hostname, port } = new URL(directServer.mailCatcher.url);
  const smtpProxy = await startTcpProxy({ host: hostname, port });
  const mailer = createSmtpMailer({ url: `smtp://${smtpProxy.address}`, from: 'log@example.com' });
  const server = await startProxiedServer({ mailer });
  const body = { email: generateEmail() };

  smtpProxy.stop();
  expect((await sendRequest(server, '/auth/otp', body)).body.code).toBe('mail_unavailable');

  await smtpProxy.start();
  expect((await sendRequest(server, '/auth/otp', body)).status).toBe(200);
});
