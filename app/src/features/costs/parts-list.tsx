import type { CostDetails } from '@boat-logging/core/costs/cost';
import { describeWeight } from '@boat-logging/core/costs/cost-labels';
import { getParts, type SplitCost } from '@boat-logging/core/costs/parts';
import { getMemberLabel } from '@boat-logging/core/members/member-names';
import { compact } from 'es-toolkit/array';
import { View } from 'react-native';
import type { BoatMember } from '../members/queries';
import { MoneyText } from './money-text';
import { PartRow } from './part-row';

interface PartsListProps {
  cost: SplitCost & Pick<CostDetails, 'split'>;
  members: BoatMember[];
}

export function PartsList({ cost, members }: PartsListProps) {
  const parts = getParts(cost);
  return (
    <View role="list">
      {members.map(({ userId, isActive }) => {
        const part = parts.find((entry) => entry.userId === userId);
        if (!part) return null;
        const details = compact([describeWeight(cost, userId), !isActive && 'Has left the boat']);
        return (
          <PartRow
            key={userId}
            title={getMemberLabel(members, userId)}
            subtitle={details.length > 0 ? details.join(' · ') : undefined}
            trailing={<MoneyText money={part} />}
          />
        );
      })}
    </View>
  );
}
