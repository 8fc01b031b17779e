import { HOUR_MS } from '@boat-logging/core/time/durations';
import { runPeriodicTasks } from '../src/jobs/periodic-tasks';
import { signUp } from './api-client';
import { buildRecording, buildTripCreate, buildUserUpdate } from './entries';

/** `isoTime`, like every time in this file, is ISO 8601 with an offset. */
export function setTime(server, isoTime) {
  server.services.clock.setTime(Date.parse(isoTime));
}

export async function runTasksAt(server, isoTime, serviceOverrides = {}) {
  setTime(server, isoTime);
  await runPeriodicTasks({ ...server.services, ...serviceOverrides });
}

/** A user with a boat, who turns the nightly email on at `isoTime`. */
export async function signUpSkipper(
  server,
  isoTime,
  { timezone = 'Europe/London', nightlyEmail = true } = {},
) {
  setTime(server, isoTime);
  const client = await signUp(server);
  const { userId, email } = client;
  const boat = await client.createBoat();
  const updateSettings = (fields) => client.applyEntries(buildUserUpdate(userId, fields));
  await updateSettings({ timezone, nightlyEmail });

  return {
    ...client,
    boat,
    updateSettings,
    getMails: () => server.mailCatcher.messages.filter(({ to }) => to === email),
    /** Syncs a trip of one hour, at `syncTime` or as soon as it ends. */
    async syncTrip(startTime, syncTime?) {
      const startedAt = Date.parse(startTime);
      const endedAt = startedAt + HOUR_MS;
      server.services.clock.setTime(syncTime ? Date.parse(syncTime) : endedAt);
      const recording = buildRecording(userId);
      const trip = buildTripCreate({
        userId,
        boatId: boat.entityId,
        ranges: [recording.range],
        startedAt,
        endedAt,
        timezone,
      });
      await client.applyEntries(...recording.entries, trip);
      return trip;
    },
  };
}
