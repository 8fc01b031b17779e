import { SECOND_MS } from '@boat-logging/core/time/durations';

export const POLL_INTERVAL_MS = 20 * SECOND_MS;
const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;
/** Exceeded only if timers were suspended, as they are while a phone is locked. */
const MAX_PANEL_AGE_MS = 90 * SECOND_MS;
const HTTP_GONE = 410;

interface PollHandlers {
  onPanel: (panelHtml: string) => void;
  /** The displayed panel is no longer current, until the next `onPanel`. */
  onOutdated: () => void;
  /** Follows the last `onPanel`. */
  onEnded: () => void;
}

/** Null if the server cannot be reached or fails. */
async function fetchPanel(url: string): Promise<{ html: string; hasEnded: boolean } | null> {
  try {
    const response = await fetch(url, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
    const hasEnded = response.status === HTTP_GONE;
    return response.ok || hasEnded ? { html: await response.text(), hasEnded } : null;
  } catch {
    return null;
  }
}

/** Polls until the share ends. `refreshPanel` polls at once, unless a request is in flight. */
export function startPolling(url: string, handlers: PollHandlers) {
  let receivedAt = Date.now();
  let state: 'idle' | 'fetching' | 'ended' = 'idle';

  async function pollPanel(): Promise<void> {
    if (state === 'ended') return;
    if (Date.now() - receivedAt > MAX_PANEL_AGE_MS) handlers.onOutdated();
    if (state === 'fetching') return;

    state = 'fetching';
    const panel = await fetchPanel(url);
    state = panel?.hasEnded ? 'ended' : 'idle';
    if (!panel) {
      handlers.onOutdated();
      return;
    }

    receivedAt = Date.now();
    handlers.onPanel(panel.html);
    if (panel.hasEnded) {
      clearInterval(timer);
      handlers.onEnded();
    }
  }

  const refreshPanel = () => void pollPanel();
  const timer = setInterval(refreshPanel, POLL_INTERVAL_MS);
  return { refreshPanel };
}

/** Waits for the server, because a reload while offline would replace the page with an error. */
export function reloadWhenReachable(): void {
  startPolling(location.pathname, {
    onPanel: () => location.reload(),
    onOutdated: () => undefined,
    onEnded: () => undefined,
  });
}
