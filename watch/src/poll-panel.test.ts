import { HOUR_MS } from '@boat-logging/core/time/durations';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { POLL_INTERVAL_MS, reloadWhenReachable, startPolling } from './poll-panel';

beforeEach(() => {
  vi.useFakeTimers();
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

function startPoller(respond) {
  const fetchMock = vi.fn(respond);
  vi.stubGlobal('fetch', fetchMock);
  const events = [];
  const { refreshPanel } = startPolling('/panel', {
    onPanel: (panelHtml) => events.push(panelHtml),
    onOutdated: () => events.push('outdated'),
    onEnded: () => events.push('ended'),
  });
  return { events, fetchMock, refreshPanel };
}

const respondWith = (status) => async () => new Response('panel', { status });
const neverRespond = () => new Promise(() => {});

test('a failed request marks the page as outdated until the next one succeeds', async () => {
  const { events, fetchMock } = startPoller(respondWith(200));
  fetchMock.mockRejectedValueOnce(new TypeError('Failed to fetch'));
  await vi.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS);
  expect(events).toEqual(['outdated', 'panel']);
});

test('a server error is neither displayed nor taken for the end of the share', async () => {
  const { events } = startPoller(respondWith(502));
  await vi.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
  expect(events).toEqual(['outdated']);
});

test('polling stops when the share ends', async () => {
  const { events, refreshPanel } = startPoller(respondWith(410));
  await vi.advanceTimersByTimeAsync(HOUR_MS);
  refreshPanel();
  await vi.advanceTimersByTimeAsync(0);
  expect(events).toEqual(['panel', 'ended']);
});

test('a page that was suspended is outdated before any response arrives', () => {
  const { events, refreshPanel } = startPoller(neverRespond);
  vi.setSystemTime(Date.now() + HOUR_MS);
  refreshPanel();
  expect(events).toEqual(['outdated']);
});

test('a slow connection gets one request at a time', async () => {
  const { fetchMock } = startPoller(neverRespond);
  await vi.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS);
  expect(fetchMock).toHaveBeenCalledOnce();
});

test('a reload waits until the server responds', async () => {
  const reload = vi.fn();
  vi.stubGlobal('location', { pathname: '/w/token', reload });
  vi.stubGlobal('fetch', vi.fn(respondWith(200)).mockRejectedValueOnce(new TypeError()));
  reloadWhenReachable();
  await vi.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
  expect(reload).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
  expect(reload).toHaveBeenCalledOnce();
});
