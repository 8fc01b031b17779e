import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { CLOSE_CODES } from '@boat-logging/core/realtime/protocol';
import { signUpRealtimeUser } from '../../../test/realtime-user';
import { POSITION } from '../../../test/sharing-client';
import { connectSocket, waitUntil } from '../../../test/socket-client';
import { useTestServer } from '../../../test/use-test-server';
import { buildServer } from '../../build-server';
import { connectDatabase } from '../../database/connect';

const server = await useTestServer();
const { services } = server;

/** A server that shares no connection or realtime state with the first. */
async function startSecondServer(transformResult = async ({ result }) => result) {
  const database = connectDatabase(services.settings.databaseUrl, services.logger).withPlugin({
    transformQuery: ({ node }) => node,
    transformResult,
  });
  const instance = await buildServer({ ...services, database });
  onTestFinished(() => instance.close().then(() => database.destroy()));
  return { url: await instance.listen({ host: '127.0.0.1', port: 0 }), instance };
}

async function watchThread(socketServer) {
  const sender = await signUpRealtimeUser(server);
  const recipient = await signUpRealtimeUser(server);
  const thread = await sender.openThread(recipient);
  const channel = `thread:${thread.id}`;
  const socket = await connectSocket(socketServer, recipient);
  await socket.subscribe(channel);
  return { sender, thread, channel, socket };
}

test('a message sent through one server arrives through another', async () => {
  const { sender, thread, channel, socket } = await watchThread(await startSecondServer());

  await sender.sendText(thread, 'Ahoy');

  const { message } = await socket.waitForEvent(channel, 'messageChanged');
  expect(message).toMatchObject({ body: 'Ahoy', sender: { id: sender.userId } });
});

test('after a lost database connection, a socket is told to catch up and stays live', async () => {
  const { sender, thread, channel, socket } = await watchThread(server);

  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'realtime-listener'
  `.execute(services.database);
  await waitUntil(() => socket.getEvents(channel, 'subscribed').length === 2);
  await sender.sendText(thread, 'Ahoy');

  expect((await socket.waitForEvent(channel, 'messageChanged')).message.body).toBe('Ahoy');
});

test('a user who hides while a snapshot is being read does not stay listed', async () => {
  const boater = await signUpRealtimeUser(server);
  await boater.publishPosition();
  const secondServer = await startSecondServer(async ({ result }) => {
    const isSnapshot = result.rows.some((row) => row.id === boater.userId && row.position);
    if (isSnapshot) await boater.setVisibility('hidden');
    return result;
  });
  const socket = await connectSocket(secondServer, await signUpRealtimeUser(server));

  await socket.subscribe('nearby', POSITION);

  await socket.waitForDeliveries();
  expect(socket.getEvents('nearby', 'vesselsChanged')[0].vessels).toHaveLength(1);
  expect(socket.getVessels('nearby')).toEqual([]);
});

test('shutdown does not wait for a client that has stopped reading', async () => {
  const secondServer = await startSecondServer();
  const { socket, waitForClose } = await connectSocket(
    secondServer,
    await signUpRealtimeUser(server),
  );
  socket.pause();

  await secondServer.instance.close();

  socket.resume();
  expect(await waitForClose()).toBe(CLOSE_CODES.goingAway);
});
