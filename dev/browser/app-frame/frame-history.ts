interface HistoryEntry {
  state: unknown;
  url: string;
}

/**
 * Gives this frame a history stack of its own. All frames of a tab share one, so going back on one
 * phone would otherwise undo the latest navigation of another.
 */
export function isolateFrameHistory(): void {
  const entries: HistoryEntry[] = [];
  let currentIndex = 0;

  function saveCurrentEntry(): void {
    entries[currentIndex] = { state: history.state, url: location.href };
  }

  history.pushState = (state: unknown, title, url) => {
    saveCurrentEntry();
    currentIndex += 1;
    entries.splice(currentIndex);
    history.replaceState(state, title, url);
  };

  history.go = (delta = 0) => {
    const entry = entries[currentIndex + delta];
    if (!entry) return;
    saveCurrentEntry();
    currentIndex += delta;
    history.replaceState(entry.state, '', entry.url);
    window.dispatchEvent(new PopStateEvent('popstate', { state: entry.state }));
  };
}
