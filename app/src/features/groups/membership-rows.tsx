import type { Membership } from '@boat-logging/core/groups/group';
import { useDisclosure } from '../../hooks/use-disclosure';
import { useQuery } from '../../hooks/use-observable';
import { Icon } from '../../ui/icon';
import { ListRow, SwitchRow } from '../../ui/list-row';
import { BoatRow } from '../boats/boat-row';
import { BoatSheet } from '../boats/boat-sheet';
import { observeBoats } from '../boats/queries';

export interface MembershipRowsProps {
  membership: Membership;
  onChange: (changes: Partial<Membership>) => void;
}

export function MembershipRows({ membership, onChange }: MembershipRowsProps) {
  const sheet = useDisclosure();
  const boats = useQuery(observeBoats);
  if (!boats) return null;

  const boat = boats.find(({ id }) => id === membership.boatId);
  return (
    <>
      {boat ? (
        <>
          <BoatRow boat={boat} trailing={<Icon name="chevron-down" />} onPress={sheet.open} />
          <SwitchRow
            title="Show my position"
            subtitle={
              membership.isPositionShared
                ? `The group sees where ${boat.name} is, even if you are hidden from Nearby`
                : `${boat.name} is listed, but not on the map`
            }
            value={membership.isPositionShared}
            onChange={(isPositionShared) => onChange({ isPositionShared })}
          />
        </>
      ) : (
        <ListRow
          title="Choose a boat"
          subtitle="Without one you can follow and chat, but are not on the map"
          onPress={sheet.open}
        />
      )}
      {sheet.isOpen && (
        <BoatSheet
          title="Which boat?"
          selectedBoatId={boat?.id}
          onSelect={(boatId) => onChange({ boatId })}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
