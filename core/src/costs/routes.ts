import { Type } from 'typebox';
import { StrictObject, Uuid } from '../api/primitives';
import type { Route } from '../api/route';

/** A negative `amount` is owed by the user. */
const Balance = StrictObject({ currency: Type.String(), amount: Type.String() });

export const costRoutes = {
  getFormerBalances: {
    method: 'GET',
    url: '/former-balances',
    summary: "List the user's open balances on boats that they are no longer a member of",
    response: StrictObject({
      boats: Type.Array(
        StrictObject({ id: Uuid, name: Type.String(), balances: Type.Array(Balance) }),
      ),
    }),
  },
} as const satisfies Record<string, Route>;
