import { once } from 'node:events';
import { createServer } from 'node:http';
import { tripRoutes } from '@boat-logging/core/trips/routes';
import { Type } from 'typebox';
import { expect, onTestFinished, test, vi } from 'vitest';
import { ApiError, NetworkError } from './errors';
import { sendRequest } from './send-request';

const INPUT = { params: { id: 'trip' } };

async function createNetwork(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, 'listening');
  return { serverUrl: `http://127.0.0.1:${server.address().port}`, fetch };
}

test('path parameters and the query are URL-encoded', async () => {
  const network = await createNetwork(({ url }, response) => response.end(JSON.stringify({ url })));
  const route = { ...tripRoutes.getTrack, response: Type.Object({ url: Type.String() }) };
  const input = { params: { id: 'a/b' }, query: { name: 'R&R', page: 2, after: undefined } };

  expect(await sendRequest(network, route, input)).toEqual({
    url: '/trips/a%2Fb/track?name=R%26R&page=2',
  });
});

test("the server's error body becomes an ApiError", async () => {
  const body = { statusCode: 400, code: 'invalid', message: 'Check it', fields: { id: 'Wrong' } };
  const network = await createNetwork((_, response) =>
    response.writeHead(400).end(JSON.stringify(body)),
  );

  await expect(sendRequest(network, tripRoutes.getTrack, INPUT)).rejects.toEqual(
    new ApiError(body),
  );
});

test.each([
  ["a captive portal's page", 200, '<html>Welcome to the marina</html>'],
  ["a captive portal's JSON", 200, '{"captive":true}'],
  ["a captive portal's 401", 401, '{"message":"Log in to the marina"}'],
  ["a proxy's error page", 502, '<html>Bad Gateway</html>'],
  ['a null body', 200, 'null'],
])('%s is a NetworkError', async (_name, status, body) => {
  const network = await createNetwork((_, response) => response.writeHead(status).end(body));

  await expect(sendRequest(network, tripRoutes.getTrack, INPUT)).rejects.toThrow(NetworkError);
});

test('a reset connection is a NetworkError', async () => {
  const network = await createNetwork((request) => request.socket.destroy());

  await expect(sendRequest(network, tripRoutes.getTrack, INPUT)).rejects.toThrow(NetworkError);
});

test.each([
  ['headers', () => {}],
  ['body', (_, response) => response.write('{"chunks":[')],
])('a response that stalls in its %s is aborted at the timeout', async (_name, handleRequest) => {
  const network = await createNetwork(handleRequest);
  const fetchSpy = vi.spyOn(network, 'fetch');

  const request = sendRequest(network, tripRoutes.getTrack, INPUT, { timeoutMs: 200 });

  await expect(request).rejects.toThrow(NetworkError);
  expect(fetchSpy.mock.lastCall[1].signal.aborted).toBe(true);
});
