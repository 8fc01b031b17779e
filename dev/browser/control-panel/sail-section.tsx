import { formatBearing } from '@boat-logging/core/format/coordinates';
import { DAY_MS, MINUTE_MS } from '@boat-logging/core/time/durations';
import { useState, type SubmitEvent } from 'react';
import { useStore } from 'zustand';
import { createDistanceLeg, createStraightLeg } from '../../simulation/fix-generator';
import { createLegPlayback } from '../simulator/playback';
import { DEFAULT_HEADING_DEG } from '../simulator/sample-voyages';
import { PLAYBACK_RATES } from '../simulator/simulator';
import { Button, ErrorMessage, Field, NumberField, RadioGroup, Section } from '../ui/controls';
import type { PhoneProps } from '../ui/phone-props';

/** A leg's fixes are generated in advance. */
const MAX_LEG_DAYS = 7;

const RATE_OPTIONS = PLAYBACK_RATES.map((value) => ({
  value,
  label: value === 1 ? 'Real time' : `${value}×`,
}));

export function SailSection({ simulator, phone: { boat } }: PhoneProps) {
  const playbackRate = useStore(simulator.store, (state) => state.playbackRate);
  const [error, setError] = useState<string | null>(null);

  function handleSubmit(event: SubmitEvent<HTMLFormElement>) {
    event.preventDefault();
    const fields = new FormData(event.currentTarget);
    const amount = Number(fields.get('amount'));
    const speedKn = Number(fields.get('speedKn'));
    const headingDeg = Number(fields.get('headingDeg')) % 360;
    const unit = fields.get('unit') as 'nm' | 'min';
    const leg =
      unit === 'nm'
        ? createDistanceLeg(amount, speedKn, headingDeg)
        : createStraightLeg(Math.round(amount * MINUTE_MS), speedKn, headingDeg);

    if (unit === 'nm' && speedKn === 0) {
      setError('At 0 kn the boat covers no distance. Set Unit to min.');
    } else if (leg.durationMs > MAX_LEG_DAYS * DAY_MS) {
      setError(`That would take over ${MAX_LEG_DAYS} days. Sail a shorter leg.`);
    } else {
      setError(null);
      const label = `${amount} ${unit} at ${speedKn} kn, heading ${formatBearing(headingDeg)}`;
      boat.startPlayback(createLegPlayback(label, boat.store.getState().position, [leg]));
    }
  }

  return (
    <Section title="Sail">
      <form className="row" onSubmit={handleSubmit}>
        <NumberField label="Sail for" name="amount" defaultValue={2} min={0.01} />
        <Field label="Unit">
          <select name="unit">
            <option>nm</option>
            <option>min</option>
          </select>
        </Field>
        <NumberField label="Knots" name="speedKn" defaultValue={6} min={0} max={200} />
        <NumberField
          label="Heading"
          name="headingDeg"
          defaultValue={DEFAULT_HEADING_DEG}
          min={0}
          max={360}
        />
        <Button type="submit" icon="sail-boat" isPrimary>
          Sail
        </Button>
      </form>
      <ErrorMessage message={error} />
      <RadioGroup
        label="Clock speed while sailing"
        options={RATE_OPTIONS}
        value={playbackRate}
        onChange={(value) => simulator.store.setState({ playbackRate: value })}
      />
    </Section>
  );
}
