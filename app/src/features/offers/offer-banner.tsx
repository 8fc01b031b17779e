import type { ReactNode } from 'react';
import { useAccount } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { useQuery } from '../../hooks/use-observable';
import { Banner } from '../../ui/banner';
import type { IconName } from '../../ui/icon';
import { dismissOffer, observeIsOfferDismissed } from './dismissed-offers';

interface OfferBannerProps {
  offerId: string;
  icon: IconName;
  title: string;
  message: string;
  acceptLabel: string;
  declineLabel: string;
  onAccept: () => void;
  /** Shown once the user has declined. */
  fallback?: ReactNode;
}

/** A question that this phone stops asking once the user declines it. */
export function OfferBanner({
  offerId,
  acceptLabel,
  declineLabel,
  onAccept,
  fallback,
  ...banner
}: OfferBannerProps) {
  const account = useAccount();
  const isDismissed = useQuery(observeIsOfferDismissed, offerId);
  const [declineOffer] = useAction(() => dismissOffer(account, offerId));
  if (isDismissed === undefined) return null;
  if (isDismissed) return fallback;
  return (
    <Banner
      {...banner}
      actions={[
        { label: acceptLabel, onPress: onAccept },
        { label: declineLabel, onPress: declineOffer },
      ]}
    />
  );
}
