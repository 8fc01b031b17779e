import type { Membership } from '@boat-logging/core/groups/group';
import { useState } from 'react';
import { View } from 'react-native';
import { useQuery } from '../../hooks/use-observable';
import { Section } from '../../ui/section';
import { space } from '../../ui/theme';
import { observeSelectedBoat } from '../boats/queries';
import { MembershipRows, type MembershipRowsProps } from './membership-rows';

/** A form's membership. It starts with the boat last used, and with its position shared. */
export function useMembershipField(): MembershipRowsProps {
  const selectedBoat = useQuery(observeSelectedBoat);
  const [choices, setChoices] = useState<Partial<Membership>>({});
  return {
    membership: { boatId: selectedBoat?.id ?? null, isPositionShared: true, ...choices },
    onChange: (changes) => setChoices({ ...choices, ...changes }),
  };
}

/** Cancels a form's padding, so that the rows run edge to edge. */
export function MembershipField(rows: MembershipRowsProps) {
  return (
    <View style={{ marginHorizontal: -space.lg, marginTop: -space.lg }}>
      <Section title="Your boat">
        <MembershipRows {...rows} />
      </Section>
    </View>
  );
}
