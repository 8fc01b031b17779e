import type { Trip } from '@boat-logging/core/trips/trip';
import { formatTripDate, getTripTitle } from '@boat-logging/core/trips/trip-labels';
import { useState } from 'react';
import { useAccount } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { useQuery } from '../../hooks/use-observable';
import { Button } from '../../ui/button';
import { ListRow, RadioRow, SwitchRow } from '../../ui/list-row';
import { Screen, ScreenFooter, ScreenScrollView } from '../../ui/screen';
import { Section } from '../../ui/section';
import { TrackThumbnail } from '../maps/track-thumbnail';
import { SyncProblemBanner } from '../sync-status/sync-banner';
import { OwnTripLoader } from '../trips/trip-loader';
import { shareTripImage, shareTripLink } from './actions';
import { observeShareLinks } from './queries';
import { sendLink } from './send-link';
import { ShareLinkSection } from './share-link-section';

function ShareTrip({ trip }: { trip: Trip }) {
  const account = useAccount();
  const links = useQuery(observeShareLinks) ?? [];
  const [format, setFormat] = useState<'image' | 'link'>('image');
  const [isWholeTrack, setIsWholeTrack] = useState(false);
  const [handleShare, isSharing] = useAction(async () => {
    if (format === 'image') await shareTripImage(account, { trip, isWholeTrack });
    else await sendLink(account.services, await shareTripLink(account, { trip, isWholeTrack }));
  });

  return (
    <Screen title="Share Trip" parentPath={`/trips/${trip.id}`}>
      <ScreenScrollView>
        <SyncProblemBanner />
        <ListRow
          title={getTripTitle(trip)}
          subtitle={formatTripDate(trip)}
          leading={<TrackThumbnail outline={trip.outline} />}
        />
        <ShareLinkSection
          title="Active links"
          links={links.filter(
            ({ options }) => options.kind === 'trip' && options.tripId === trip.id,
          )}
        />
        <Section title="Share as">
          <RadioRow
            title="Image"
            subtitle="Chart and figures, ready to post"
            isChecked={format === 'image'}
            onPress={() => setFormat('image')}
          />
          <RadioRow
            title="Link"
            subtitle="A web page that you can revoke"
            isChecked={format === 'link'}
            onPress={() => setFormat('link')}
          />
        </Section>
        <Section title="Privacy">
          <SwitchRow
            title="Whole track"
            subtitle={
              isWholeTrack
                ? 'Shows exactly where you set off and where you tied up'
                : 'Off: 300 to 600 m at each end is left out, to keep your berth private'
            }
            value={isWholeTrack}
            onChange={setIsWholeTrack}
          />
        </Section>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={`Share ${format}`}
          icon="share-variant-outline"
          isBusy={isSharing}
          onPress={handleShare}
        />
      </ScreenFooter>
    </Screen>
  );
}

export function ShareTripScreen() {
  return <OwnTripLoader render={(trip) => <ShareTrip trip={trip} />} />;
}
