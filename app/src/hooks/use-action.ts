import { useState } from 'react';
import { describeError } from './error-message';
import { useServices } from './use-runtime';

/** Wraps an async action as an event handler that shows a failure as a toast. */
export function useAction<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>) {
  const { showToast } = useServices();
  const [isRunning, setIsRunning] = useState(false);

  function runAction(...args: Args) {
    setIsRunning(true);
    action(...args)
      .catch((error: unknown) => showToast({ kind: 'error', message: describeError(error) }))
      .finally(() => setIsRunning(false));
  }

  return [runAction, isRunning] as const;
}
