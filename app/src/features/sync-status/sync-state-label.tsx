import type { SyncState } from '../../store/schema';
import { IconLabel, type IconLabelProps } from '../../ui/icon-label';

const SYNC_STATE_LABELS: Record<SyncState, IconLabelProps> = {
  synced: { text: 'Synced', icon: 'cloud-check-outline' },
  pending: { text: 'Waiting to sync', icon: 'cloud-upload-outline' },
  failed: { text: 'Could not sync', icon: 'cloud-alert-outline', color: 'alert' },
  rejected: { text: 'On this phone only', icon: 'cloud-off-outline', color: 'alert' },
};

export function SyncStateLabel({ syncState }: { syncState: SyncState }) {
  return <IconLabel {...SYNC_STATE_LABELS[syncState]} />;
}
