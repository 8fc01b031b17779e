/* The app frames load the simulator's style sheets too, so every rule starts with a class. */

.page {
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr) 440px;
  min-width: 0;
  background: var(--color-water);
  color: var(--color-text);
  color-scheme: light dark;
  font:
    15px/20px var(--font-regular),
    sans-serif;
}

:where(.page) * {
  box-sizing: border-box;
}

:where(.page) :where(h1, h2, p, dl, dd) {
  margin: 0;
  font: inherit;
}

.page strong {
  font-family: var(--font-bold), sans-serif;
  font-weight: normal;
}

.page :focus-visible {
  outline: 2px solid var(--color-signal);
  outline-offset: 1px;
}

.page-message {
  grid-column: 1 / -1;
  place-self: center;
  padding: 32px;
  font-size: 18px;
}

.phones {
  display: flex;
  align-items: center;
  justify-content: safe center;
  gap: 16px;
  padding: 12px 16px;
  overflow-x: auto;
}

@media (max-width: 860px) {
  .page {
    /* The top of the control panel stays in view, so that it is found. */
    grid-template: calc(100dvh - 56px) max-content / minmax(0, 1fr);
    overflow-y: auto;
  }

  .phones {
    padding: 8px;
  }
}
