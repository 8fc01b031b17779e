import { router } from 'expo-router';
import { useState } from 'react';
import { HeaderButton } from '../../ui/header-button';
import { HeaderTabs } from '../../ui/header-tabs';
import { Screen } from '../../ui/screen';
import { MonthReportView } from '../reports/month-report-view';
import { SyncBanner } from '../sync-status/sync-banner';
import { TripList } from './trip-list';

const VIEWS = ['Trips', 'Month'] as const;

export function LogbookScreen() {
  const [view, setView] = useState<(typeof VIEWS)[number]>('Trips');
  return (
    <Screen
      title="Logbook"
      actions={
        <HeaderButton
          label="Import GPX"
          icon="file-import-outline"
          onPress={() => router.push('/import')}
        />
      }
    >
      <HeaderTabs label="Logbook view" options={VIEWS} value={view} onChange={setView} />
      <SyncBanner />
      {view === 'Trips' ? <TripList /> : <MonthReportView />}
    </Screen>
  );
}
