import type { FastifyInstance } from 'fastify';

/** The routes that `addRoutes` adds to its scope receive a body of any content type as a Buffer. */
export function registerRawBodyScope(
  server: FastifyInstance,
  addRoutes: (scope: FastifyInstance) => void,
): void {
  void server.register((scope, _options, done) => {
    // Fastify parses no body without a content type, and refuses an empty or malformed type.
    scope.addHook('onRequest', (request, _reply, next) => {
      request.raw.headers['content-type'] = 'application/octet-stream';
      next();
    });
    scope.addContentTypeParser(
      'application/octet-stream',
      { parseAs: 'buffer' },
      (_request, body, next) => next(null, body),
    );
    addRoutes(scope);
    done();
  });
}
