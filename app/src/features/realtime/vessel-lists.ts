import type { Vessel } from '@boat-logging/core/positions/vessel';
import type { ChannelEvent } from '@boat-logging/core/realtime/events';
import {
  connect,
  distinctUntilChanged,
  filter,
  map,
  merge,
  pairwise,
  scan,
  throttle,
  timer,
  type Observable,
} from 'rxjs';

/** A few boats move at once. A regatta of 400 moves every 4 s, so that its list can be read. */
const INTERVAL_PER_VESSEL_MS = 10;

type VesselsById = ReadonlyMap<string, Vessel>;

/** Returns null until the first snapshot. */
function applyVesselEvent(previous: VesselsById | null, event: ChannelEvent): VesselsById | null {
  if (event.type === 'denied') return new Map();
  if (event.type !== 'vesselsChanged' || (!previous && !event.isSnapshot)) return previous;
  const vesselsById = new Map(event.isSnapshot ? null : previous);
  for (const id of event.removedIds) vesselsById.delete(id);
  for (const vessel of event.vessels) vesselsById.set(vessel.id, vessel);
  return vesselsById;
}

/** A list that has lost a vessel is not throttled: hiding, blocking and leaving apply at once. */
function throttleMoves(list$: Observable<VesselsById>): Observable<VesselsById> {
  const throttled$ = list$.pipe(
    throttle(({ size }) => timer(size * INTERVAL_PER_VESSEL_MS), { leading: true, trailing: true }),
  );
  const removal$ = list$.pipe(
    pairwise(),
    filter(([previous, current]) => [...previous.keys()].some((id) => !current.has(id))),
    map(([, current]) => current),
  );
  return merge(throttled$, removal$).pipe(distinctUntilChanged());
}

/** Turns a channel's events into the whole list, from the first snapshot on. */
export function observeVesselLists(event$: Observable<ChannelEvent>): Observable<Vessel[]> {
  return event$.pipe(
    scan(applyVesselEvent, null),
    filter((vesselsById) => vesselsById !== null),
    connect(throttleMoves),
    map((vesselsById) => [...vesselsById.values()]),
  );
}
