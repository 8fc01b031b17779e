import { useState } from 'react';
import { useAction } from '../../hooks/use-action';
import { useDisclosure } from '../../hooks/use-disclosure';
import { useServices } from '../../hooks/use-runtime';
import { Banner } from '../../ui/banner';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { NoticeRow } from '../track/notice-row';
import { getLocationProblem } from './location-problem';
import { useLocationAccess } from './use-location-access';

const WARNING = {
  isAlert: true,
  icon: 'alert-outline',
  title: 'Logging stops when the app closes',
} as const;

function BackgroundAccessOffer({ onDecline }: { onDecline: () => void }) {
  const { location } = useServices();
  const { requestBackgroundAccess } = useLocationAccess();
  const dialog = useDisclosure();
  const [hasRequested, setHasRequested] = useState(false);
  const [openSettings] = useAction(() => location.openSettings());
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
        actions={[grantAction, { label: 'Not now', onPress: onDecline }]}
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

/** One line that opens in place. A dismissal is not stored, because every trip is at risk. */
export function WhileUsingWarning() {
  const { access } = useLocationAccess();
  const [isDismissed, setIsDismissed] = useState(false);
  const offer = useDisclosure();
  const isWhileUsing = access?.permission === 'whileUsing' && !getLocationProblem(access);
  if (!isWhileUsing || isDismissed) return null;
  if (offer.isOpen) return <BackgroundAccessOffer onDecline={() => setIsDismissed(true)} />;
  return <NoticeRow {...WARNING} onPress={offer.open} />;
}
