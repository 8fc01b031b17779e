import { DAY_MS } from '@boat-logging/core/time/durations';
import { acceptInvitation, createBoat, inviteMember } from '../client/boats';
import type { ApiUser } from '../client/users';
import { DEMO_CREDENTIALS } from '../server/dev-api';
import type { DevServer } from '../server/dev-server';
import { HOME_PORT, SEASON_DAY_COUNT } from './season';
import { signUpDemoUser } from './users';

const YACHT = { name: 'Curlew', type: 'sail', lengthM: 10.4, homePort: HOME_PORT } as const;
const KAYAK = { name: 'Pipit', type: 'kayak', lengthM: 5.2, homePort: HOME_PORT } as const;

/** Alex has the demo account, shares the yacht with the others, and owns the kayak alone. */
export interface Syndicate {
  members: Record<'alex' | 'maya' | 'tom' | 'ines', ApiUser>;
  boatIds: Record<'yacht' | 'kayak', string>;
}
export type MemberKey = keyof Syndicate['members'];

export async function seedSyndicate(server: DevServer, now: number): Promise<Syndicate> {
  const [alex, maya, tom, ines] = await Promise.all([
    signUpDemoUser(server, 'Alex Reed', DEMO_CREDENTIALS.email),
    signUpDemoUser(server, 'Maya Chen'),
    signUpDemoUser(server, 'Tom Hale'),
    signUpDemoUser(server, 'Ines Costa'),
  ]);
  const yacht = await createBoat(alex, YACHT, now - SEASON_DAY_COUNT * DAY_MS);
  const kayak = await createBoat(alex, KAYAK, now);
  for (const invitee of [maya, tom, ines]) {
    await inviteMember(alex, yacht, invitee.email);
    await acceptInvitation(invitee);
  }
  return { members: { alex, maya, tom, ines }, boatIds: { yacht, kayak } };
}
