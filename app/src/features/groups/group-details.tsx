import type { Group } from '@boat-logging/core/groups/group';
import { Column } from '../../ui/layout';
import { ScreenScrollView } from '../../ui/screen';
import { Section, SectionBody } from '../../ui/section';
import { Text } from '../../ui/text';
import { InviteSection } from './invite-section';
import { LeaveGroupButton } from './leave-group-button';
import { MembershipSection } from './membership-section';

export function GroupDetails({ group }: { group: Group }) {
  return (
    <ScreenScrollView>
      {group.description !== '' && (
        <Section title="About">
          <SectionBody>
            <Text selectable>{group.description}</Text>
          </SectionBody>
        </Section>
      )}
      <MembershipSection group={group} />
      <InviteSection group={group} />
      <Column padding="lg">
        <LeaveGroupButton group={group} />
      </Column>
    </ScreenScrollView>
  );
}
