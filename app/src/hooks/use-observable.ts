import { useLayoutEffect, useMemo, useState } from 'react';
import type { Observable } from 'rxjs';
import type { Account } from '../runtime/account';
import { useAccount } from './use-account';

type Emission<Value> = { source$: Observable<Value> } & ({ value: Value } | { error: unknown });

/** The latest value, or undefined until `source$` emits. An error goes to the error boundary. */
export function useObservable<Value>(source$: Observable<Value>): Value | undefined {
  const [emission, setEmission] = useState<Emission<Value>>();

  // A layout effect renders a synchronous first value before the frame is painted.
  useLayoutEffect(() => {
    const subscription = source$.subscribe({
      next: (value) => setEmission({ source$, value }),
      error: (error: unknown) => setEmission({ source$, error }),
    });
    return () => subscription.unsubscribe();
  }, [source$]);

  if (emission?.source$ !== source$) return undefined;
  if ('error' in emission) throw emission.error;
  return emission.value;
}

/** Subscribes to a query of the signed-in account. `argument` is compared by identity. */
export function useQuery<Value>(
  observe: (account: Account) => Observable<Value>,
): Value | undefined;
export function useQuery<Value, Argument>(
  observe: (account: Account, argument: Argument) => Observable<Value>,
  argument: Argument,
): Value | undefined;
export function useQuery<Value>(
  observe: (account: Account, argument: unknown) => Observable<Value>,
  argument?: unknown,
): Value | undefined {
  const account = useAccount();
  return useObservable(useMemo(() => observe(account, argument), [observe, account, argument]));
}
