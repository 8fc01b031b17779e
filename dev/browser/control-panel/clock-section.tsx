import { formatDuration } from '@boat-logging/core/format/time';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@boat-logging/core/time/durations';
import { DateTime } from 'luxon';
import { useState, type SubmitEvent } from 'react';
import { useStore } from 'zustand';
import { getNextEvening, getNextMonthStart } from '../simulator/clock-targets';
import { Button, ErrorMessage, Field, Section } from '../ui/controls';
import type { PhoneProps } from '../ui/phone-props';

const SKIP_DURATIONS_MS = [5 * MINUTE_MS, 15 * MINUTE_MS, HOUR_MS, DAY_MS];
/** A jump cannot be undone, so this limits the cost of a mistyped year. */
const MAX_SKIP_DAYS = 366;
const SUPPORTED_TIME_ZONES = Intl.supportedValuesOf('timeZone');

export function ClockSection({ simulator, phone }: PhoneProps) {
  const timeZone = useStore(phone.store, (state) => state.timeZone);
  const [error, setError] = useState<string | null>(null);
  // The browser's own zone can be an alias, such as UTC, that the list omits.
  const timeZones = [...new Set([...SUPPORTED_TIME_ZONES, 'UTC', timeZone])];

  function handleSubmit(event: SubmitEvent<HTMLFormElement>) {
    event.preventDefault();
    const localTime = new FormData(event.currentTarget).get('localTime') as string;
    const durationMs =
      DateTime.fromISO(localTime, { zone: timeZone }).toMillis() - simulator.getNow();
    if (durationMs > 0 && durationMs <= MAX_SKIP_DAYS * DAY_MS) {
      setError(null);
      simulator.skipTime(durationMs);
    } else {
      setError(`The clock only goes forward. Choose a time in the next ${MAX_SKIP_DAYS} days.`);
    }
  }

  function skipTo(getTargetTime: (now: number, timeZone: string) => number) {
    const now = simulator.getNow();
    simulator.skipTime(getTargetTime(now, timeZone) - now);
  }

  return (
    <Section title="Clock">
      <p className="hint">The server and all phones share this clock. It only goes forward.</p>
      <div className="row">
        {SKIP_DURATIONS_MS.map((durationMs) => (
          <Button key={durationMs} onClick={() => simulator.skipTime(durationMs)}>
            +{formatDuration(durationMs)}
          </Button>
        ))}
      </div>
      <div className="button-grid">
        <Button icon="weather-night" onClick={() => skipTo(getNextEvening)}>
          Skip to 21:00
        </Button>
        <Button icon="calendar-start" onClick={() => skipTo(getNextMonthStart)}>
          Skip to the 1st
        </Button>
      </div>
      <form className="row" onSubmit={handleSubmit}>
        <Field label="Date and time">
          <input type="datetime-local" name="localTime" required />
        </Field>
        <Button type="submit">Set clock</Button>
      </form>
      <ErrorMessage message={error} />
      <Field label={`Time zone of ${phone.name}`}>
        <select
          value={timeZone}
          onChange={(event) => phone.store.setState({ timeZone: event.target.value })}
        >
          {timeZones.map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </Field>
    </Section>
  );
}
