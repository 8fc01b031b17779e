import { useAccount } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { useQuery } from '../../hooks/use-observable';
import { Banner } from '../../ui/banner';
import { keepTinyTrip, observeIsTripKept } from './kept-tiny-trips';

export function DiscardOffer({ tripId, onDiscard }: { tripId: string; onDiscard: () => void }) {
  const account = useAccount();
  const isKept = useQuery(observeIsTripKept, tripId);
  const [handleKeep] = useAction(() => keepTinyTrip(account, tripId));
  if (isKept !== false) return null;
  return (
    <Banner
      icon="help-circle-outline"
      title="Discard this short trip?"
      message="It barely got under way. It stays in your logbook unless you discard it."
      actions={[
        { label: 'Discard', onPress: onDiscard },
        { label: 'Keep', onPress: handleKeep },
      ]}
    />
  );
}
