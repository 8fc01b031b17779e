import { useState } from 'react';
import { useAction } from '../../hooks/use-action';
import { useDisclosure } from '../../hooks/use-disclosure';
import { useServices } from '../../hooks/use-runtime';
import { Banner } from '../../ui/banner';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { getLocationProblem } from './location-problem';
import type { LocationAccessState } from './use-location-access';

interface WhileUsingWarningProps extends Pick<LocationAccessState, 'requestBackgroundAccess'> {
  onOpenSettings: () => void;
}

function WhileUsingWarning({ requestBackgroundAccess, onOpenSettings }: WhileUsingWarningProps) {
  const disclosure = useDisclosure();
  const [step, setStep] = useState<'initial' | 'requested' | 'dismissed'>('initial');
  const [requestAccess] = useAction(async () => {
    await requestBackgroundAccess();
    setStep('requested');
  });
  if (step === 'dismissed') return null;

  // The system prompts at most once, so after a request only its settings can grant access.
  const grantAction =
    step === 'requested'
      ? { label: 'Open settings', onPress: onOpenSettings }
      : { label: 'Allow always', onPress: disclosure.open };
  return (
    <>
      <Banner
        isAlert
        icon="alert-outline"
        title="Logging stops when the app closes"
        message="Location is allowed only while you use the app."
        actions={[grantAction, { label: 'Not now', onPress: () => setStep('dismissed') }]}
      />
      {disclosure.isOpen && (
        <ConfirmDialog
          title="Log with the app closed"
          message="Boat Logging collects location data to log your trip, and to show your position on links that you share, even when the app is closed or not in use. It does so only after you start it."
          confirmLabel="Continue"
          onConfirm={requestAccess}
          onClose={disclosure.close}
        />
      )}
    </>
  );
}

/** Explains what limits location access and offers the fix. Renders nothing before the first prompt. */
export function LocationBanner({ access, requestBackgroundAccess }: LocationAccessState) {
  const { location } = useServices();
  const [openSettings] = useAction(() => location.openSettings());
  if (!access || (access.isEnabled && access.permission === 'undetermined')) return null;

  const problem = getLocationProblem(access);
  if (problem) {
    return (
      <Banner
        isAlert
        icon="crosshairs-off"
        {...problem}
        actions={[{ label: 'Open settings', onPress: openSettings }]}
      />
    );
  }
  if (access.permission !== 'whileUsing') return null;
  return (
    <WhileUsingWarning
      requestBackgroundAccess={requestBackgroundAccess}
      onOpenSettings={openSettings}
    />
  );
}
