.label {
  color: var(--color-text-muted);
  font:
    12px/16px var(--font-bold),
    sans-serif;
  letter-spacing: 0.9px;
  text-transform: uppercase;
}

.heading {
  font:
    19px/24px var(--font-display),
    sans-serif;
}

.hint {
  color: var(--color-text-muted);
  font-size: 14px;
}

.error {
  color: var(--color-alert);
  overflow-wrap: anywhere;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 8px;
}

.section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
  padding: 12px 16px 16px;
  border-bottom: 1px solid var(--color-border);
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 36px;
  padding: 0 12px;
  border: 0;
  border-radius: var(--radius-control);
  background: var(--color-accent-surface);
  color: var(--color-accent);
  font:
    15px var(--font-bold),
    sans-serif;
  white-space: nowrap;
  cursor: pointer;
}

.button.is-primary {
  background: var(--color-accent);
  color: var(--color-on-accent);
}

.button:active,
.list-button:active {
  opacity: 0.6;
}

.field {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr);
  gap: 4px;
  min-width: 68px;
  white-space: nowrap;
}

.field > :is(input, select) {
  height: 36px;
  padding: 0 8px;
  border: 1px solid var(--color-control-border);
  border-radius: var(--radius-control);
  background: var(--color-surface);
  color: inherit;
  font: inherit;
}

/* The native input stays operable, but is drawn by its label. */
.has-covering-input {
  position: relative;
}

.has-covering-input input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}

.has-covering-input:has(:focus-visible) {
  outline: 2px solid var(--color-signal);
  outline-offset: -2px;
}

.segments {
  display: flex;
  flex-wrap: wrap;
  overflow: hidden;
  border: 1px solid var(--color-control-border);
  border-radius: var(--radius-control);
}

.segments label {
  flex: auto;
  padding: 7px 8px;
  font-family: var(--font-medium), sans-serif;
  text-align: center;
}

.segments label:has(:checked) {
  background: var(--color-accent);
  color: var(--color-on-accent);
}

.switch {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 8px;
  min-height: 32px;
  white-space: nowrap;
  cursor: pointer;
}

.switch input {
  width: 40px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  background: radial-gradient(circle, var(--color-surface) 8.5px, transparent 9.5px) left / 24px
    no-repeat var(--color-control-border);
  appearance: none;
  cursor: inherit;
  transition: background 0.15s;
}

.switch input:checked {
  background-color: var(--color-accent);
  background-position: right;
}

.list {
  margin: -4px -16px;
}

.list-button {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  padding: 5px 16px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: left;
  overflow-wrap: anywhere;
  cursor: pointer;
}

.list-button:hover {
  background: var(--color-accent-surface);
}

.list-button > span {
  display: grid;
}

a.list-button {
  color: inherit;
  text-decoration: none;
}
