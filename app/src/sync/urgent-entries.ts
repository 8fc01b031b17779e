import { mutations } from '@boat-logging/core/sync/mutations';
import { Q } from '@nozbe/watermelondb';
import { sortBy, uniqBy } from 'es-toolkit/array';
import type { OutboxRow } from '../store/schema';
import type { Store } from '../store/store';
import { findBlockingEntry, getDependencyIds } from './dependencies';

const MAX_URGENT_ENTRY_COUNT = 20;

const URGENT_NAMES = Object.entries(mutations)
  .filter(([, definition]) => 'isUrgent' in definition)
  .map(([name]) => name);

/** The queued urgent entries and the queued entries that they depend on, in outbox order. */
export async function getUrgentEntries(store: Store): Promise<OutboxRow[]> {
  const urgentEntries = await store.getRows(
    'outbox',
    Q.where('status', 'queued'),
    Q.where('name', Q.oneOf(URGENT_NAMES)),
    Q.sortBy('sequence'),
  );
  let entries: OutboxRow[] = [];
  for (const entry of urgentEntries) {
    const group = await addDependencies(store, [entry]);
    // A link to an unsent trip or edit waits for its turn, or a track would delay a check-in.
    if (group.some(({ name }) => mutations[name].entity === 'trip')) continue;
    entries = uniqBy([...entries, ...group], ({ id }) => id);
    if (entries.length >= MAX_URGENT_ENTRY_COUNT) break;
  }
  return sortBy(entries, ['sequence']);
}

/** Returns `entries` with every queued entry that must precede them, directly or not. */
async function addDependencies(store: Store, entries: OutboxRow[]): Promise<OutboxRow[]> {
  const candidates = await store.getRows(
    'outbox',
    Q.where('entity_id', Q.oneOf(entries.flatMap(getDependencyIds))),
    Q.where('id', Q.notIn(entries.map(({ id }) => id))),
    Q.where('status', 'queued'),
  );
  const dependencies = candidates.filter((candidate) =>
    entries.some((entry) => findBlockingEntry(entry, [candidate])),
  );
  if (dependencies.length === 0) return entries;
  return addDependencies(store, [...entries, ...dependencies]);
}
