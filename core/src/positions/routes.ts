import { Type } from 'typebox';
import { EmptyObject, StrictObject, Timestamp, Uuid } from '../api/primitives';
import type { Route } from '../api/route';
import { Position } from './position';

export const positionRoutes = {
  publishPosition: {
    method: 'POST',
    url: '/positions',
    summary: 'Publish the live position. It is ignored if it is late or nobody may see it',
    body: StrictObject({
      boatId: Uuid,
      ...Position.properties,
      /** The phone's time at the request. It lets the server correct a slow clock. */
      sentAt: Type.Optional(Timestamp),
    }),
    response: EmptyObject,
  },
} as const satisfies Record<string, Route>;
