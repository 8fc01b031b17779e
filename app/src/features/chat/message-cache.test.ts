import { QueryClient } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { cacheMessage, getMessagesKey } from './message-cache';

function buildMessage(sequence, version = sequence) {
  return { id: `message-${sequence}`, threadId: 'thread', sequence, version };
}

/** Starts from the pages [9] and [6], with messages up to 3 not loaded. */
function getVersionsAfter(...messages) {
  const queryClient = new QueryClient();
  const queryKey = getMessagesKey('thread');
  const pages = [
    { items: [buildMessage(9)], nextCursor: 6 },
    { items: [buildMessage(6)], nextCursor: 3 },
  ];
  queryClient.setQueryData(queryKey, { pages });
  for (const message of messages) cacheMessage(queryClient, message);
  return queryClient
    .getQueryData(queryKey)
    .pages.map(({ items }) => items.map(({ version }) => version));
}

test('messages that arrive twice or out of order are listed once, newest first', () => {
  expect(getVersionsAfter(buildMessage(11), buildMessage(10), buildMessage(11))).toEqual([
    [11, 10, 9],
    [6],
  ]);
});

test('an edit replaces the message in its own page', () => {
  expect(getVersionsAfter(buildMessage(6, 12))).toEqual([[9], [12]]);
});

test('a late copy does not undo an edit', () => {
  expect(getVersionsAfter(buildMessage(9, 12), buildMessage(9))).toEqual([[12], [6]]);
});

test('an edit of a message that is not loaded is ignored', () => {
  expect(getVersionsAfter(buildMessage(3, 12))).toEqual([[9], [6]]);
});
