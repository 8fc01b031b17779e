import { SECOND_MS } from '../time/durations';
import { isGapBetween } from './gaps';
import type { Fix } from './types';

/** A smaller difference between the clocks cannot be told from an ordinary delivery delay. */
const CLOCK_TOLERANCE_MS = 15 * SECOND_MS;
/** Both clocks must advance this far to prove an offset. The time of a cached fix does not. */
const MIN_OBSERVATION_MS = 10 * SECOND_MS;
const MIN_OBSERVED_FIX_COUNT = 3;

/** Plain JSON. */
export interface ClockState {
  /** The phone's clock minus the receiver's. */
  offsetMs: number;
  /** Fixes that `offsetMs` dates before Start or in the future, in the receiver's time. */
  bufferedFixes: Fix[];
  /** The first of consecutive deliveries that were equally late. */
  lateDelivery: Delivery | null;
}

interface Delivery {
  receivedAt: number;
  /** In the receiver's time. */
  newestFixTime: number;
}

interface ClockResult {
  state: ClockState;
  /** In the phone's time. Can include fixes buffered by earlier calls. */
  fixes: readonly Fix[];
}

export function createClockState(offsetMs = 0): ClockState {
  return { offsetMs, bufferedFixes: [], lateDelivery: null };
}

/** Converts one delivery to the phone's clock, which also dates Start, Stop, notes and photos. */
export function convertToPhoneTime(
  state: ClockState,
  fixes: readonly Fix[],
  receivedAt: number,
  { startedAt, lastTime }: { startedAt: number; lastTime: number | null },
): ClockResult {
  const newestFixTime = findNewestFixTime(fixes, receivedAt - state.offsetMs);
  if (newestFixTime === null) return { state, fixes: [] };

  const delivery = { receivedAt, newestFixTime };
  // Following a clock that was set back would make every later fix out of order.
  const wasClockSetBack = receivedAt < (lastTime ?? startedAt);
  if (wasClockSetBack || isSameLag(getLagMs(delivery), state.offsetMs)) {
    return applyOffset(fixes, state.offsetMs);
  }
  return isBetween(delivery.newestFixTime + state.offsetMs, startedAt, receivedAt)
    ? convertLateFixes(state, fixes, delivery)
    : convertMisdatedFixes(state, fixes, delivery, startedAt);
}

/** Skips a lone fix dated in the future, which says nothing about the rest of its batch. */
function findNewestFixTime(fixes: readonly Fix[], receiverNow: number): number | null {
  const [newest, previous] = fixes
    .filter((fix) => Number.isFinite(fix.t))
    .sort((a, b) => b.t - a.t);
  if (!newest) return null;

  const isInFuture = isGapBetween({ t: receiverNow }, newest);
  return previous && isInFuture && isGapBetween(previous, newest) ? previous.t : newest.t;
}

/** A backlog catches up with the clock. A lag that stays constant is an offset. */
function convertLateFixes(
  { offsetMs, lateDelivery }: ClockState,
  fixes: readonly Fix[],
  delivery: Delivery,
): ClockResult {
  const lagMs = getLagMs(delivery);
  const first = lateDelivery && isSameLag(getLagMs(lateDelivery), lagMs) ? lateDelivery : delivery;
  const observedMs = Math.min(
    delivery.receivedAt - first.receivedAt,
    delivery.newestFixTime - first.newestFixTime,
  );
  if (observedMs >= MIN_OBSERVATION_MS) return applyOffset(fixes, getOffsetMs(delivery));

  const result = applyOffset(fixes, offsetMs);
  return { ...result, state: { ...result.state, lateDelivery: first } };
}

/** A single fix can be cached or corrupt. A sequence that fits the time since Start is neither. */
function convertMisdatedFixes(
  state: ClockState,
  fixes: readonly Fix[],
  delivery: Delivery,
  startedAt: number,
): ClockResult {
  const fixesByTime = new Map([...state.bufferedFixes, ...fixes].map((fix) => [fix.t, fix]));
  const bufferedFixes = [...fixesByTime.values()].filter((fix) =>
    isBetween(fix.t + getLagMs(delivery), startedAt, delivery.receivedAt),
  );
  const isOffsetProven =
    bufferedFixes.length >= MIN_OBSERVED_FIX_COUNT &&
    bufferedFixes.some((fix) => delivery.newestFixTime - fix.t >= MIN_OBSERVATION_MS);
  return isOffsetProven
    ? applyOffset(bufferedFixes, getOffsetMs(delivery))
    : { state: { ...state, bufferedFixes }, fixes: [] };
}

function applyOffset(fixes: readonly Fix[], offsetMs: number): ClockResult {
  return {
    state: createClockState(offsetMs),
    fixes: fixes.map((fix) => ({ ...fix, t: fix.t + offsetMs })),
  };
}

/** The offset between the clocks plus the delivery delay. */
function getLagMs({ receivedAt, newestFixTime }: Delivery): number {
  return Math.floor(receivedAt - newestFixTime);
}

function getOffsetMs(delivery: Delivery): number {
  const lagMs = getLagMs(delivery);
  return isSameLag(lagMs, 0) ? 0 : lagMs;
}

function isSameLag(firstMs: number, secondMs: number): boolean {
  return Math.abs(firstMs - secondMs) <= CLOCK_TOLERANCE_MS;
}

function isBetween(time: number, from: number, to: number): boolean {
  return time >= from && time <= to;
}
