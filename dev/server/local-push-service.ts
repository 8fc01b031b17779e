import { randomUUID } from 'node:crypto';
import { gunzipSync } from 'node:zlib';
import { SECOND_MS } from '@boat-logging/core/time/durations';
import { pick } from 'es-toolkit';
import { fastify } from 'fastify';
import type { CaughtPush } from './dev-api';

const MAX_MESSAGE_COUNT = 100;
const MAX_PAYLOAD_BYTES = 4096;

type Message = Omit<CaughtPush, 'id' | 'expiresAt'>;

function createError(error: string, { to }: Message) {
  return {
    status: 'error',
    message: `Cannot push to "${to}"`,
    details: { error, expoPushToken: to },
  };
}

/** Serves Expo's push API on a free loopback port, and keeps the accepted messages in memory. */
export async function startLocalPushService(onPushes?: () => void) {
  const pushes: CaughtPush[] = [];
  const receipts: Record<string, object> = {};
  const faults = {
    isUnavailable: false,
    /** Expo's error codes, by token. */
    ticketErrors: new Map<string, string>(),
    receiptErrors: new Map<string, string>(),
    otherProjectTokens: new Set<string>(),
  };

  function getRequestErrorCode(messages: Message[]): string | null {
    if (messages.length > MAX_MESSAGE_COUNT) return 'PUSH_TOO_MANY_NOTIFICATIONS';
    const projects = new Set(messages.map(({ to }) => faults.otherProjectTokens.has(to)));
    return projects.size > 1 ? 'PUSH_TOO_MANY_EXPERIENCE_IDS' : null;
  }

  function issueTicket(message: Message) {
    const isTooBig = Buffer.byteLength(JSON.stringify(message)) > MAX_PAYLOAD_BYTES;
    const ticketError = isTooBig ? 'MessageTooBig' : faults.ticketErrors.get(message.to);
    if (ticketError) return createError(ticketError, message);

    const id = randomUUID();
    const receiptError = faults.receiptErrors.get(message.to);
    receipts[id] = receiptError ? createError(receiptError, message) : { status: 'ok' };
    if (!receiptError)
      pushes.push({ ...message, id, expiresAt: Date.now() + message.ttl * SECOND_MS });
    return { status: 'ok', id };
  }

  const server = fastify({ forceCloseConnections: true });
  server.addContentTypeParser<Buffer>(
    'application/json',
    { parseAs: 'buffer' },
    (request, body, done) => {
      const bytes = request.headers['content-encoding'] === 'gzip' ? gunzipSync(body) : body;
      done(null, JSON.parse(bytes.toString()));
    },
  );
  server.addHook('preHandler', async (_request, reply) => {
    if (faults.isUnavailable) await reply.status(503).send('Service Unavailable');
  });
  server.post<{ Body: Message[] }>('/--/api/v2/push/send', ({ body }, reply) => {
    const code = getRequestErrorCode(body);
    if (code) return reply.status(400).send({ errors: [{ code, message: code }] });
    const data = body.map(issueTicket);
    onPushes?.();
    return reply.send({ data });
  });
  server.post<{ Body: { ids: string[] } }>('/--/api/v2/push/getReceipts', ({ body }) => ({
    data: pick(receipts, body.ids),
  }));

  return {
    origin: await server.listen({ host: '127.0.0.1', port: 0 }),
    /** Oldest first. */
    pushes,
    faults,
    close: () => server.close(),
  };
}
