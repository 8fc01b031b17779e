import { getMemberLabel } from '@boat-logging/core/members/member-names';
import type { MonthReport } from '@boat-logging/core/reports/month-report';
import { describeBoatUsage, describeUsage } from '@boat-logging/core/reports/report-labels';
import { router } from 'expo-router';
import { useUser } from '../../hooks/use-account';
import { useQuery } from '../../hooks/use-observable';
import { ListRow } from '../../ui/list-row';
import { Section, SectionBody } from '../../ui/section';
import { BoatProfile } from '../boats/boat-profile';
import { BOAT_PROFILE_WIDTH } from '../boats/boat-row';
import { observeMembers } from '../members/queries';
import { ProportionBar } from './proportion-bar';

/** A shared boat's hours are broken down by skipper. */
function BoatUsage({ usage }: { usage: MonthReport['boats'][number] }) {
  const { units } = useUser();
  const { boat, skippers } = usage;
  const members = useQuery(observeMembers, boat.id) ?? [];
  return (
    <>
      <ListRow
        title={boat.name}
        subtitle={describeBoatUsage(usage, units)}
        leading={<BoatProfile type={boat.type} width={BOAT_PROFILE_WIDTH} />}
        onPress={() => router.push(`/boats/${boat.id}`)}
      />
      {members.length > 1 && (
        <SectionBody>
          {skippers.map((skipper) => (
            <ProportionBar
              key={skipper.userId}
              label={getMemberLabel(members, skipper.userId)}
              valueText={describeUsage(skipper, units)}
              value={skipper.durationMs}
              total={usage.durationMs}
            />
          ))}
        </SectionBody>
      )}
    </>
  );
}

export function BoatsSection({ boats }: Pick<MonthReport, 'boats'>) {
  if (boats.length === 0) return null;
  return (
    <Section title="By boat">
      {boats.map((usage) => (
        <BoatUsage key={usage.boat.id} usage={usage} />
      ))}
    </Section>
  );
}
