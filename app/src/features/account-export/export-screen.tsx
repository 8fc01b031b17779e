import { useAccount } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { ScrollScreen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { SyncBanner } from '../sync-status/sync-banner';
import { exportAccount } from './actions';

export function ExportScreen() {
  const account = useAccount();
  const [exportData, isExporting] = useAction(() => {
    const releaseWakeLock = account.services.acquireWakeLock();
    return exportAccount(account).finally(releaseWakeLock);
  });

  return (
    <ScrollScreen title="Export My Data" parentPath="/settings">
      <SyncBanner />
      <Section title="One ZIP file with">
        <ListRow
          icon="map-marker-path"
          title="Tracks"
          subtitle="A GPX file for each of your trips"
        />
        <ListRow
          icon="table"
          title="Spreadsheets"
          subtitle="Trips, notes, weather, costs, posts and messages"
        />
        <ListRow
          icon="image-multiple-outline"
          title="Photos"
          subtitle="From your trips and posts"
        />
      </Section>
      <Column gap="lg" padding="lg">
        <Text color="textMuted">
          It holds everything that has synced. With many photos it is large, so use Wi-Fi and keep
          the app open.
        </Text>
        <Button label="Export" icon="download" isBusy={isExporting} onPress={exportData} />
      </Column>
    </ScrollScreen>
  );
}
