import { useState, type ChangeEvent } from 'react';
import { FixLogError, parseFixLog } from '../../simulation/fix-log';
import { createLegPlayback, createLogPlayback } from '../simulator/playback';
import { SAMPLE_VOYAGES } from '../simulator/sample-voyages';
import { ErrorMessage, ListButton, RowContent, Section } from '../ui/controls';
import type { PhoneProps } from '../ui/phone-props';

const MAX_LOG_SIZE_MB = 20;

export function VoyageSection({ phone }: PhoneProps) {
  const [error, setError] = useState<string | null>(null);

  async function loadFixLog(file: File) {
    try {
      if (file.size > MAX_LOG_SIZE_MB * 1e6)
        throw new FixLogError(`The file is over ${MAX_LOG_SIZE_MB} MB`);
      phone.loadPlayback(createLogPlayback(file.name, parseFixLog(await file.text())));
      setError(null);
    } catch (cause) {
      if (!(cause instanceof FixLogError)) throw cause;
      setError(`${file.name}: ${cause.message}`);
    }
  }

  function handleFileChange({ target }: ChangeEvent<HTMLInputElement>) {
    const file = target.files?.[0];
    if (file) void loadFixLog(file);
    // Otherwise choosing the same file again fires no change event.
    target.value = '';
  }

  return (
    <Section title="Voyages">
      <div className="list">
        {SAMPLE_VOYAGES.map(({ name, description, origin, legs }) => (
          <ListButton
            key={name}
            icon="play-circle-outline"
            title={name}
            detail={description}
            onClick={() => phone.loadPlayback(createLegPlayback(name, origin, legs))}
          />
        ))}
        <label className="list-button has-covering-input">
          <input type="file" accept=".csv,text/csv" onChange={handleFileChange} />
          <RowContent
            icon="file-upload-outline"
            title="Load a fix log"
            detail="A CSV file of t, lat, lon, sogKn, cogDeg, accuracyM"
          />
        </label>
      </div>
      <ErrorMessage message={error} />
    </Section>
  );
}
