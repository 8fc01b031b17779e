import type { Boat } from '@boat-logging/core/boats/boat';
import { describeBoat } from '@boat-logging/core/boats/boat-labels';
import { formatCount } from '@boat-logging/core/format/count';
import { formatDistance } from '@boat-logging/core/format/units';
import { HOUR_MS } from '@boat-logging/core/time/durations';
import { formatTripDate } from '@boat-logging/core/trips/trip-labels';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useAccount, useUser } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { useQuery } from '../../hooks/use-observable';
import { ConfirmButton } from '../../ui/confirm-button';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { navigateBack } from '../../ui/navigate-back';
import { Readout, ReadoutRow } from '../../ui/readout';
import { ScrollScreen } from '../../ui/screen';
import { Section, SectionBody } from '../../ui/section';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { observeBoatTotals, observeTrips } from '../trips/queries';
import { TripRow } from '../trips/trip-row';
import { deleteBoat } from './actions';
import { BoatLoader } from './boat-loader';
import { BoatProfile } from './boat-profile';

const RECENT_TRIP_COUNT = 5;

function RecentTrips({ boatId }: { boatId: string }) {
  const filter = useMemo(() => ({ boatId, limit: RECENT_TRIP_COUNT }), [boatId]);
  const trips = useQuery(observeTrips, filter);
  return (
    <Section title="Recent trips">
      {trips?.map((trip) => (
        <TripRow key={trip.id} trip={trip} context={formatTripDate(trip)} />
      ))}
      {trips?.length === 0 && (
        <SectionBody>
          <Text color="textMuted">No trips yet. Tap Start on the Track tab as you cast off.</Text>
        </SectionBody>
      )}
    </Section>
  );
}

function DeleteBoatButton({ boat, tripCount }: { boat: Boat; tripCount: number }) {
  const account = useAccount();
  const [handleDelete] = useAction(async () => {
    await deleteBoat(account, boat.id);
    account.services.showToast({ kind: 'success', message: 'Boat deleted' });
    navigateBack('/boats');
  });
  return (
    <ConfirmButton
      label="Delete boat"
      variant="destructive"
      confirmation={{
        title: `Delete ${boat.name}?`,
        message: `This deletes the boat and its ${formatCount(tripCount, 'trip')} from every phone. It cannot be undone.`,
        confirmLabel: 'Delete',
      }}
      onPress={handleDelete}
    />
  );
}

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
      <RecentTrips boatId={boat.id} />
      {totals && boat.ownerId === user.id && (
        <Column padding="lg">
          <DeleteBoatButton boat={boat} tripCount={totals.tripCount} />
        </Column>
      )}
    </ScrollScreen>
  );
}

export function BoatDetailScreen() {
  return <BoatLoader render={(boat) => <BoatDetail boat={boat} />} />;
}
