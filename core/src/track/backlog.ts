import { convertToPhoneTime } from './clock-offset';
import { getBufferedFixes } from './fix-filter';
import {
  recordFixBatch,
  type RecorderResult,
  type RecorderSettings,
  type RecorderState,
} from './recorder';
import { getLastFixTime } from './recorder-finish';
import type { Fix } from './types';

export interface FixDelivery {
  /** In the receiver's time, and in any order. */
  fixes: readonly Fix[];
  receivedAt: number;
}

/**
 * Records `backlog` and then `delivery`. A backlog holds fixes in the phone's time that a recording
 * or a standby has left to its successor, so the returned one is empty unless the trip has finished.
 */
export function recordDelivery(
  { state, backlog }: { state: RecorderState; backlog: readonly Fix[] },
  { fixes, receivedAt }: FixDelivery,
  settings: RecorderSettings,
): RecorderResult & { backlog: Fix[] } {
  const converted = convertToPhoneTime(state.clock, fixes, receivedAt, state.filter);
  const allFixes = backlog.concat(converted.fixes);
  const result = recordFixBatch({ ...state, clock: converted.state }, allFixes, settings);
  if (!result.state.isFinished) return { ...result, backlog: [] };

  const lastFixTime = getLastFixTime(result.state);
  const receivedFixes = getBufferedFixes(state.filter).concat(allFixes);
  return { ...result, backlog: receivedFixes.filter((fix) => fix.t > lastFixTime) };
}
