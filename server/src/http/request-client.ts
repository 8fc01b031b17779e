import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';

export interface Identity {
  userId: string;
  sessionId: string;
}

/** Null on a public route. */
export function getIdentity(request: FastifyRequest): Identity | null {
  return request.getDecorator<Identity | null>('identity');
}

/** For IPv6 this is the /64 prefix, because one client can use any address in it. */
export function getIpAddress(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}
