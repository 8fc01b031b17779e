import { formatCount } from '@boat-logging/core/format/count';
import type { ImportedTrip } from '@boat-logging/core/gpx/imported-trip';
import { getLocalDate } from '@boat-logging/core/time/time-zone';
import { partition } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { SectionList } from 'react-native';
import { useAccount } from '../../hooks/use-account';
import { Banner } from '../../ui/banner';
import { DateField } from '../../ui/form/date-field';
import { SectionBody, SectionHeader } from '../../ui/section';
import { PreviewRow } from './preview-row';
import type { FileResult } from './read-files';
import type { Preview } from './use-gpx-import';

interface PreviewListProps extends Preview {
  header: ReactElement | null;
  datesByTripId: Record<string, string>;
  onDateChange: (tripId: string, date: string) => void;
}

function FileHeader({ file: { fileName, trips, message } }: { file: FileResult }) {
  const hasTrips = trips.length > 0;
  return (
    <>
      <SectionHeader
        title={fileName}
        detail={hasTrips ? formatCount(trips.length, 'trip') : undefined}
      />
      {message !== null && (
        <Banner
          isAlert
          icon="alert-circle-outline"
          title={hasTrips ? 'Partly damaged' : 'No trip found'}
          message={message}
        />
      )}
    </>
  );
}

export function PreviewList({
  files,
  newTrips,
  header,
  datesByTripId,
  onDateChange,
}: PreviewListProps) {
  const { clock } = useAccount().services;
  const today = getLocalDate(clock.now(), clock.getTimeZone());
  const needsDate = (item: ImportedTrip) => item.trip.hasTimes === false && newTrips.includes(item);
  // Files that ask for a date come first, so that the question is seen in a long list.
  const sortedFiles = partition(files, (file) => file.trips.some(needsDate)).flat();
  return (
    <SectionList
      sections={sortedFiles.map((file) => ({ file, data: file.trips }))}
      keyExtractor={({ trip }) => trip.id}
      ListHeaderComponent={header}
      renderSectionHeader={({ section }) => <FileHeader file={section.file} />}
      renderItem={({ item }) => (
        <>
          <PreviewRow trip={item.trip} isNew={newTrips.includes(item)} />
          {needsDate(item) && (
            <SectionBody>
              <DateField
                label="When was this trip?"
                hint="Its track has no times, so it gets a distance but no speeds."
                value={datesByTripId[item.trip.id] ?? today}
                maxDate={today}
                onChange={(date) => onDateChange(item.trip.id, date)}
              />
            </SectionBody>
          )}
        </>
      )}
      stickySectionHeadersEnabled={false}
    />
  );
}
