import { Type } from 'typebox';
import { IdParams, StrictObject } from '../api/primitives';
import type { Route } from '../api/route';
import { Chunk, Trip } from './trip';

export const tripRoutes = {
  getTrack: {
    method: 'GET',
    url: '/trips/:id/track',
    summary: "Get a trip's chunks. Only its author receives points outside its ranges",
    params: IdParams,
    response: StrictObject({ chunks: Type.Array(Chunk), ranges: Trip.properties.ranges }),
  },
} as const satisfies Record<string, Route>;
