import { useQuery } from '../../hooks/use-observable';
import type { Account } from '../../runtime/account';
import { observeInForeground } from '../../runtime/observe-in-foreground';
import { Banner } from '../../ui/banner';
import { LoadingState } from '../../ui/empty-state';
import { HeaderBar } from '../../ui/header';
import { ScreenFrame, ScrollScreen } from '../../ui/screen';
import { NoBoatsState } from '../boats/no-boats-state';
import { observeBoat, observeSelectedBoat } from '../boats/queries';
import { OpenFloatPlans } from '../float-plans/open-float-plans';
import { LocationBanner } from '../location/location-banner';
import { useLocationAccess } from '../location/use-location-access';
import { PublishingStatus } from '../sharing/publishing-status';
import { TrackMeButton } from '../sharing/track-me-button';
import { LegQuestion } from '../standby/leg-question';
import { StandbyBanner } from '../standby/standby-banner';
import { AutoStopBanner } from './auto-stop-banner';
import { BoatPicker } from './boat-picker';
import { BoatTitle } from './boat-title';
import { IdleView } from './idle-view';
import { RecordingView } from './recording-view';

function observeVisibleTrip({ services, recorder }: Account) {
  return observeInForeground(services, recorder.activeTrip$);
}

function RecordingTitle({ boatId }: { boatId: string }) {
  const boat = useQuery(observeBoat, boatId);
  // The boat can be deleted on another phone while this one records.
  return boat !== undefined && <BoatTitle boat={boat ?? { name: 'Your trip', type: 'other' }} />;
}

export function TrackScreen() {
  const trip = useQuery(observeVisibleTrip);
  const boat = useQuery(observeSelectedBoat);
  const locationAccess = useLocationAccess();

  if (trip === undefined || boat === undefined) return <LoadingState />;
  const banners = (
    <>
      {trip?.hasSaveError && (
        <Banner
          isAlert
          icon="harddisk-remove"
          title="Your trip is not being saved"
          message="Free some space on this phone and keep the app open. Saving is retried."
        />
      )}
      <OpenFloatPlans />
      <LocationBanner {...locationAccess} />
      <LegQuestion />
      {!trip && <AutoStopBanner />}
      <StandbyBanner />
    </>
  );
  const view = trip
    ? {
        title: <RecordingTitle boatId={trip.boatId} />,
        body: <RecordingView trip={trip} banners={banners} />,
      }
    : boat && {
        title: <BoatPicker selectedBoat={boat} />,
        body: <IdleView boat={boat} locationAccess={locationAccess} banners={banners} />,
      };
  if (!view) {
    return (
      <ScrollScreen title="Track">
        <PublishingStatus />
        <OpenFloatPlans />
        <LegQuestion />
        <StandbyBanner />
        <NoBoatsState />
      </ScrollScreen>
    );
  }

  return (
    <ScreenFrame>
      <HeaderBar>
        {view.title}
        <TrackMeButton />
      </HeaderBar>
      <PublishingStatus />
      {view.body}
    </ScreenFrame>
  );
}
