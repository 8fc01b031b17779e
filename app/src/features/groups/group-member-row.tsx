import type { Coordinates } from '@boat-logging/core/geo/coordinates';
import type { Group } from '@boat-logging/core/groups/group';
import type { Vessel } from '@boat-logging/core/positions/vessel';
import { compact } from 'es-toolkit/array';
import { useAccount } from '../../hooks/use-account';
import { useDisclosure } from '../../hooks/use-disclosure';
import { ConfirmActionButton } from '../../ui/confirm-action-button';
import { ExpandableRow } from '../../ui/expandable-row';
import { Row } from '../../ui/layout';
import { SectionBody } from '../../ui/section';
import { getVesselName } from '../community/vessel-labels';
import { VesselRow } from '../community/vessel-row';
import { MessageButton } from '../profiles/message-button';
import { ViewProfileButton } from '../profiles/view-profile-button';
import { removeGroupMember } from './actions';

interface MemberProps {
  group: Group;
  vessel: Vessel;
}

function RemoveMemberButton({ group, vessel }: MemberProps) {
  const account = useAccount();
  const name = vessel.isAnonymous ? 'this member' : getVesselName(vessel);
  return (
    <ConfirmActionButton
      label="Remove from group"
      variant="destructive"
      confirmation={{
        title: `Remove ${name}?`,
        message:
          "They lose the group's map, chat and posts at once. The invite code changes, so that they cannot join again with the old one.",
        confirmLabel: 'Remove',
      }}
      runAction={() => removeGroupMember(account, group.id, vessel.id)}
      successMessage="Member removed"
    />
  );
}

function MemberActions({ group, vessel }: MemberProps) {
  const account = useAccount();
  return (
    <SectionBody>
      <Row isWrapping gap="md">
        <MessageButton peer={vessel} style={{ flexGrow: 1 }} />
        <ViewProfileButton userId={vessel.id} style={{ flexGrow: 1 }} />
      </Row>
      {group.ownerId === account.userId && <RemoveMemberButton group={group} vessel={vessel} />}
    </SectionBody>
  );
}

interface GroupMemberRowProps extends MemberProps {
  ownPosition: Coordinates | undefined;
  now: number;
}

export function GroupMemberRow({ group, vessel, ownPosition, now }: GroupMemberRowProps) {
  const { isOpen, open, close } = useDisclosure();
  const isSelf = vessel.id === useAccount().userId;
  const tags = compact([isSelf && 'You', vessel.id === group.ownerId && 'Group owner']);
  if (vessel.isAnonymous) {
    return (
      <ExpandableRow
        title="Hidden member"
        actions={<RemoveMemberButton group={group} vessel={vessel} />}
      />
    );
  }
  if (isSelf) return <VesselRow vessel={vessel} tags={tags} now={now} />;
  return (
    <>
      <VesselRow
        vessel={vessel}
        tags={tags}
        origin={ownPosition}
        now={now}
        isExpanded={isOpen}
        onPress={isOpen ? close : open}
      />
      {isOpen && <MemberActions group={group} vessel={vessel} />}
    </>
  );
}
