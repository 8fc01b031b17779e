import type { CostDetails } from '@boat-logging/core/costs/cost';
import { describeWeight } from '@boat-logging/core/costs/cost-labels';
import { getParts, type SplitCost } from '@boat-logging/core/costs/parts';
import { View } from 'react-native';
import type { BoatMember } from '../members/queries';
import { PartRow } from './part-row';

interface PartsListProps {
  cost: SplitCost & Pick<CostDetails, 'split'>;
  members: BoatMember[];
}

export function PartsList({ cost, members }: PartsListProps) {
  const parts = getParts(cost);
  return (
    <View role="list">
      {members.map(({ userId, name, isActive }) => {
        const part = parts.find((entry) => entry.userId === userId);
        const label = isActive ? name : `${name} (former member)`;
        return (
          part && (
            <PartRow key={userId} name={label} detail={describeWeight(cost, userId)} part={part} />
          )
        );
      })}
    </View>
  );
}
