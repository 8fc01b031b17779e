import type { Boat } from '@boat-logging/core/boats/boat';
import { describeBoat } from '@boat-logging/core/boats/boat-labels';
import { formatHours } from '@boat-logging/core/format/time';
import { formatDistance } from '@boat-logging/core/format/units';
import { router } from 'expo-router';
import { useUser } from '../../hooks/use-account';
import { useQuery } from '../../hooks/use-observable';
import { IconButton } from '../../ui/icon-button';
import { Column } from '../../ui/layout';
import { Readout, ReadoutRow } from '../../ui/readout';
import { ScrollScreen } from '../../ui/screen';
import { CostsRow } from '../costs/costs-row';
import { SharesRow } from '../costs/shares-row';
import { CoOwnersSection } from '../members/co-owners-section';
import { LeaveBoatButton } from '../members/leave-boat-button';
import { UnsentInvitationBanners } from '../members/unsent-invitation-banners';
import { observeBoatTotals } from '../trips/queries';
import { BoatLoader } from './boat-loader';
import { BoatProfile } from './boat-profile';
import { DeleteBoatButton } from './delete-boat-button';
import { RecentTrips } from './recent-trips';
import { TitlePanel } from '../../ui/title-panel';

function BoatDetail({ boat }: { boat: Boat }) {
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
      <TitlePanel
        title={boat.name}
        subtitle={describeBoat(boat)}
        illustration={<BoatProfile type={boat.type} width={96} isOnPanel />}
      />
      {totals && (
        <ReadoutRow>
          <Readout label="Trips" value={String(totals.tripCount)} />
          <Readout label="Hours" {...formatHours(totals.durationMs)} />
          <Readout label="Distance" {...formatDistance(totals.distanceNm, user.units)} />
        </ReadoutRow>
      )}
      <UnsentInvitationBanners boat={boat} />
      <CostsRow boat={boat} />
      <SharesRow boatId={boat.id} />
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
