import {
  createRecorderState,
  recordFixBatch,
  stepRecorder,
  type FinishEffect,
  type RecorderSettings,
} from '@boat-logging/core/track/recorder';
import type { Fix, TrackPoint } from '@boat-logging/core/track/types';

/** Runs the recorder over a log, with Start at its first fix and Stop after its last. */
export function replayFixes(
  fixes: readonly Fix[],
  settings: RecorderSettings,
): { points: TrackPoint[]; finish: FinishEffect } {
  const firstFix = fixes[0];
  const lastFix = fixes.at(-1);
  if (!firstFix || !lastFix) throw new RangeError('fixes is empty');

  const recorded = recordFixBatch(createRecorderState(firstFix.t), fixes, settings);
  const stopped = stepRecorder(recorded.state, { type: 'stop', now: lastFix.t }, settings);
  const effects = [...recorded.effects, ...stopped.effects];

  const finish = effects.find((effect) => effect.type === 'finish');
  if (!finish) throw new Error('The stop event produced no finish effect');
  const points = effects.flatMap((effect) => (effect.type === 'keepPoint' ? [effect.point] : []));
  return { points, finish };
}
