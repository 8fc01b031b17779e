import { createRecorderState, stepRecorder } from '../src/track/recorder';
import { STARTED_AT } from './voyages';

export function createFixEvents(fixes) {
  return fixes.map((fix) => ({ type: 'fix', fix }));
}

/** Steps a recorder started at `STARTED_AT` through `events`, one at a time. */
export function runRecorder(events, autoStopMinutes = null) {
  let state = createRecorderState(STARTED_AT);
  const effects = [];
  for (const event of events) {
    const result = stepRecorder(state, event, { autoStopMinutes });
    state = result.state;
    effects.push(...result.effects);
  }
  return {
    state,
    effects,
    points: effects.filter(({ type }) => type === 'keepPoint').map(({ point }) => point),
    finish: effects.find(({ type }) => type === 'finish'),
  };
}
