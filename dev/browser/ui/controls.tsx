import './controls.css';
import { Icon, type IconName } from '@boat-logging/app/src/ui/icon';
import { useId, type ComponentProps, type ReactNode } from 'react';

export function Section({
  title,
  children,
  ...props
}: ComponentProps<'section'> & { title: string }) {
  return (
    <section className="section" aria-label={title} {...props}>
      <h2 className="heading">{title}</h2>
      {children}
    </section>
  );
}

interface ButtonProps extends ComponentProps<'button'> {
  icon?: IconName;
  isPrimary?: boolean;
}

export function Button({ icon, isPrimary, children, ...props }: ButtonProps) {
  return (
    <button type="button" className={isPrimary ? 'button is-primary' : 'button'} {...props}>
      {icon && <Icon name={icon} size={18} color={isPrimary ? 'onAccent' : 'accent'} />}
      {children}
    </button>
  );
}

interface ListSectionProps {
  title: string;
  id?: string;
  emptyText: string;
  children: ReactNode[];
}

export function ListSection({ emptyText, children, ...props }: ListSectionProps) {
  return (
    <Section {...props}>
      {children.length === 0 ? (
        <p className="hint">{emptyText}</p>
      ) : (
        <div className="list">{children}</div>
      )}
    </Section>
  );
}

export interface RowContentProps {
  icon: IconName;
  title: string;
  detail: string;
}

export function RowContent({ icon, title, detail }: RowContentProps) {
  return (
    <>
      <Icon name={icon} color="accent" />
      <span>
        <strong>{title}</strong>
        <span className="hint">{detail}</span>
      </span>
    </>
  );
}

export function ListButton({ onClick, ...content }: RowContentProps & { onClick: () => void }) {
  return (
    <button type="button" className="list-button" onClick={onClick}>
      <RowContent {...content} />
    </button>
  );
}

export function Field({ label, children }: { label: string; children: ReactNode }) {
  return (
    <label className="field">
      <span className="label">{label}</span>
      {children}
    </label>
  );
}

export function NumberField({ label, ...props }: ComponentProps<'input'> & { label: string }) {
  return (
    <Field label={label}>
      <input type="number" step="any" required {...props} />
    </Field>
  );
}

export function ErrorMessage({ message }: { message: string | null }) {
  return message === null ? null : (
    <p className="error" role="alert">
      {message}
    </p>
  );
}

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({ label, isOn, onChange }: SwitchProps) {
  return (
    <label className="switch">
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={(event) => onChange(event.target.checked)}
      />
      {label}
    </label>
  );
}

interface RadioGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function RadioGroup<Value>({ label, options, value, onChange }: RadioGroupProps<Value>) {
  const groupName = useId();
  return (
    <div className="field" role="radiogroup" aria-label={label}>
      <span className="label">{label}</span>
      <div className="segments">
        {options.map((option) => (
          <label key={option.label} className="has-covering-input">
            <input
              type="radio"
              name={groupName}
              checked={option.value === value}
              onChange={() => onChange(option.value)}
            />
            {option.label}
          </label>
        ))}
      </div>
    </div>
  );
}
