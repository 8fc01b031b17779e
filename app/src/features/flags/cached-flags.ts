import { DEFAULT_FLAGS, overrideFlags, type Flags } from '@boat-logging/core/flags/flags';
import { flagRoutes } from '@boat-logging/core/flags/routes';
import { map, type Observable } from 'rxjs';
import type { AccountContext } from '../../runtime/account-context';
import { defineLocalValue } from '../../store/local-value';

/** Partial, because a version of the app with fewer flags may have written it. */
const cachedFlags = defineLocalValue<Partial<Flags>>('flags', {});

export function observeFlags({ store }: AccountContext): Observable<Flags> {
  return cachedFlags.observeValue(store).pipe(map((flags) => overrideFlags(DEFAULT_FLAGS, flags)));
}

/** Caches the server's flags. One that is missing or invalid in the response keeps its value. */
export async function refreshFlags({ api, store }: AccountContext): Promise<Flags> {
  const response = await api.sendRequest(flagRoutes.getFlags, {});
  const currentFlags = overrideFlags(DEFAULT_FLAGS, await cachedFlags.getValue(store));
  const flags = overrideFlags(currentFlags, response);
  await store.runTransaction((transaction) => cachedFlags.setValue(transaction, flags));
  return flags;
}
