import { createHash } from 'node:crypto';
import type { TileSource } from '@boat-logging/core/sharing/map-scene';
import { PAGE_CSS } from './page-style';

const STYLE_HASH = createHash('sha256').update(PAGE_CSS).digest('base64');

/** Leaflet replaces `{s}` with one of several subdomains. */
function getTileOrigin({ urlTemplate }: TileSource): string {
  const { protocol, host } = new URL(urlTemplate);
  return `${protocol}//${host.replace(/^.*\{s\}[^.]*/, '*')}`;
}

export function getPageHeaders(tileSource: TileSource | null): Record<string, string> {
  return {
    'content-type': 'text/html; charset=utf-8',
    'cache-control': 'no-store',
    // The path holds the token. `no-referrer` is not an option: OpenStreetMap requires a referrer.
    'referrer-policy': 'strict-origin',
    'x-robots-tag': 'noindex, nofollow',
    'x-content-type-options': 'nosniff',
    'content-security-policy': [
      "default-src 'none'",
      "script-src 'self'",
      "connect-src 'self'",
      `style-src 'self' 'sha256-${STYLE_HASH}'`,
      tileSource ? `img-src data: ${getTileOrigin(tileSource)}` : 'img-src data:',
      "base-uri 'none'",
      "form-action 'none'",
      "frame-ancestors 'none'",
    ].join('; '),
  };
}
