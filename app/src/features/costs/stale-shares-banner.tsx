import { areSharesStale } from '@boat-logging/core/costs/shares';
import { router } from 'expo-router';
import { Banner } from '../../ui/banner';
import type { Syndicate } from './queries';

export function StaleSharesBanner({
  syndicate: { boat, activeMemberIds },
}: {
  syndicate: Syndicate;
}) {
  if (activeMemberIds.length < 2 || !areSharesStale(boat.shares, activeMemberIds)) return null;
  return (
    <Banner
      isAlert
      icon="chart-pie"
      title="The members have changed"
      message="Set the shares again. Earlier costs keep their split."
      actions={[{ label: 'Set shares', onPress: () => router.push(`/boats/${boat.id}/shares`) }]}
    />
  );
}
