import { Type } from 'typebox';
import { StrictObject } from '../api/primitives';
import type { Route } from '../api/route';

export const flagRoutes = {
  getFlags: {
    method: 'GET',
    url: '/config',
    summary: "Get the values that override the app's bundled flags",
    isPublic: true,
    response: StrictObject({
      nearbyRadiusNm: Type.Optional(Type.Number()),
      feedEnabled: Type.Optional(Type.Boolean()),
    }),
  },
} as const satisfies Record<string, Route>;
