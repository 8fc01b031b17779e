import { Redirect, router } from 'expo-router';
import { useAccount } from '../../hooks/use-account';
import { useObservable, useQuery } from '../../hooks/use-observable';
import { Button } from '../../ui/button';
import { LoadingState } from '../../ui/empty-state';
import { ScrollScreen } from '../../ui/screen';
import { observeBoats } from '../boats/queries';

/** Waits for the first pull, since an empty database does not mean that the user has no boat. */
export function SignedInScreen() {
  const status = useObservable(useAccount().sync.status$);
  const boats = useQuery(observeBoats);

  if (boats?.length) return <Redirect href="/boats" />;
  if (boats && status?.hasPulled) return <Redirect href="/boats/new" />;
  return (
    <ScrollScreen title="Welcome Aboard">
      <LoadingState message="Fetching your boats and trips" />
      <Button
        label="Continue without waiting"
        variant="plain"
        onPress={() => router.replace('/boats')}
      />
    </ScrollScreen>
  );
}
