import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import type { Observable } from 'rxjs';
import { useQuery } from '../hooks/use-observable';
import type { Account } from '../runtime/account';
import { EmptyState, LoadingState } from './empty-state';
import { navigateBack } from './navigate-back';
import { Screen } from './screen';

interface RecordLoaderProps<Value> {
  /** The kind of record, capitalised: "Boat". */
  title: string;
  parentPath: string;
  observeRecord: (account: Account, id: string) => Observable<Value | null>;
  render: (record: Value) => ReactNode;
}

/** Renders the record that the route's `id` names, or its loading or not-found screen. */
export function RecordLoader<Value>({
  title,
  parentPath,
  observeRecord,
  render,
}: RecordLoaderProps<Value>) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const record = useQuery(observeRecord, id);
  if (record) return render(record);

  return (
    <Screen title={title} parentPath={parentPath}>
      {record === undefined ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="compass-off-outline"
          title={`${title} not found`}
          message="It may have been deleted, or it has not reached this phone yet."
          action={{ label: 'Go back', onPress: () => navigateBack(parentPath) }}
        />
      )}
    </Screen>
  );
}
