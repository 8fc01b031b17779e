import { Banner } from '../../ui/banner';
import { OpenFloatPlans } from '../float-plans/open-float-plans';
import { LocationPrompt } from '../location/location-prompt';
import { WhileUsingWarning } from '../location/while-using-warning';
import { LegQuestion } from '../standby/leg-question';
import { StandbyBanner } from '../standby/standby-banner';
import type { ActiveTrip } from './active-trip';
import { AutoStopRow } from './auto-stop-row';

/** Most urgent first, because on a small screen the last ones have to be scrolled to. */
export function TrackNotices({ trip }: { trip: ActiveTrip | null }) {
  return (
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
      <LocationPrompt />
      <LegQuestion />
      {!trip && <AutoStopRow />}
      <StandbyBanner />
      <WhileUsingWarning />
    </>
  );
}
