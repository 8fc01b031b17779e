import { formatCount } from '@boat-logging/core/format/count';
import { formatHours } from '@boat-logging/core/format/time';
import { formatDistance, joinMeasurement } from '@boat-logging/core/format/units';
import type { MonthReport } from '@boat-logging/core/reports/month-report';
import { router } from 'expo-router';
import { useUser } from '../../hooks/use-account';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { BoatProfile } from '../boats/boat-profile';

export function BoatUsageRow({ usage }: { usage: MonthReport['boats'][number] }) {
  const { units } = useUser();
  const { boat } = usage;
  const figures = [
    formatCount(usage.tripCount, 'trip'),
    joinMeasurement(formatHours(usage.durationMs)),
    joinMeasurement(formatDistance(usage.distanceNm, units)),
  ];
  const engineHours = joinMeasurement(formatHours(usage.engineMs));
  const engineText = usage.isEngineEstimate
    ? `Engine about ${engineHours}`
    : `Engine ${engineHours}`;
  const hasEngineTime = usage.engineMs > 0;
  return (
    <ListRow
      title={boat.name}
      subtitle={figures.join(' · ')}
      leading={<BoatProfile type={boat.type} width={64} />}
      onPress={() => router.push(`/boats/${boat.id}`)}
    >
      {hasEngineTime && (
        <Text variant="caption" color="textMuted">
          {engineText}
        </Text>
      )}
    </ListRow>
  );
}
