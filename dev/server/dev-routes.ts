import { createReadStream } from 'node:fs';
import { createRequire } from 'node:module';
import { PassThrough } from 'node:stream';
import { StrictObject } from '@boat-logging/core/api/primitives';
import { DAY_MS } from '@boat-logging/core/time/durations';
import { Type, type Static } from 'typebox';
import type { FastifyInstance } from 'fastify';
import { Subject, takeUntil, type Observable } from 'rxjs';
import { DEV_PATHS, type CaughtPush, type DevConfig, type DevServerState } from './dev-api';
import type { CaughtMail } from './mail-catcher';

/** Keeps simulated time inside the range of the API's timestamps. */
const MAX_CLOCK_OFFSET_MS = 100 * 365 * DAY_MS;

const LEAFLET_CSS_PATH = createRequire(import.meta.url).resolve('leaflet/dist/leaflet.css');

const ClockBody = StrictObject({
  offsetMs: Type.Integer({ minimum: 0, maximum: MAX_CLOCK_OFFSET_MS }),
});

interface DevRouteOptions {
  config: DevConfig;
  state$: Observable<DevServerState>;
  messages: readonly CaughtMail[];
  pushes: readonly CaughtPush[];
  raiseClockOffset: (offsetMs: number) => Promise<void>;
}

export function registerDevRoutes(
  server: FastifyInstance,
  { config, state$, messages, pushes, raiseClockOffset }: DevRouteOptions,
): void {
  // Hidden routes leave /openapi.json identical to that of the production server.
  const schema = { hide: true };

  server.get(DEV_PATHS.config, { schema }, () => config);
  server.get(DEV_PATHS.mail, { schema }, () => messages);
  server.get(DEV_PATHS.pushes, { schema }, () => pushes);
  server.get(DEV_PATHS.leafletCss, { schema }, (_request, reply) =>
    reply.type('text/css').send(createReadStream(LEAFLET_CSS_PATH)),
  );

  // An open event stream would keep `server.close()` waiting.
  const closing$ = new Subject<void>();
  server.addHook('preClose', (done) => {
    closing$.next();
    done();
  });
  server.get(DEV_PATHS.state, { schema }, (_request, reply) => {
    const stream = new PassThrough();
    const subscription = state$.pipe(takeUntil(closing$)).subscribe({
      next: (state) => stream.write(`data: ${JSON.stringify(state)}\n\n`),
      complete: () => stream.end(),
    });
    stream.on('close', () => subscription.unsubscribe());
    return reply.type('text/event-stream').header('connection', 'close').send(stream);
  });

  server.put<{ Body: Static<typeof ClockBody> }>(
    DEV_PATHS.clock,
    { schema: { ...schema, body: ClockBody } },
    async ({ body }, reply) => {
      await raiseClockOffset(body.offsetMs);
      return reply.status(204).send();
    },
  );
}
