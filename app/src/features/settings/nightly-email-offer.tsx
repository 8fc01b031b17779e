import { useAccount, useUser } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { updateSettings } from '../accounts/actions';
import { dismissOffer } from '../offers/dismissed-offers';
import { OfferBanner } from '../offers/offer-banner';

const OFFER_ID = 'nightlyEmail';

/** The nightly email is off by default for an unconfirmed address. */
export function NightlyEmailOffer() {
  const account = useAccount();
  const { email, isEmailConfirmed, nightlyEmail } = useUser();
  const [enableNightlyEmail] = useAction(async () => {
    await updateSettings(account, { nightlyEmail: true });
    await dismissOffer(account, OFFER_ID);
  });
  if (isEmailConfirmed || nightlyEmail) return null;
  return (
    <OfferBanner
      offerId={OFFER_ID}
      icon="email-outline"
      title="Get your log by email?"
      message={`We'll send it to ${email} at 21:00 on days you go out.`}
      acceptLabel="Email my log"
      declineLabel="No thanks"
      onAccept={enableNightlyEmail}
    />
  );
}
