import { sumBy } from 'es-toolkit/math';
import type { UnitSystem } from '@boat-logging/core/accounts/user';
import { formatCount } from '@boat-logging/core/format/count';
import { formatDate, formatDuration } from '@boat-logging/core/format/time';
import { formatDistance, joinMeasurement } from '@boat-logging/core/format/units';
import { getTripTitle } from '@boat-logging/core/trips/trip-labels';
import { describeWeatherSource } from '@boat-logging/core/weather/weather-labels';
import { createFootnoteLink, type MailBlock } from '../../../mail/mail-blocks';
import { renderMail, type MailContent } from '../../../mail/mail-layout';
import { createTripSection, getObservations, type TripLog } from './trip-section';
import { createUnsubscribeFooter } from './unsubscribe-footer';

interface NightlyMailOptions {
  /** The local date of the trips: "2026-10-25". */
  date: string;
  units: UnitSystem;
  trips: TripLog[];
  unsubscribeUrl: string;
}

function createWeatherCredits(trips: TripLog[]): MailBlock[] {
  const observations = trips.flatMap(({ entries }) => getObservations(entries));
  const sources = new Set(observations.flatMap(({ weather }) => weather?.source ?? []));
  return [...sources]
    .map(describeWeatherSource)
    .flatMap(({ label, url }) => (url ? createFootnoteLink(label, url) : []));
}

export async function renderNightlyMail(options: NightlyMailOptions): Promise<MailContent> {
  const { date, units, trips, unsubscribeUrl } = options;
  const distanceNm = sumBy(trips, ({ trip }) => trip.distanceNm);
  const durationMs = sumBy(trips, ({ trip }) => trip.endedAt - trip.startedAt);
  const distance = joinMeasurement(formatDistance(distanceNm, units));
  const boatNames = new Intl.ListFormat('en-GB').format(
    new Set(trips.map(({ boat }) => boat.name)),
  );

  return renderMail(`Your log for ${formatDate(date)}: ${distance} on ${boatNames}`, {
    title: formatDate(date),
    subtitle: [formatCount(trips.length, 'trip'), distance, formatDuration(durationMs)].join(' · '),
    preheader: trips.map(({ trip }) => getTripTitle(trip)).join(' · '),
    sections: await Promise.all(trips.map((log) => createTripSection(log, units, date))),
    footer: [...createWeatherCredits(trips), ...createUnsubscribeFooter(unsubscribeUrl)],
  });
}
