import { memberRoutes, type ReceivedInvitation } from '@boat-logging/core/members/routes';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount, useUser } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { useDisclosure } from '../../hooks/use-disclosure';
import { useServerQuery } from '../../hooks/use-server-query';
import { Button } from '../../ui/button';
import { ConfirmActionButton } from '../../ui/confirm-action-button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { BoatProfile } from '../boats/boat-profile';
import { acceptInvitation, deleteInvitation } from './actions';
import { InvitationCodeSheet } from './invitation-code-sheet';

interface InvitationBannerProps {
  invitation: ReceivedInvitation;
  onJoin?: () => void;
}

function InvitationBanner({ invitation, onJoin }: InvitationBannerProps) {
  const { id, boatName, boatType, inviterName } = invitation;
  const account = useAccount();
  const { isEmailConfirmed } = useUser();
  const colors = useColors();
  const codeSheet = useDisclosure();

  async function joinBoat(code?: string) {
    await acceptInvitation(account, id, code);
    codeSheet.close();
    account.services.showToast({ kind: 'success', message: 'Welcome aboard' });
    onJoin?.();
  }
  const [joinWithoutCode, isJoining] = useAction(() => joinBoat());

  return (
    <Column
      gap="md"
      padding="lg"
      style={[styles.banner, { backgroundColor: colors.accentSurface, borderColor: colors.border }]}
    >
      <Row gap="md">
        <BoatProfile type={boatType} width={64} />
        <Column isFlexible>
          <Text role="heading" variant="heading">{`Join ${boatName}?`}</Text>
          <Text variant="caption">{`${inviterName || 'Its owner'} invites you to share its logbook and costs as a co-owner.`}</Text>
        </Column>
      </Row>
      <Row gap="md" isWrapping>
        <ConfirmActionButton
          label="Decline"
          variant="secondary"
          style={styles.button}
          confirmation={{
            title: 'Decline the invitation?',
            message: `To join ${boatName} later you would need a new one.`,
            confirmLabel: 'Decline invitation',
          }}
          runAction={() => deleteInvitation(account, id)}
          successMessage="Invitation declined"
        />
        <Button
          label="Accept"
          style={styles.button}
          isBusy={isJoining}
          onPress={isEmailConfirmed ? joinWithoutCode : codeSheet.open}
        />
      </Row>
      {codeSheet.isOpen && (
        <InvitationCodeSheet boatName={boatName} submitCode={joinBoat} onClose={codeSheet.close} />
      )}
    </Column>
  );
}

interface ReceivedInvitationsProps extends Pick<InvitationBannerProps, 'onJoin'> {
  footer?: ReactNode;
}

/** Renders nothing until the server has reported an invitation. */
export function ReceivedInvitations({ onJoin, footer }: ReceivedInvitationsProps) {
  const { data } = useServerQuery(memberRoutes.getReceivedInvitations, {});
  if (!data?.invitations.length) return null;
  return (
    <>
      {data.invitations.map((invitation) => (
        <InvitationBanner key={invitation.id} invitation={invitation} onJoin={onJoin} />
      ))}
      {footer}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { borderBottomWidth: 1 },
  button: { flexGrow: 1, minWidth: '40%' },
});
