import { Type } from 'typebox';
import { Bytes, IdParams, StrictObject } from '../api/primitives';
import type { Route } from '../api/route';
import { ShareView } from './share-view';

export const sharingRoutes = {
  getShare: {
    method: 'GET',
    url: '/share/:token',
    summary: 'Get what a live link shows, or 410 if it has ended or never existed',
    isPublic: true,
    params: StrictObject({ token: Type.String() }),
    response: ShareView,
  },
  getTripImage: {
    method: 'GET',
    url: '/trips/:id/image',
    summary: "Render the author's trip as a PNG to share",
    params: IdParams,
    query: StrictObject({ isWholeTrack: Type.Boolean() }),
    response: Bytes,
  },
} as const satisfies Record<string, Route>;
