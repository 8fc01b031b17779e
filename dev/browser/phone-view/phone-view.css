.phone {
  display: flex;
  flex: none;
  flex-direction: column;
  /* A display 375 points wide, inside its border. */
  width: min(387px, 100%);
  height: min(824px, 100%);
  overflow: hidden;
  border: 6px solid #000;
  border-radius: 28px;
  background: var(--color-panel);
  outline: 1px solid var(--color-panel-border);
  scroll-margin: 16px;
}

.phone[aria-current='true']:not(:only-child) {
  outline: 3px solid var(--color-signal);
}

.status-bar {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  padding: 4px 20px;
  color: var(--color-on-panel);
  font-size: 13px;
}

.status-icons {
  display: flex;
  justify-content: end;
  gap: 4px;
}

.phone-display {
  position: relative;
  flex: 1;
}

.phone-display > :is(iframe, .home-screen, .settings-screen, .photo-screen, .prompt-backdrop) {
  position: absolute;
  width: 100%;
  height: 100%;
  border: 0;
}

.home-screen {
  display: grid;
  place-content: center;
  gap: 16px;
  background: linear-gradient(var(--color-panel), var(--color-panel-border));
  color: var(--color-on-panel-muted);
}

.home-screen button {
  display: grid;
  justify-items: center;
  gap: 8px;
  border: 0;
  background: none;
  color: var(--color-on-panel);
  font:
    17px var(--font-bold),
    sans-serif;
  cursor: pointer;
}

.app-icon {
  display: grid;
  place-items: center;
  width: 72px;
  height: 72px;
  border-radius: var(--radius-sheet);
  background: var(--color-signal);
}

.settings-screen,
.photo-screen {
  overflow-y: auto;
  background: var(--color-surface);
}

:is(.settings-screen, .photo-screen) .section {
  gap: 16px;
  border: 0;
}

.photo-screen img {
  aspect-ratio: 4 / 3;
  display: block;
  width: 100%;
  border-radius: var(--radius-control);
}

.photo-grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

.photo-grid button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

.prompt-backdrop {
  display: grid;
  place-items: center;
  padding: 40px;
  background: var(--color-backdrop);
}

.prompt {
  display: grid;
  gap: 8px;
  padding: 20px;
  border-radius: var(--radius-sheet);
  background: var(--color-surface);
  text-align: center;
}

.prompt .heading {
  margin-bottom: 8px;
}

.notification-banner {
  position: absolute;
  inset: 4px 8px auto;
  overflow: hidden;
  border: 1px solid var(--color-control-border);
  border-radius: var(--radius-sheet);
  background: var(--color-surface);
}

.notification-banner .list-button {
  padding-block: 10px;
}
