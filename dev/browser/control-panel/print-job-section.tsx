import { Icon } from '@boat-logging/app/src/ui/icon';
import { useStore } from 'zustand';
import { Section } from '../ui/controls';
import type { PhoneProps } from '../ui/phone-props';
import { revealRow } from './reveal-row';

export function PrintJobSection({ phone }: PhoneProps) {
  const printJobs = useStore(phone.store, (state) => state.printJobs);
  return (
    <Section title="Printer">
      {printJobs.length === 0 ? (
        <p className="hint">Pages that {phone.name} prints arrive here.</p>
      ) : (
        <div className="list">
          {printJobs.map(({ title, url }) => (
            <a key={url} ref={revealRow} className="list-button" href={url} target="_blank">
              <Icon name="printer-outline" color="accent" />
              <span>
                <strong>{title}</strong>
                <span className="hint">Open, then print from the browser</span>
              </span>
            </a>
          ))}
        </div>
      )}
    </Section>
  );
}
