import type { ShareLink } from '@boat-logging/core/sharing/share-link';
import { useAccount } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import type { Synced } from '../../store/records';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { endShareLink } from './actions';
import { sendLink } from './send-link';
import { describeLink, getLinkWarning } from './share-labels';
import { useLocalClock } from './use-local-clock';

function ShareLinkRow({ link }: { link: Synced<ShareLink> }) {
  const account = useAccount();
  const clock = useLocalClock();
  const [handleSend] = useAction(() => sendLink(account.services, link));
  const [handleRevoke] = useAction(() => endShareLink(account, link.id));
  const warning = getLinkWarning(link);
  return (
    <ListRow
      {...describeLink(link, clock)}
      trailing={
        link.endedAt === null && (
          <Row gap="xs">
            {link.syncState !== 'rejected' && (
              <IconButton
                label="Send again"
                icon="share-variant-outline"
                color="accent"
                onPress={handleSend}
              />
            )}
            <Button label="Revoke" variant="destructive" onPress={handleRevoke} />
          </Row>
        )
      }
    >
      {warning !== null && (
        <Text role="alert" variant="caption" color="alert">
          {warning}
        </Text>
      )}
    </ListRow>
  );
}

export function ShareLinkSection({ title, links }: { title: string; links: Synced<ShareLink>[] }) {
  if (links.length === 0) return null;
  return (
    <Section title={title}>
      {links.map((link) => (
        <ShareLinkRow key={link.id} link={link} />
      ))}
    </Section>
  );
}
