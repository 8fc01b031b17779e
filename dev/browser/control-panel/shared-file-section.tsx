import { Icon } from '@boat-logging/app/src/ui/icon';
import { useStore } from 'zustand';
import { Section } from '../ui/controls';
import type { PhoneProps } from '../ui/phone-props';
import { revealRow } from './reveal-row';

export function SharedFileSection({ phone }: PhoneProps) {
  const sharedFiles = useStore(phone.store, (state) => state.sharedFiles);
  return (
    <Section title="Shared files">
      {sharedFiles.length === 0 ? (
        <p className="hint">Files that {phone.name} shares arrive here.</p>
      ) : (
        <div className="list">
          {sharedFiles.map(({ name, mimeType, url }) => (
            <a key={url} ref={revealRow} className="list-button" href={url} download={name}>
              <Icon name="download-outline" color="accent" />
              <span>
                <strong>{name}</strong>
                <span className="hint">{mimeType}</span>
              </span>
            </a>
          ))}
        </div>
      )}
    </Section>
  );
}
