import type { Group } from '@boat-logging/core/groups/group';
import { formatInviteCode } from '@boat-logging/core/groups/invite-code';
import { useAccount } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { Button } from '../../ui/button';
import { ConfirmActionButton } from '../../ui/confirm-action-button';
import { Row } from '../../ui/layout';
import { Section, SectionBody } from '../../ui/section';
import { Text } from '../../ui/text';
import { renewInviteCode, shareInviteCode } from './actions';

export function InviteSection({ group }: { group: Group }) {
  const account = useAccount();
  const [shareCode] = useAction(() => shareInviteCode(account, group));
  return (
    <Section title="Invite code">
      <SectionBody>
        <Row isWrapping gap="md" style={{ justifyContent: 'space-between' }}>
          <Text variant="figure" selectable style={{ letterSpacing: 1.5 }}>
            {formatInviteCode(group.inviteCode)}
          </Text>
          <Button label="Share" icon="share-variant" onPress={shareCode} />
        </Row>
        <Row isWrapping gap="sm">
          <Text variant="caption" color="textMuted" style={{ flexGrow: 1, flexBasis: 180 }}>
            Anyone with this code can join and see the map.
          </Text>
          {group.ownerId === account.userId && (
            <ConfirmActionButton
              label="Renew code"
              variant="plain"
              confirmation={{
                title: 'Renew the invite code?',
                message: 'The old code stops working. Everyone who has joined stays in the group.',
                confirmLabel: 'Renew',
              }}
              runAction={() => renewInviteCode(account, group.id)}
              successMessage="Code renewed"
            />
          )}
        </Row>
      </SectionBody>
    </Section>
  );
}
