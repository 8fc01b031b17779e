import { areSharesStale } from '@boat-logging/core/costs/shares';
import { getMemberLabel } from '@boat-logging/core/members/member-names';
import { router } from 'expo-router';
import { useQuery } from '../../hooks/use-observable';
import { ListRow } from '../../ui/list-row';
import { observeSyndicate, type Syndicate } from './queries';

const NO_BREAK_SPACE = '\u00a0';

function describeShares({ boat: { shares }, members, activeMemberIds }: Syndicate): string {
  if (!shares) return 'Equal';
  if (areSharesStale(shares, activeMemberIds)) return 'To be set again: the members have changed';
  return shares
    .map(({ userId, weight }) => `${getMemberLabel(members, userId)}${NO_BREAK_SPACE}${weight}%`)
    .join(' · ');
}

/** Renders nothing for a boat with one member. */
export function SharesRow({ boatId }: { boatId: string }) {
  const syndicate = useQuery(observeSyndicate, boatId);
  if (!syndicate || syndicate.activeMemberIds.length < 2) return null;
  return (
    <ListRow
      title="Shares"
      subtitle={describeShares(syndicate)}
      icon="chart-pie"
      onPress={() => router.push(`/boats/${boatId}/shares`)}
    />
  );
}
