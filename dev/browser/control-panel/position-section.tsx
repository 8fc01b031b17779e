import type { SubmitEvent } from 'react';
import { DEFAULT_POSITION } from '../simulator/sample-voyages';
import { Button, NumberField, Section } from '../ui/controls';
import type { PhoneProps } from '../ui/phone-props';

export function PositionSection({ phone: { boat } }: PhoneProps) {
  function handleSubmit(event: SubmitEvent<HTMLFormElement>) {
    event.preventDefault();
    const fields = new FormData(event.currentTarget);
    boat.cancelPlayback();
    boat.setPosition({ lat: Number(fields.get('lat')), lon: Number(fields.get('lon')) });
  }

  return (
    <Section title="Position">
      <form className="row" onSubmit={handleSubmit}>
        <NumberField
          label="Latitude"
          name="lat"
          defaultValue={DEFAULT_POSITION.lat}
          min={-85}
          max={85}
        />
        <NumberField
          label="Longitude"
          name="lon"
          defaultValue={DEFAULT_POSITION.lon}
          min={-180}
          max={180}
        />
        <Button type="submit">Move the boat</Button>
      </form>
    </Section>
  );
}
