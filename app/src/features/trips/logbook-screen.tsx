import { useState } from 'react';
import { HeaderTabs } from '../../ui/header-tabs';
import { Screen } from '../../ui/screen';
import { MonthReportView } from '../reports/month-report-view';
import { SyncBanner } from '../sync-status/sync-banner';
import { TripList } from './trip-list';

const VIEWS = ['Trips', 'Month'] as const;

export function LogbookScreen() {
  const [view, setView] = useState<(typeof VIEWS)[number]>('Trips');
  return (
    <Screen title="Logbook">
      <HeaderTabs label="Logbook view" options={VIEWS} value={view} onChange={setView} />
      <SyncBanner />
      {view === 'Trips' ? <TripList /> : <MonthReportView />}
    </Screen>
  );
}
