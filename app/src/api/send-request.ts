import { Bytes } from '@boat-logging/core/api/primitives';
import {
  ErrorBody,
  type Route,
  type RouteInput,
  type RouteResponse,
} from '@boat-logging/core/api/route';
import { SECOND_MS } from '@boat-logging/core/time/durations';
import { Type, type Static, type TSchema } from 'typebox';
import { firstValueFrom, from, NEVER, takeUntil, timeout, type Observable } from 'rxjs';
import type { NetworkService } from '../services/services';
import { ApiError, NetworkError } from './errors';

const DEFAULT_TIMEOUT_MS = 30 * SECOND_MS;
/** For responses that the phone cannot make smaller: 500 KB at 35 kbit/s. */
export const DOWNLOAD_TIMEOUT_MS = 120 * SECOND_MS;
const IMAGE_TYPES = ['image/jpeg', 'image/png'];

export interface RequestOptions {
  accessToken?: string;
  /** Covers the whole exchange, including the response body. */
  timeoutMs?: number;
  /** Aborts the request when it emits. */
  abort$?: Observable<unknown>;
}

type UrlValues = Record<string, string | number | boolean | undefined>;

interface RequestParts {
  params?: UrlValues;
  query?: UrlValues;
  body?: unknown;
}

/** Rejects with `ApiError` if our server responded with an error, else with `NetworkError`. */
export async function sendRequest<R extends Route>(
  network: NetworkService,
  route: R,
  input: RouteInput<R>,
  { accessToken, timeoutMs = DEFAULT_TIMEOUT_MS, abort$ = NEVER }: RequestOptions = {},
): Promise<RouteResponse<R>> {
  const parts = input as RequestParts;
  const controller = new AbortController();
  const content = encodeBody(route, parts);
  const exchange = fetchBody(network, buildPath(route, parts), {
    method: route.method,
    headers: {
      ...(content && { 'Content-Type': content.type }),
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    },
    body: content?.body,
    signal: controller.signal,
  });

  const { response, body } = await firstValueFrom(
    from(exchange).pipe(timeout(timeoutMs), takeUntil(abort$)),
  ).catch((cause: unknown) => {
    controller.abort();
    throw new NetworkError(cause);
  });

  if (response.ok && hasExpectedShape<R['response']>(route.response, body)) return body;
  if (!response.ok && hasExpectedShape(ErrorBody, body)) throw new ApiError(body);
  throw new NetworkError(`Unexpected response body with status ${response.status}`);
}

function encodeBody(route: Route, { body }: RequestParts) {
  if (!route.body) return null;
  return route.body === Bytes
    ? { type: 'application/octet-stream', body: body as Static<typeof Bytes> }
    : { type: 'application/json', body: JSON.stringify(body) };
}

async function fetchBody(network: NetworkService, path: string, init: RequestInit) {
  const response = await network.fetch(network.serverUrl + path, init);
  const isImage = IMAGE_TYPES.includes(response.headers.get('Content-Type') ?? '');
  const body: unknown = isImage
    ? new Uint8Array(await response.arrayBuffer())
    : await response.json();
  return { response, body };
}

function buildPath(route: Route, { params = {}, query = {} }: RequestParts): string {
  const path = route.url.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length === 0 ? path : `${path}?${pairs.join('&')}`;
}

/**
 * Distinguishes our server's response from a captive portal's or a proxy's. Full validation would
 * also refuse the properties that a newer server adds.
 */
function hasExpectedShape<Schema extends TSchema>(
  schema: Schema,
  body: unknown,
): body is Static<Schema> {
  if (Object.is(schema, Bytes)) return body instanceof Uint8Array;
  const { required = [] }: { required?: string[] } = Type.IsObject(schema) ? schema : {};
  return typeof body === 'object' && body !== null && required.every((name) => name in body);
}
