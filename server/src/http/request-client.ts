import proxyAddr from '@fastify/proxy-addr';
import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';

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

/** Fastify's `trustProxy` for a comma-separated list, without parsing an address per request. */
export function createProxyCheck(trustedProxies = ''): (address: string) => boolean {
  const isTrusted = proxyAddr.compile(trustedProxies.match(/[^\s,]+/g) ?? []);
  const results = new LRUCache<string, boolean>({
    max: 1000,
    memoMethod: (address) => isTrusted(address, 0),
  });
  return (address) => results.memo(address);
}
