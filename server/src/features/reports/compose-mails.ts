import { getTripEntries } from '@boat-logging/core/log-entries/trip-entries';
import { assignMemberNames } from '@boat-logging/core/members/member-names';
import { buildMonthReport, getMonthRange } from '@boat-logging/core/reports/month-report';
import type { Database } from '../../database/connect';
import { matchAnyId } from '../../database/match-any-id';
import type { Trip } from '@boat-logging/core/trips/trip';
import type { Mail } from '../../mail/mailer';
import type { ServerServices } from '../../services';
import { getUserRow } from '../accounts/users';
import { isBeforeLastRestore } from '../backups/queries';
import { loadBoats, selectMemberBoatIds } from '../boats/queries';
import { selectCosts } from '../costs/queries';
import { selectLogEntries } from '../log-entries/queries';
import type { QueuedMail } from '../mail-queue/queued-mail';
import { getBoatMembers } from '../members/queries';
import { selectTrips, toTrip } from '../trips/queries';
import { getMonthlyDueAt, getNightlyDueAt } from './due-times';
import { renderMonthlyMail } from './mail/monthly-mail';
import { renderNightlyMail } from './mail/nightly-mail';
import { shouldMailTrip } from './nightly-schedule';
import { getUnsubscribeUrl } from './unsubscribe-token';

function loadRecordBoats(database: Database, records: { boatId: string }[]) {
  return loadBoats(database, [...new Set(records.map((record) => record.boatId))]);
}

async function loadTripLogs(database: Database, trips: Trip[]) {
  const boats = await loadRecordBoats(database, trips);
  const recordingIds = trips.flatMap((trip) => trip.ranges.map((range) => range.recordingId));
  const entries = await selectLogEntries(database)
    .where('recordingId', '=', matchAnyId(recordingIds))
    .execute();
  return trips.map((trip) => {
    const boat = boats.find(({ id }) => id === trip.boatId);
    if (!boat) throw new Error(`Boat ${trip.boatId} was deleted while its mail was composed`);
    return { trip, boat, entries: getTripEntries(trip, entries) };
  });
}

async function loadMembersByBoatId(database: Database, boats: { id: string }[], readerId: string) {
  const entries = boats.map(async ({ id }) => {
    const members = assignMemberNames(await getBoatMembers(database, id));
    return [
      id,
      members.map((member) => ({ ...member, isSelf: member.userId === readerId })),
    ] as const;
  });
  return Object.fromEntries(await Promise.all(entries));
}

export async function composeNightlyMail(
  services: ServerServices,
  { id: mailId, userId, payload: { date } }: QueuedMail<'nightlyReport'>,
): Promise<Mail | null> {
  const { database } = services;
  const user = await getUserRow(database, userId);
  const tripIds = database.selectFrom('tripMails').select('tripId').where('mailId', '=', mailId);
  const claimedTrips = await selectTrips(database)
    .where('id', 'in', tripIds)
    .orderBy('startedAt')
    .execute();
  // The user may have unsubscribed since the trips were scheduled.
  const mailedTrips = claimedTrips.map(toTrip).filter((trip) => shouldMailTrip(user, trip));
  if (mailedTrips.length === 0) return null;
  const endTimes = mailedTrips.map((trip) => trip.endedAt);
  const earliestSendAt = Math.max(getNightlyDueAt(date, user.timezone), ...endTimes);
  if (await isBeforeLastRestore(database, earliestSendAt)) return null;

  const trips = await loadTripLogs(database, mailedTrips);
  const unsubscribeUrl = getUnsubscribeUrl(services, userId);
  const content = await renderNightlyMail({ date, units: user.units, trips, unsubscribeUrl });
  return { ...content, to: user.email, unsubscribeUrl };
}

export async function composeMonthlyMail(
  services: ServerServices,
  { userId, payload: { month } }: QueuedMail<'monthlyReport'>,
): Promise<Mail | null> {
  const { database } = services;
  const { email, units, timezone: timeZone, reportsEnabledAt } = await getUserRow(database, userId);
  const dueAt = getMonthlyDueAt(month, timeZone);
  if (reportsEnabledAt === null || reportsEnabledAt > dueAt) return null;
  if (await isBeforeLastRestore(database, dueAt)) return null;

  const { from, to } = getMonthRange(month, timeZone);
  const trips = await selectTrips(database)
    .where('boatId', 'in', selectMemberBoatIds(database, userId))
    .where('startedAt', '<', to)
    .where('endedAt', '>=', from)
    .execute();
  if (trips.length === 0) return null;

  const costs = await selectCosts(database)
    .where('boatId', 'in', selectMemberBoatIds(database, userId))
    .where('date', 'like', `${month}-%`)
    .execute();
  const boats = await loadRecordBoats(database, [...trips, ...costs]);
  const report = buildMonthReport({
    readerId: userId,
    month,
    timeZone,
    trips: trips.map(toTrip),
    costs,
    boats,
  });
  const membersByBoatId = await loadMembersByBoatId(database, boats, userId);
  const unsubscribeUrl = getUnsubscribeUrl(services, userId);
  const content = await renderMonthlyMail({ report, membersByBoatId, units, unsubscribeUrl });
  return { ...content, to: email, unsubscribeUrl };
}
