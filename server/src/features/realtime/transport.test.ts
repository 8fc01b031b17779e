import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket, WebSocketServer } from 'ws';
import { sendJson } from './transport';

const BYTES_PER_MB = 1024 * 1024;

test('a client that stops reading is terminated before 1 MB is buffered for it', async () => {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => server.close());
  await once(server, 'listening');
  const client = new WebSocket(`ws://127.0.0.1:${server.address().port}`);
  onTestFinished(() => client.terminate());
  const [[socket]] = await Promise.all([once(server, 'connection'), once(client, 'open')]);
  const json = JSON.stringify('x'.repeat(50_000));
  let maxBufferedBytes = 0;

  client.pause();
  for (let byteCount = 0; byteCount < 100 * BYTES_PER_MB; byteCount += json.length) {
    sendJson(socket, json);
    maxBufferedBytes = Math.max(maxBufferedBytes, socket.bufferedAmount);
    await setImmediate();
  }

  expect(socket.readyState).toBe(WebSocket.CLOSED);
  expect(maxBufferedBytes).toBeLessThan(BYTES_PER_MB);
});
