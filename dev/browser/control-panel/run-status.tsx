import { formatDuration } from '@boat-logging/core/format/time';
import { MINUTE_MS, SECOND_MS } from '@boat-logging/core/time/durations';
import { clamp } from 'es-toolkit';
import { useStore } from 'zustand';
import type { Playback } from '../simulator/playback';
import type { Simulator } from '../simulator/simulator';
import { Button, ErrorMessage } from '../ui/controls';
import type { PhoneProps } from '../ui/phone-props';
import { useSimulatedTime } from '../ui/use-simulated-time';

/** Says what the boat is doing, and what to do next. */
export function RunStatus({ simulator, phone }: PhoneProps) {
  const { boat } = phone;
  const run = useStore(boat.store, (state) => state.run);
  const isRecording = useStore(phone.store, (state) => state.locationUpdatesStartedAt !== null);
  const isConnected = useStore(simulator.server.store, (state) => state.isConnected);

  return (
    <section className="run-status" aria-label="Boat status">
      <div>
        <strong>{run ? run.playback.label : 'The boat is lying still'}</strong>
        {!run && (
          <p className="hint">
            {isRecording
              ? 'Tap Stop on the phone to see the trip, or press Sail to go on.'
              : 'Once a trip is started on the phone, sail the boat from here.'}
          </p>
        )}
        {run?.startedAt === null && (
          <p className="hint">
            {isRecording
              ? 'This trip began elsewhere. Tap Stop, then Start, and it plays.'
              : 'Plays when you tap Start on the phone.'}
          </p>
        )}
        {run && run.startedAt !== null && (
          <RunProgress simulator={simulator} playback={run.playback} startedAt={run.startedAt} />
        )}
        {!isConnected && <ErrorMessage message="The dev server is not answering." />}
      </div>
      {run?.startedAt === null && (
        <Button onClick={() => boat.startPlayback(run.playback)}>Play now</Button>
      )}
      {run && <Button onClick={boat.cancelPlayback}>Cancel</Button>}
    </section>
  );
}

interface RunProgressProps {
  simulator: Simulator;
  playback: Playback;
  startedAt: number;
}

function RunProgress({ simulator, playback: { label, durationMs }, startedAt }: RunProgressProps) {
  const elapsedMs = clamp(useSimulatedTime(simulator) - startedAt, 0, durationMs);
  const playbackRate = useStore(simulator.store, (state) => state.playbackRate);
  return (
    <p className="run-progress hint">
      <progress aria-label={label} value={elapsedMs} max={durationMs} />
      <span>{formatRealDuration((durationMs - elapsedMs) / playbackRate)} left</span>
    </p>
  );
}

function formatRealDuration(durationMs: number): string {
  return durationMs < MINUTE_MS
    ? `${Math.ceil(durationMs / SECOND_MS)} s`
    : formatDuration(durationMs);
}
