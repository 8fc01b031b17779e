import { useAccount } from '../../hooks/use-account';
import { useObservable, useQuery } from '../../hooks/use-observable';
import { Button } from '../../ui/button';
import { LoadingState } from '../../ui/empty-state';
import { SwitchRow } from '../../ui/list-row';
import { Screen, ScreenFooter, ScreenScrollView } from '../../ui/screen';
import { Section, SectionBody } from '../../ui/section';
import { NoBoatsState } from '../boats/no-boats-state';
import { observeSelectedBoat } from '../boats/queries';
import { canCheckIn } from '../float-plans/float-plan-status';
import { OpenFloatPlans } from '../float-plans/open-float-plans';
import { observeOpenFloatPlans } from '../float-plans/queries';
import { LocationPrompt } from '../location/location-prompt';
import { WhileUsingWarning } from '../location/while-using-warning';
import { SyncProblemBanner } from '../sync-status/sync-banner';
import { DurationSection } from './duration-section';
import { PublishingStatus } from './publishing-status';
import { observeShareLinks } from './queries';
import { SafetyNote } from './safety-note';
import { ShareLinkSection } from './share-link-section';
import { useNewLink } from './use-new-link';

function TrackMe({ boatId, tripId }: { boatId: string; tripId: string | undefined }) {
  const links = useQuery(observeShareLinks) ?? [];
  const plans = useQuery(observeOpenFloatPlans) ?? [];
  const hasFloatPlan = plans.some(canCheckIn);
  const { duration, setDuration, contents, setContents, submitLink, isSubmitting } = useNewLink({
    boatId,
    tripId,
    hasFloatPlan,
  });
  const liveLinks = links.filter(
    ({ options: { kind } }) => kind === 'timed' || kind === 'untilTripEnd',
  );

  return (
    <>
      {/* The key scrolls to the top, where a new link appears. */}
      <ScreenScrollView key={liveLinks[0]?.id}>
        <OpenFloatPlans />
        <SyncProblemBanner />
        <LocationPrompt />
        <WhileUsingWarning />
        {liveLinks.length === 0 && (
          <SectionBody>
            <SafetyNote introduction="Anyone with the link can follow you in a browser." />
          </SectionBody>
        )}
        <ShareLinkSection title="Active links" links={liveLinks} />
        <DurationSection
          value={duration}
          isRecording={tripId !== undefined}
          hasFloatPlan={hasFloatPlan}
          onChange={setDuration}
        />
        <Section title="On the link">
          <SwitchRow
            title="Show speed"
            value={contents.showSpeed}
            onChange={(showSpeed) => setContents({ ...contents, showSpeed })}
          />
          <SwitchRow
            title="Show weather"
            value={contents.showWeather}
            onChange={(showWeather) => setContents({ ...contents, showWeather })}
          />
        </Section>
        <ShareLinkSection
          title="Links to past trips"
          links={links.filter((link) => link.options.kind === 'trip')}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={duration === 'floatPlan' ? 'Write float plan' : 'Share link'}
          icon={duration === 'floatPlan' ? 'lifebuoy' : 'share-variant-outline'}
          isBusy={isSubmitting}
          onPress={submitLink}
        />
      </ScreenFooter>
    </>
  );
}

export function TrackMeScreen() {
  const trip = useObservable(useAccount().recorder.activeTrip$);
  const boat = useQuery(observeSelectedBoat);
  const boatId = trip?.boatId ?? boat?.id;

  function renderContent() {
    if (trip === undefined || boat === undefined) return <LoadingState />;
    if (boatId) return <TrackMe boatId={boatId} tripId={trip?.tripId} />;
    // A float plan outlives its boat.
    return (
      <ScreenScrollView>
        <OpenFloatPlans />
        <NoBoatsState />
      </ScreenScrollView>
    );
  }

  return (
    <Screen title="Track Me" parentPath="/">
      <PublishingStatus />
      {renderContent()}
    </Screen>
  );
}
