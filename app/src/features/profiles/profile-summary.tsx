import { getProfileName } from '@boat-logging/core/profiles/profile';
import type { ProfileDetail } from '@boat-logging/core/profiles/routes';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../hooks/use-account';
import { useDisclosure } from '../../hooks/use-disclosure';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { Readout, ReadoutRow } from '../../ui/readout';
import { SectionBody } from '../../ui/section';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { BlockButton } from '../blocks/block-button';
import { BoatProfile } from '../boats/boat-profile';
import { useFlags } from '../flags/use-flags';
import { ReportButton } from '../moderation/report-button';
import { FollowButton } from './follow-button';
import { MessageButton } from './message-button';

function ProfileActions({ profile, canFollow, isFollowed, isBlocked }: ProfileDetail) {
  const { feedEnabled } = useFlags();
  const safetyActions = useDisclosure();
  return (
    <SectionBody>
      {!isBlocked && (
        <Row gap="sm">
          {feedEnabled && canFollow && (
            <FollowButton
              userId={profile.id}
              isFollowed={isFollowed}
              variant={isFollowed ? 'secondary' : 'primary'}
              style={styles.button}
            />
          )}
          <MessageButton userId={profile.id} style={styles.button} />
          <IconButton
            label="Report or block"
            icon={safetyActions.isOpen ? 'chevron-up' : 'dots-horizontal'}
            color="accent"
            onPress={safetyActions.isOpen ? safetyActions.close : safetyActions.open}
          />
        </Row>
      )}
      {(isBlocked || safetyActions.isOpen) && (
        <Row gap="sm">
          <Column isFlexible>
            <ReportButton target={{ kind: 'user', id: profile.id }} />
          </Column>
          <Column isFlexible>
            <BlockButton profile={profile} isBlocked={isBlocked} />
          </Column>
        </Row>
      )}
    </SectionBody>
  );
}

export function ProfileSummary({ detail }: { detail: ProfileDetail }) {
  const colors = useColors();
  const { userId } = useAccount();
  const { feedEnabled } = useFlags();
  const { profile, followerCount, followingCount } = detail;
  return (
    <Column>
      <Row gap="lg" padding="lg" style={{ backgroundColor: colors.panel }}>
        <Column isFlexible>
          <Text role="heading" variant="title" color="onPanel">
            {getProfileName(profile)}
          </Text>
          {profile.boat && profile.displayName !== '' && (
            <Text color="onPanelMuted">{profile.boat.name}</Text>
          )}
        </Column>
        {profile.boat && <BoatProfile type={profile.boat.type} width={96} isOnPanel />}
      </Row>
      {feedEnabled && (
        <ReadoutRow>
          <Readout label="Followers" value={String(followerCount)} />
          <Readout label="Following" value={String(followingCount)} />
        </ReadoutRow>
      )}
      {profile.id !== userId && <ProfileActions {...detail} />}
    </Column>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
