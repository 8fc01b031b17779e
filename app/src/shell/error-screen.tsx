import { EmptyState } from '../ui/empty-state';
import { Screen } from '../ui/screen';

/** The error boundary of the root, and of each tab, so that the other tabs stay usable. */
export function ErrorScreen({ retry }: { retry: () => unknown }) {
  return (
    <Screen title="Boat Logging">
      <EmptyState
        icon="lifebuoy"
        title="This screen could not open"
        message="Your log is still saved on this phone."
        action={{ label: 'Try again', onPress: () => void retry() }}
      />
    </Screen>
  );
}
