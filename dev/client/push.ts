import { randomUUID } from 'node:crypto';
import type { Mutation } from '@boat-logging/core/sync/mutations';
import { PUSH_MAX_ENTRIES, syncRoutes, type OutboxEntry } from '@boat-logging/core/sync/routes';
import { chunk } from 'es-toolkit';
import { callRoute, type Caller } from './call-route';

export function createEntry(mutation: Mutation): OutboxEntry {
  return { ...mutation, id: randomUUID(), fields: { ...mutation.fields } };
}

/** Sends one request, and throws unless every entry is applied. */
export async function pushEntries(caller: Caller, entries: OutboxEntry[]): Promise<void> {
  const { outcomes } = await callRoute(caller, syncRoutes.push, { body: { entries } });
  const failure = outcomes.find(({ status }) => status !== 'applied');
  if (failure) throw new Error(`An entry was not applied: ${JSON.stringify(failure)}`);
}

export async function pushMutations(caller: Caller, mutations: Mutation[]): Promise<void> {
  const entries = mutations.map(createEntry);
  for (const batch of chunk(entries, PUSH_MAX_ENTRIES)) await pushEntries(caller, batch);
}
