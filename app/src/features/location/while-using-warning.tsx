import { useState } from 'react';
import { useAccount } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { useDisclosure } from '../../hooks/use-disclosure';
import { useQuery } from '../../hooks/use-observable';
import { Banner } from '../../ui/banner';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { dismissOffer, observeIsOfferDismissed } from '../offers/dismissed-offers';
import { NoticeRow } from '../track/notice-row';
import { getLocationProblem } from './location-problem';
import { useLocationAccess } from './use-location-access';

const OFFER_ID = 'backgroundLocation';
const WARNING = {
  isAlert: true,
  icon: 'alert-outline',
  title: 'Logging stops when the app closes',
} as const;

function BackgroundAccessOffer() {
  const account = useAccount();
  const { requestBackgroundAccess } = useLocationAccess();
  const dialog = useDisclosure();
  const [hasRequested, setHasRequested] = useState(false);
  const [openSettings] = useAction(() => account.services.location.openSettings());
  const [declineOffer] = useAction(() => dismissOffer(account, OFFER_ID));
  const [requestAccess] = useAction(async () => {
    await requestBackgroundAccess();
    setHasRequested(true);
  });

  // The system prompts at most once, so after a request only its settings can grant access.
  const grantAction = hasRequested
    ? { label: 'Open settings', onPress: openSettings }
    : { label: 'Allow always', onPress: dialog.open };
  return (
    <>
      <Banner
        {...WARNING}
        message="Location is allowed only while you use the app."
        actions={[grantAction, { label: 'Dismiss', onPress: declineOffer }]}
      />
      {dialog.isOpen && (
        <ConfirmDialog
          title="Log with the app closed"
          message="Boat Logging collects location data to log your trip, and to show your position on links that you share, even when the app is closed or not in use. It does so only after you start it."
          confirmLabel="Continue"
          onConfirm={requestAccess}
          onClose={dialog.close}
        />
      )}
    </>
  );
}

/** One line that opens in place. Once dismissed, it stays hidden on every screen. */
export function WhileUsingWarning() {
  const { access } = useLocationAccess();
  const isDismissed = useQuery(observeIsOfferDismissed, OFFER_ID);
  const offer = useDisclosure();
  const isWhileUsing = access?.permission === 'whileUsing' && !getLocationProblem(access);
  if (!isWhileUsing || isDismissed !== false) return null;
  return offer.isOpen ? <BackgroundAccessOffer /> : <NoticeRow {...WARNING} onPress={offer.open} />;
}
