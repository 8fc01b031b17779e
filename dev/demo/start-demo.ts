import { DAY_MS } from '@boat-logging/core/time/durations';
import { sql } from 'kysely';
import { DEMO_CREDENTIALS } from '../server/dev-api';
import type { DevServer } from '../server/dev-server';
import { addCoOwner, createBoat, type Syndicate } from './boats';
import { seedCosts } from './costs';
import { seedFlotilla } from './flotilla';
import { signUpSailor } from './sailors';
import { SEASON_DAY_COUNT } from './season';
import { startTraffic, type MovingBoat } from './traffic';
import { seedTrips } from './trips';

async function seedSyndicate(serverUrl: string, now: number): Promise<Syndicate> {
  const [alex, maya, tom, ines] = await Promise.all([
    signUpSailor(serverUrl, 'Alex Reed', DEMO_CREDENTIALS.email),
    signUpSailor(serverUrl, 'Maya Chen'),
    signUpSailor(serverUrl, 'Tom Hale'),
    signUpSailor(serverUrl, 'Ines Costa'),
  ]);
  const createdAt = now - SEASON_DAY_COUNT * DAY_MS;
  const yacht = await createBoat(alex, { name: 'Curlew', type: 'sail', lengthM: 10.4 }, createdAt);
  const kayak = await createBoat(alex, { name: 'Pipit', type: 'kayak', lengthM: 5.2 }, now);
  for (const invitee of [maya, tom, ines]) await addCoOwner(alex, yacht, invitee);
  return { members: { alex, maya, tom, ines }, boatIds: { yacht, kayak } };
}

/** The row in `dev.demo` marks the database as seeded. Everything else goes through the API. */
async function ensureDemoData({ url, services: { database, clock } }: DevServer) {
  await sql`create table if not exists dev.demo (boats jsonb not null)`.execute(database);
  const { rows } = await sql<{ boats: MovingBoat[] }>`select boats from dev.demo`.execute(database);
  if (rows[0]) return rows[0].boats;

  const now = clock.now();
  const syndicate = await seedSyndicate(url, now);
  const trips = await seedTrips(syndicate, now);
  await seedCosts(syndicate, trips, now);
  const boats = await seedFlotilla(syndicate, now);
  await sql`insert into dev.demo values (${JSON.stringify(boats)})`.execute(database);
  return boats;
}

/**
 * Seeds the demo once per database, moves its boats, and offers it in the control panel. Returns a
 * function that stops the boats.
 */
export async function startDemo(server: DevServer): Promise<() => Promise<void>> {
  const stopTraffic = await startTraffic(server, await ensureDemoData(server));
  server.markDemoReady();
  return stopTraffic;
}
