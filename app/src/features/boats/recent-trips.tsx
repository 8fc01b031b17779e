import { formatTripDate } from '@boat-logging/core/trips/trip-labels';
import { useMemo } from 'react';
import { useQuery } from '../../hooks/use-observable';
import { Section, SectionBody } from '../../ui/section';
import { Text } from '../../ui/text';
import { observeMembers } from '../members/queries';
import { observeTrips } from '../trips/queries';
import { TripRow } from '../trips/trip-row';

const RECENT_TRIP_COUNT = 5;

export function RecentTrips({ boatId }: { boatId: string }) {
  const filter = useMemo(() => ({ boatId, limit: RECENT_TRIP_COUNT }), [boatId]);
  const trips = useQuery(observeTrips, filter);
  const members = useQuery(observeMembers, boatId);
  return (
    <Section title="Recent trips">
      {trips?.map((trip) => (
        <TripRow key={trip.id} trip={trip} context={formatTripDate(trip)} members={members} />
      ))}
      {trips?.length === 0 && (
        <SectionBody>
          <Text color="textMuted">No trips yet. Tap Start on the Track tab as you cast off.</Text>
        </SectionBody>
      )}
    </Section>
  );
}
