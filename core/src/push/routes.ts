import { Type } from 'typebox';
import { EmptyObject, StrictObject } from '../api/primitives';
import type { Route } from '../api/route';

export const PUSH_TOKEN_PATTERN = 'Expo(nent)?PushToken\\[[\\w+/=-]+\\]';

export const pushRoutes = {
  registerToken: {
    method: 'PUT',
    url: '/push-token',
    summary: "Send the user's push notifications to this device until the session ends",
    body: StrictObject({
      token: Type.String({ maxLength: 200, pattern: `^${PUSH_TOKEN_PATTERN}$` }),
    }),
    response: EmptyObject,
  },
} as const satisfies Record<string, Route>;
