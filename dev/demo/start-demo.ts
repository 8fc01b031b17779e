import { sql } from 'kysely';
import type { DevServer } from '../server/dev-server';
import { seedCosts } from './costs';
import { seedFlotilla } from './flotilla';
import { seedSyndicate } from './syndicate';
import { startTraffic, type MovingBoat } from './traffic';
import { seedTrips } from './trips';
import { discardDemoMail } from './users';

/** The row in `dev.demo` marks the database as seeded. Everything else goes through the API. */
async function ensureDemoData(server: DevServer) {
  const { database, clock } = server.services;
  await sql`create table if not exists dev.demo (boats jsonb not null)`.execute(database);
  const { rows } = await sql<{ boats: MovingBoat[] }>`select boats from dev.demo`.execute(database);
  if (rows[0]) return rows[0].boats;

  const now = clock.now();
  const syndicate = await seedSyndicate(server, now);
  const trips = await seedTrips(syndicate, now);
  await seedCosts(syndicate, trips, now);
  const boats = await seedFlotilla(server, syndicate, now);
  await sql`insert into dev.demo values (${JSON.stringify(boats)})`.execute(database);
  discardDemoMail(server);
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
