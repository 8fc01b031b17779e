.control-panel {
  display: flex;
  flex-direction: column;
  border-left: 1px solid var(--color-border);
  background: var(--color-surface);
}

.panel-header {
  background: var(--color-panel);
  color: var(--color-on-panel);
}

.panel-title {
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 8px 8px 8px 16px;
}

.panel-title hgroup {
  flex: 1;
}

.panel-title p {
  color: var(--color-on-panel-muted);
  font-size: 14px;
}

.panel-title h1 {
  font:
    24px/26px var(--font-display),
    sans-serif;
}

.panel-title :is(select, button, a) {
  padding: 6px 8px;
  border: 0;
  background: var(--color-panel);
  color: var(--color-on-panel-accent);
  font:
    15px/20px var(--font-bold),
    sans-serif;
  text-decoration: none;
  cursor: pointer;
}

.panel-title select {
  border: 1px solid var(--color-control-border);
  border-radius: var(--radius-control);
  color: inherit;
}

.badge {
  padding: 0 6px;
  border-radius: 10px;
  background: var(--color-on-panel-accent);
  color: var(--color-panel);
}

.panel-readouts {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 4px 16px;
  padding: 6px 16px 8px;
  border-top: 1px solid var(--color-panel-border);
  font:
    17px/22px var(--font-display),
    sans-serif;
  font-variant-numeric: tabular-nums;
}

.panel-readouts .label {
  color: var(--color-on-panel-muted);
}

.demo-offer {
  display: grid;
  gap: 8px;
  padding: 16px;
  text-align: center;
}

/* The only control in the signal colour, until the app's Start takes over. */
.demo-offer .button {
  gap: 10px;
  min-height: 76px;
  background: var(--color-signal);
  color: var(--color-on-signal);
  font-size: 26px;
}

.run-status {
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 8px 16px;
  background: var(--color-accent-surface);
  overflow-wrap: anywhere;
}

.run-status > div {
  flex: 1;
}

.run-progress {
  display: grid;
  grid-template-columns: 1fr 100px;
  align-items: center;
  gap: 8px;
}

.run-progress progress {
  width: 100%;
  accent-color: var(--color-accent);
}

.panel-sections {
  flex: auto;
  overflow-y: auto;
}

.button-grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

.mail-dialog[open] {
  display: flex;
  flex-direction: column;
  width: 640px;
  height: 85dvh;
  padding: 0;
  border: 0;
  border-radius: var(--radius-sheet);
  background: var(--color-surface);
  color: inherit;
}

.mail-dialog::backdrop {
  background: var(--color-backdrop);
}

.mail-dialog header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding: 16px;
  border-bottom: 1px solid var(--color-border);
}

.mail-dialog iframe {
  flex: 1;
  padding: 0 8px;
  border: 0;
  background: #fff;
}

.mail-dialog pre {
  margin: 16px;
  white-space: pre-wrap;
}
