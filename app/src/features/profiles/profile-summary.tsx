import { getProfileName } from '@boat-logging/core/profiles/profile';
import type { ProfileDetail } from '@boat-logging/core/profiles/routes';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../hooks/use-account';
import { useDisclosure } from '../../hooks/use-disclosure';
import { Column, Row } from '../../ui/layout';
import { Readout, ReadoutRow } from '../../ui/readout';
import { SectionBody } from '../../ui/section';
import { TitlePanel } from '../../ui/title-panel';
import { BoatProfile } from '../boats/boat-profile';
import { MoreButton } from '../community/more-button';
import { useFlags } from '../flags/use-flags';
import { SafetyActions } from '../moderation/safety-actions';
import { FollowButton } from './follow-button';
import { MessageButton } from './message-button';

function ProfileActions({ profile, canFollow, isFollowed, isBlocked }: ProfileDetail) {
  const { feedEnabled } = useFlags();
  const safetyActions = useDisclosure();
  return (
    <SectionBody>
      {!isBlocked && (
        <Row isWrapping gap="sm">
          {feedEnabled && canFollow && (
            <FollowButton
              userId={profile.id}
              isFollowed={isFollowed}
              variant={isFollowed ? 'secondary' : 'primary'}
              style={styles.button}
            />
          )}
          <MessageButton peer={profile} style={styles.button} />
          <MoreButton label="Report or block" disclosure={safetyActions} />
        </Row>
      )}
      {(isBlocked || safetyActions.isOpen) && (
        <SafetyActions profile={profile} isBlocked={isBlocked} />
      )}
    </SectionBody>
  );
}

export function ProfileSummary({ detail }: { detail: ProfileDetail }) {
  const { userId } = useAccount();
  const { feedEnabled } = useFlags();
  const { profile, followerCount, followingCount } = detail;
  return (
    <Column>
      <TitlePanel
        title={getProfileName(profile)}
        subtitle={profile.displayName === '' ? undefined : profile.boat?.name}
        illustration={profile.boat && <BoatProfile type={profile.boat.type} width={96} isOnPanel />}
      />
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

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
