import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

/** Logs the route pattern instead of the URL, whose parameters can be tokens or positions. */
function serializeRequest(request: FastifyRequest) {
  return { method: request.method, route: request.routeOptions.url };
}

/** Omits all other properties: a PostgreSQL error's `detail` contains the values of the row. */
function serializeError(error: unknown) {
  if (!(error instanceof Error)) return { message: String(error) };
  const code = 'code' in error ? error.code : undefined;
  return { type: error.name, code, message: error.message, stack: error.stack };
}

/** Phones and watchers call these on a timer, so their successes would fill the log. */
const POLLED_ROUTES = new Set(['/positions', '/share/:token', '/w/:token/panel']);

/** Logs one line per request. Fastify's default logs two. */
export class RequestLogController extends LogController {
  override incomingRequest(request: FastifyRequest): void {
    request.log.debug({ req: request }, 'incoming request');
  }

  override requestCompleted(
    err: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const fields = { req: request, res: reply, responseTime: reply.elapsedTime };
    const isSuccessfulPoll =
      reply.statusCode === 200 && POLLED_ROUTES.has(request.routeOptions.url ?? '');
    if (err) request.log.error({ ...fields, err }, 'request errored');
    else request.log[isSuccessfulPoll ? 'debug' : 'info'](fields, 'request completed');
  }
}

/** Writes JSON lines to `destination`, or to standard output. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { req: serializeRequest, err: serializeError } }, destination);
}
