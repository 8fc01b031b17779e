import type { UnitSystem } from '@boat-logging/core/accounts/user';
import { formatDate, formatTimeRange } from '@boat-logging/core/format/time';
import { formatDistance, formatSpeed, joinMeasurement } from '@boat-logging/core/format/units';
import { getLocalDate } from '@boat-logging/core/time/time-zone';
import { compact } from 'es-toolkit/array';
import { router } from 'expo-router';
import { useAccount, useUser } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { useDisclosure } from '../../hooks/use-disclosure';
import { useQuery } from '../../hooks/use-observable';
import type { Account } from '../../runtime/account';
import { observeInForeground } from '../../runtime/observe-in-foreground';
import { Banner } from '../../ui/banner';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import type { LegAnswer } from './leg-answers';
import { observePreviousTrip, observeUnansweredLegs, type Leg } from './unanswered-legs';

function observeVisibleLegs(account: Account) {
  return observeInForeground(account.services, observeUnansweredLegs(account));
}

function describeLeg({ trip }: Leg, units: UnitSystem): string {
  if (!trip) return 'This leg stays on your phone until you choose.';
  const { startedAt, endedAt, timezone } = trip;
  const date = formatDate(getLocalDate(startedAt, timezone));
  const { from, to } = formatTimeRange(startedAt, endedAt, timezone);
  const distance = joinMeasurement(formatDistance(trip.distanceNm, units));
  const speed = joinMeasurement(formatSpeed(trip.avgSogKn, units));
  return `${distance} at ${speed} on ${date}, ${from} to ${to}. It stays on your phone until you choose.`;
}

/** Asks about the oldest unanswered leg, so that each is added to the trip before it. */
export function LegQuestion() {
  const [leg, ...laterLegs] = useQuery(observeVisibleLegs) ?? [];
  return leg && <LegBanner key={leg.tripId} leg={leg} laterLegs={laterLegs} />;
}

function LegBanner({ leg, laterLegs }: { leg: Leg; laterLegs: Leg[] }) {
  const { recorder } = useAccount();
  const { units } = useUser();
  const discardDialog = useDisclosure();
  const previousTrip = useQuery(observePreviousTrip, leg);
  const legs = [leg, ...laterLegs];

  const [answerLegs] = useAction(async (answeredLegs: Leg[], answer: LegAnswer) => {
    for (const answeredLeg of answeredLegs) {
      const trip = await recorder.answerLeg(answeredLeg.tripId, answer);
      if (trip && answeredLeg === legs.at(-1)) router.push(`/trips/${trip.id}`);
    }
  });
  if (previousTrip === undefined) return null;

  const hasLaterLegs = laterLegs.length > 0;
  const actions = compact([
    previousTrip && { label: 'Add to trip', onPress: () => answerLegs([leg], 'add') },
    { label: 'Keep as new', onPress: () => answerLegs([leg], 'keep') },
    { label: 'Discard', onPress: discardDialog.open },
    previousTrip &&
      hasLaterLegs && { label: 'Add all to trip', onPress: () => answerLegs(legs, 'add') },
  ]);
  return (
    <>
      <Banner
        isAlert
        icon="map-marker-path"
        title={hasLaterLegs ? `Your boat moved on: leg 1 of ${legs.length}` : 'Your boat moved on'}
        message={describeLeg(leg, units)}
        actions={actions}
      />
      {discardDialog.isOpen && (
        <ConfirmDialog
          isDestructive
          title="Discard this leg?"
          message={
            leg.trip
              ? 'Its track is deleted for good.'
              : 'Logging stops and its track is deleted for good.'
          }
          confirmLabel="Discard leg"
          onConfirm={() => answerLegs([leg], 'discard')}
          onClose={discardDialog.close}
        />
      )}
    </>
  );
}
