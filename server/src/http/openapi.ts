import { fastifySwagger } from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';

/** Serves `/openapi.json`, which describes the routes that are registered after this call. */
export async function registerOpenApi(server: FastifyInstance): Promise<void> {
  await server.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Boat Logging', version: '1' },
      components: {
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      },
    },
  });
  server.get('/openapi.json', { schema: { hide: true } }, () => server.swagger());
}
