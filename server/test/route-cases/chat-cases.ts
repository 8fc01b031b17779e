import { buildMessage, MARKERS } from '../access-fixture';
import { getRefusalStatuses, SIGNED_IN } from './statuses';

export function getChatCases({ owner, publicUser, group, directMessage, sendGroupMessage }) {
  const directThread = {
    statuses: getRefusalStatuses(403),
    params: { id: directMessage.threadId },
  };
  const groupThread = {
    statuses: getRefusalStatuses(403, ['blockedUser', 'coowner']),
    params: { id: group.id },
  };
  const getThreadCases = (fields = {}) => [
    { ...directThread, ...fields, variant: 'direct' },
    { ...groupThread, ...fields, variant: 'group' },
  ];
  const messageCase = {
    statuses: getRefusalStatuses(403),
    prepare: async () => ({ params: { id: (await sendGroupMessage()).id } }),
  };

  return {
    'GET /inbox': { statuses: SIGNED_IN, rightfulReply: MARKERS.directMessage },
    'GET /inbox/unread-count': { statuses: SIGNED_IN },
    'PUT /users/:id/thread': {
      statuses: getRefusalStatuses(403, ['coowner']),
      params: { id: owner.userId },
      rightfulUser: publicUser,
    },
    'GET /threads/:id/sender': {
      ...directThread,
      statuses: SIGNED_IN,
      rightfulUser: publicUser,
      rightfulReply: owner.userId,
    },
    'GET /threads/:id': getThreadCases(),
    'GET /threads/:id/messages': getThreadCases({ rightfulReply: MARKERS.displayName }),
    'POST /threads/:id/messages': getThreadCases({
      prepare: () => ({ body: buildMessage('Ahoy') }),
    }),
    'PUT /threads/:id/read': { ...directThread, statuses: SIGNED_IN, body: { sequence: 1 } },
    'PATCH /messages/:id': { ...messageCase, body: { body: 'Edited' } },
    'DELETE /messages/:id': messageCase,
  };
}
