import { EmptyObject, StrictObject, Uuid } from '../api/primitives';
import type { Route } from '../api/route';
import { Position } from './position';

export const positionRoutes = {
  publishPosition: {
    method: 'POST',
    url: '/positions',
    summary: 'Publish the live position. It is ignored if it is late or nobody may see it',
    body: StrictObject({ boatId: Uuid, ...Position.properties }),
    response: EmptyObject,
  },
} as const satisfies Record<string, Route>;
