import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAccount } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { useQuery } from '../../hooks/use-observable';
import type { Account } from '../../runtime/account';
import { OfferBanner } from '../offers/offer-banner';
import { endShareLink } from '../sharing/actions';
import { lastStartedTripId } from '../track/active-recording';
import { canCheckIn } from './float-plan-status';
import { observeOpenFloatPlans } from './queries';

const observeLastStartedTripId = ({ store }: Account) => lastStartedTripId.observeValue(store);

/** Offers to close an open float plan after this phone's latest trip. Otherwise renders `fallback`. */
export function CheckInOffer({ tripId, fallback }: { tripId: string; fallback: ReactNode }) {
  const account = useAccount();
  const plans = useQuery(observeOpenFloatPlans);
  const [checkIn] = useAction(async (planId: string) => {
    await endShareLink(account, planId);
    // The plan's screen shows whether the check-in has reached the server.
    router.push(`/float-plans/${planId}`);
  });
  const lastTripId = useQuery(observeLastStartedTripId);
  if (!plans || lastTripId === undefined) return null;
  const plan = plans.find(canCheckIn);
  if (!plan || tripId !== lastTripId) return fallback;
  return (
    <OfferBanner
      offerId={`checkIn.${tripId}`}
      fallback={fallback}
      icon="lifebuoy"
      title="Back safely?"
      message="Your float plan stays open until you check in."
      acceptLabel="Check in"
      declineLabel="Not yet"
      onAccept={() => checkIn(plan.id)}
    />
  );
}
