import type { Boat } from '@boat-logging/core/boats/boat';
import { describeBoat } from '@boat-logging/core/boats/boat-labels';
import { formatDistance } from '@boat-logging/core/format/units';
import { HOUR_MS } from '@boat-logging/core/time/durations';
import { router } from 'expo-router';
import { useUser } from '../../hooks/use-account';
import { useQuery } from '../../hooks/use-observable';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { Readout, ReadoutRow } from '../../ui/readout';
import { ScrollScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { CostsRow } from '../costs/costs-row';
import { CoOwnersSection } from '../members/co-owners-section';
import { LeaveBoatButton } from '../members/leave-boat-button';
import { UnsentInvitationBanners } from '../members/unsent-invitation-banners';
import { observeBoatTotals } from '../trips/queries';
import { BoatLoader } from './boat-loader';
import { BoatProfile } from './boat-profile';
import { DeleteBoatButton } from './delete-boat-button';
import { RecentTrips } from './recent-trips';

function BoatDetail({ boat }: { boat: Boat }) {
  const colors = useColors();
  const user = useUser();
  const totals = useQuery(observeBoatTotals, boat.id);
  return (
    <ScrollScreen
      title="Boat"
      parentPath="/boats"
      actions={
        <IconButton
          label="Edit boat"
          icon="pencil-outline"
          onPress={() => router.push(`/boats/${boat.id}/edit`)}
        />
      }
    >
      <Row gap="lg" padding="lg" style={{ backgroundColor: colors.panel }}>
        <Column isFlexible>
          <Text role="heading" variant="title" color="onPanel">
            {boat.name}
          </Text>
          <Text color="onPanelMuted">{describeBoat(boat)}</Text>
        </Column>
        <BoatProfile type={boat.type} width={104} isOnPanel />
      </Row>
      {totals && (
        <ReadoutRow>
          <Readout label="Trips" value={String(totals.tripCount)} />
          <Readout label="Hours" value={(totals.durationMs / HOUR_MS).toFixed(1)} unit="h" />
          <Readout label="Distance" {...formatDistance(totals.distanceNm, user.units)} />
        </ReadoutRow>
      )}
      <UnsentInvitationBanners boat={boat} />
      <CostsRow boat={boat} />
      <RecentTrips boatId={boat.id} />
      <CoOwnersSection boat={boat} />
      <Column padding="lg">
        {boat.ownerId === user.id ? (
          <DeleteBoatButton boat={boat} />
        ) : (
          <LeaveBoatButton boat={boat} />
        )}
      </Column>
    </ScrollScreen>
  );
}

export function BoatDetailScreen() {
  return <BoatLoader render={(boat) => <BoatDetail boat={boat} />} />;
}
