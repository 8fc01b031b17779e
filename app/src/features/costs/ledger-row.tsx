import type { Cost } from '@boat-logging/core/costs/cost';
import { describeEffect, formatCostDate } from '@boat-logging/core/costs/cost-labels';
import { getMemberLabel } from '@boat-logging/core/members/member-names';
import { router } from 'expo-router';
import { useAccount } from '../../hooks/use-account';
import type { Synced } from '../../store/records';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import type { BoatMember } from '../members/queries';
import { SyncStateLabel } from '../sync-status/sync-state-label';
import { CategoryIcon } from './category-icon';
import { getCostTitle } from './cost-title';
import { MoneyText } from './money-text';

export function LedgerRow({ cost, members }: { cost: Synced<Cost>; members: BoatMember[] }) {
  const { userId } = useAccount();
  const effect = describeEffect(cost, userId);
  const detail =
    cost.category === 'repayment' ? 'Repayment' : `${getMemberLabel(members, cost.payerId)} paid`;
  const isSynced = cost.syncState === 'synced';
  return (
    <ListRow
      title={getCostTitle(cost, members)}
      leading={<CategoryIcon category={cost.category} />}
      trailing={
        <Column style={{ alignItems: 'flex-end' }}>
          <MoneyText money={cost} />
          {effect !== null && (
            <Text variant="caption" color="textMuted">
              {effect}
            </Text>
          )}
        </Column>
      }
      onPress={() => router.push(`/costs/${cost.id}`)}
    >
      <Text
        variant="caption"
        color="textMuted"
        numberOfLines={2}
      >{`${formatCostDate(cost.date)} · ${detail}`}</Text>
      {!isSynced && <SyncStateLabel syncState={cost.syncState} />}
    </ListRow>
  );
}
