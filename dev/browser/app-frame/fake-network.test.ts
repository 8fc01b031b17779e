import { BehaviorSubject } from 'rxjs';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createFakeNetwork } from './fake-network';

class StubWebSocket extends EventTarget {
  close = vi.fn();
}

test('airplane mode closes an open socket', () => {
  vi.stubGlobal('WebSocket', StubWebSocket);
  onTestFinished(() => vi.unstubAllGlobals());
  const isOnline$ = new BehaviorSubject(true);
  const socket = createFakeNetwork('http://127.0.0.1', isOnline$).createSocket('ws://127.0.0.1');
  expect(socket.close).not.toHaveBeenCalled();

  isOnline$.next(false);

  expect(socket.close).toHaveBeenCalledOnce();
});
