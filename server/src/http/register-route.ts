import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import {
  ErrorBody,
  type Route,
  type RouteInput,
  type RouteResponse,
} from '@boat-logging/core/api/route';
import { compileJsonValidator, compileUrlValidator } from './validation';

export type RouteRequest<R extends Route> = RouteInput<R> & {
  ipAddress: string;
  userId: R extends { isPublic: true } ? null : string;
};

export type RegisterRoute = <R extends Route>(
  route: R,
  handleRequest: (request: RouteRequest<R>) => Promise<RouteResponse<R>>,
) => void;

/** Resolves to the user's id, or rejects with a 401. */
type Authenticate = (authorizationHeader: string | undefined) => Promise<string>;

function getFastifySchema(route: Route): FastifySchema {
  return {
    summary: route.summary,
    security: route.isPublic ? [] : [{ accessToken: [] }],
    // Fastify warns about a key whose value is undefined.
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    response: { 200: route.response, default: ErrorBody },
  };
}

/** Returns the function that serves a `Route` declaration, authenticated and validated. */
export function createRouteRegistrar(
  server: FastifyInstance,
  authenticate: Authenticate,
): RegisterRoute {
  server.decorateRequest('userId', null);
  server.setValidatorCompiler<object>(({ schema, httpPart }) => {
    const validate =
      httpPart === 'body' ? compileJsonValidator(schema) : compileUrlValidator(schema);
    return (value: unknown) => {
      const error = validate(value);
      return error ? { error } : true;
    };
  });

  async function requireUser(request: FastifyRequest): Promise<void> {
    request.setDecorator('userId', await authenticate(request.headers.authorization));
  }

  return (route, handleRequest) => {
    server.route({
      method: route.method,
      url: route.url,
      schema: getFastifySchema(route),
      // onRequest runs before the body is read, so an anonymous client costs no parsing.
      onRequest: route.isPublic ? [] : [requireUser],
      handler: (request) => {
        const { params, query, body, ip: ipAddress } = request;
        const userId = request.getDecorator<string | null>('userId');
        const validated: unknown = { params, query, body, ipAddress, userId };
        return handleRequest(validated as RouteRequest<typeof route>);
      },
    });
  };
}
