import { chatRoutes } from '@boat-logging/core/chat/routes';
import { useServerQuery } from '../../hooks/use-server-query';
import { Column } from '../../ui/layout';
import { BlockButton } from '../blocks/block-button';
import { ReportButton } from '../moderation/report-button';

/** Report and Block for a closed direct chat, whose other user's profile is not available. */
export function SenderActions({ threadId }: { threadId: string }) {
  const query = useServerQuery(chatRoutes.getThreadSender, { params: { id: threadId } });
  const id = query.data?.senderId;
  if (!id) return null;
  return (
    <Column gap="sm" padding="lg">
      <ReportButton target={{ kind: 'user', id }} />
      <BlockButton profile={{ id, displayName: 'this person', boat: null }} isBlocked={false} />
    </Column>
  );
}
