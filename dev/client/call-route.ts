import type { Route, RouteInput, RouteResponse } from '@boat-logging/core/api/route';

export interface Caller {
  /** The server's base URL. */
  url: string;
  accessToken?: string;
}

interface RequestParts {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: object;
}

function encodeBody(body: object) {
  return body instanceof Uint8Array
    ? { type: 'application/octet-stream', data: body as Uint8Array<ArrayBuffer> }
    : { type: 'application/json', data: JSON.stringify(body) };
}

/** Throws unless the status is 2xx. Not the app's client, which Playwright cannot import. */
export async function callRoute<R extends Route>(
  { url, accessToken }: Caller,
  route: R,
  input: RouteInput<R>,
): Promise<RouteResponse<R>> {
  const { params, query, body } = input as RequestParts;
  const content = body && encodeBody(body);
  const path = route.url.replace(/:(\w+)/g, (_match, name: string) => String(params?.[name]));
  const response = await fetch(`${url}${path}?${new URLSearchParams(query).toString()}`, {
    method: route.method,
    headers: {
      ...(content && { 'content-type': content.type }),
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
    },
    body: content?.data,
  });
  if (response.ok) return (await response.json()) as RouteResponse<R>;
  throw new Error(`${route.method} ${route.url}: ${response.status} ${await response.text()}`);
}
