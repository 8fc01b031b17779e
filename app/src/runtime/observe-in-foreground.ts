import { EMPTY, switchMap, type Observable } from 'rxjs';
import type { Services } from '../services/services';

/** Subscribes to `source$` only in the foreground: iOS keeps a recording app running when locked. */
export function observeInForeground<Value>(
  { isForeground$ }: Pick<Services, 'isForeground$'>,
  source$: Observable<Value>,
): Observable<Value> {
  return isForeground$.pipe(switchMap((isForeground) => (isForeground ? source$ : EMPTY)));
}
