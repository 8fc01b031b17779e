import { Type } from 'typebox';
import { Latitude, Longitude, StrictObject } from '../api/primitives';
import type { Route } from '../api/route';
import { BoatDetails } from '../boats/boat';
import { Vessel } from '../positions/vessel';
import { Profile } from '../profiles/profile';

export const nearbyRoutes = {
  findNearbyVessels: {
    // A POST keeps the position out of the URL, and so out of access logs.
    method: 'POST',
    url: '/nearby',
    summary: 'List the public vessels recently seen around a position, the nearest first',
    body: StrictObject({ lat: Latitude, lon: Longitude }),
    response: StrictObject({ vessels: Type.Array(Vessel) }),
  },
  searchBoats: {
    method: 'GET',
    url: '/public-boats',
    summary: 'Find public boats by part of their name, ignoring case and accents',
    query: StrictObject({ name: BoatDetails.properties.name }),
    response: StrictObject({ profiles: Type.Array(Profile) }),
  },
} as const satisfies Record<string, Route>;
