import type { FastifyInstance, FastifyRequest, FastifySchema, RouteOptions } from 'fastify';
import { Bytes } from '@boat-logging/core/api/primitives';
import {
  ErrorBody,
  type Route,
  type RouteInput,
  type RouteResponse,
} from '@boat-logging/core/api/route';
import { registerRawBodyScope } from './raw-body-scope';
import { getIdentity, getIpAddress, type Identity } from './request-client';
import { compileJsonValidator, compileUrlValidator } from './validation';

export type RouteRequest<R extends Route> = RouteInput<R> & {
  ipAddress: string;
  userId: R extends { isPublic: true } ? null : string;
  sessionId: R extends { isPublic: true } ? null : string;
};

interface HttpOptions {
  /** In bytes. It replaces the server's default. */
  bodyLimit?: number;
  /** Per user, or per address on a public route. It replaces the server's default. */
  maxRequestsPerMinute?: number;
  /** Never sent with an error. */
  successHeaders?: Record<string, string>;
  /** Replaces the 400 for a request that does not match the route's schemas. */
  createValidationError?: () => Error;
}

export type RegisterRoute = <R extends Route>(
  route: R,
  handleRequest: (request: RouteRequest<R>) => Promise<RouteResponse<R>>,
  options?: HttpOptions,
) => void;

const ANONYMOUS = { userId: null, sessionId: null };

/** Rejects with a 401 unless the header belongs to a live session. */
type Authenticate = (authorizationHeader: string | undefined) => Promise<Identity>;

const BYTES_RESPONSE = { content: { '*/*': { schema: Bytes } } };

function getFastifySchema(route: Route): FastifySchema {
  return {
    summary: route.summary,
    security: route.isPublic ? [] : [{ accessToken: [] }],
    // Fastify warns about a key whose value is undefined.
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    ...(route.body === Bytes && { consumes: ['*/*'] }),
    response: {
      200: route.response === Bytes ? BYTES_RESPONSE : route.response,
      default: ErrorBody,
    },
  };
}

/** Returns the function that serves a `Route` declaration, authenticated and validated. */
export function createRouteRegistrar(
  server: FastifyInstance,
  authenticate: Authenticate,
): RegisterRoute {
  server.decorateRequest('identity', null);
  server.setValidatorCompiler<object>(({ schema, httpPart }) => {
    if (schema === Bytes) return () => true;
    const validate =
      httpPart === 'body' ? compileJsonValidator(schema) : compileUrlValidator(schema);
    return (value: unknown) => {
      const error = validate(value);
      return error ? { error } : true;
    };
  });

  async function requireUser(request: FastifyRequest): Promise<void> {
    request.setDecorator('identity', await authenticate(request.headers.authorization));
  }

  return (route, handleRequest, options = {}) => {
    const { bodyLimit, maxRequestsPerMinute, successHeaders = {}, createValidationError } = options;
    const routeOptions: RouteOptions = {
      method: route.method,
      url: route.url,
      schema: getFastifySchema(route),
      bodyLimit,
      config: maxRequestsPerMinute ? { rateLimit: { max: maxRequestsPerMinute } } : {},
      attachValidation: createValidationError !== undefined,
      // onRequest runs before the body is read, so an anonymous client costs no parsing.
      onRequest: route.isPublic ? [] : [requireUser],
      handler: async (request, reply) => {
        if (createValidationError && request.validationError) throw createValidationError();
        const { params, query, body } = request;
        const ipAddress = getIpAddress(request);
        const identity = getIdentity(request) ?? ANONYMOUS;
        const validated: unknown = { params, query, body, ipAddress, ...identity };
        const response = await handleRequest(validated as RouteRequest<typeof route>);
        reply.headers(successHeaders);
        return response;
      },
    };
    if (route.body === Bytes) registerRawBodyScope(server, (scope) => scope.route(routeOptions));
    else server.route(routeOptions);
  };
}
