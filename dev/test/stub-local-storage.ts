import { vi } from 'vitest';

/** Gives the simulator's persisted stores an empty `window.localStorage` under Node. */
export function stubLocalStorage(): void {
  const items = new Map<string, string>();
  vi.stubGlobal('window', {
    localStorage: {
      getItem: (key: string) => items.get(key) ?? null,
      setItem: (key: string, value: string) => items.set(key, value),
    },
  });
}
