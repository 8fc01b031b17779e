import { Icon } from '@boat-logging/app/src/ui/icon';
import { useStore } from 'zustand';
import { Section } from '../ui/controls';
import type { PhoneProps } from '../ui/phone-props';
import { revealRow } from './reveal-row';

const URL_PATTERN = /https?:\/\/\S+/;

export function SharedTextSection({ phone }: PhoneProps) {
  const sharedTexts = useStore(phone.store, (state) => state.sharedTexts);
  return (
    <Section title="Shared links">
      {sharedTexts.length === 0 ? (
        <p className="hint">Links that {phone.name} shares arrive here.</p>
      ) : (
        <div className="list">
          {sharedTexts.map(({ id, message }) => (
            <a
              key={id}
              ref={revealRow}
              className="list-button shared-text"
              href={URL_PATTERN.exec(message)?.[0]}
              target="_blank"
              rel="noreferrer"
            >
              <Icon name="open-in-new" color="accent" />
              <span>{message}</span>
            </a>
          ))}
        </div>
      )}
    </Section>
  );
}
