import { html } from '@remix-run/html-template';
import type { TileSource } from '@boat-logging/core/sharing/map-scene';
import { buildScene } from './build-scene';
import type { WatchPage } from './page';
import {
  renderBoatHeading,
  renderFooter,
  renderReadouts,
  renderStatus,
  type Status,
} from './page-parts';
import { getTripReadouts, type TripView } from './trip-view';

const EMPTY_STATUS: Status = {
  tone: 'neutral',
  icon: 'blocked',
  heading: 'No track to show',
  text: 'The start and end of a shared trip are kept private, and this whole trip stayed close to them. The skipper can share the whole track instead.',
};

const TRIMMED_NOTICE =
  'The start and end of this trip are kept private. The figures cover the part shown.';

export async function buildTripPage(
  view: TripView,
  tileSource: TileSource | null,
): Promise<WatchPage> {
  const { boat, date, units, isWholeTrack, sharedTrip } = view;
  const page = {
    preview: { title: `A trip aboard ${boat.name}`, description: 'See the track and its figures.' },
    isLive: false,
    heading: renderBoatHeading(boat),
  };
  if (!sharedTrip) return { ...page, status: renderStatus(EMPTY_STATUS) };

  return {
    ...page,
    status: html`<div class="status">
      <h2>${sharedTrip.title}</h2>
      <p>Finished trip · ${date}</p>
    </div>`,
    details: html`${renderReadouts(getTripReadouts(sharedTrip, units))}
    ${renderFooter(isWholeTrack ? 'This is the whole track.' : TRIMMED_NOTICE)}`,
    scene: await buildScene({ segments: sharedTrip.segments, units, tileSource }),
  };
}
