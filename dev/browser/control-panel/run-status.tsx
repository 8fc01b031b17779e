import { formatDuration } from '@boat-logging/core/format/time';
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
              ? 'A trip is recording. Press Sail, or choose a voyage.'
              : 'Tap Start in the app, then sail the boat from here.'}
          </p>
        )}
        {run?.startedAt === null && (
          <p className="hint">
            {isRecording
              ? 'This trip began elsewhere. Tap Stop, then Start, and it plays.'
              : 'Plays when you tap Start.'}
          </p>
        )}
        {run && run.startedAt !== null && (
          <RunProgress simulator={simulator} playback={run.playback} startedAt={run.startedAt} />
        )}
        {!isConnected && <ErrorMessage message="The dev server is not answering." />}
      </div>
      {run?.startedAt === null && (
        <Button isPrimary onClick={() => boat.startPlayback(run.playback)}>
          Play now
        </Button>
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
  return (
    <p className="run-progress hint">
      <progress aria-label={label} value={elapsedMs} max={durationMs} />
      <span>{formatDuration(durationMs - elapsedMs)} left</span>
    </p>
  );
}
