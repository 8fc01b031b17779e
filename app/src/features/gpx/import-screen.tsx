import type { Boat } from '@boat-logging/core/boats/boat';
import { formatCount } from '@boat-logging/core/format/count';
import { GPX_SIZE_LIMIT_MB } from '@boat-logging/core/gpx/import-gpx';
import { useState } from 'react';
import { useDisclosure } from '../../hooks/use-disclosure';
import { useQuery } from '../../hooks/use-observable';
import { Button } from '../../ui/button';
import { EmptyState, LoadingState } from '../../ui/empty-state';
import { PickerField } from '../../ui/form/picker-field';
import { Screen, ScreenFooter } from '../../ui/screen';
import { SectionBody } from '../../ui/section';
import { BoatSheet } from '../boats/boat-sheet';
import { NoBoatsState } from '../boats/no-boats-state';
import { observeBoat, observeSelectedBoat } from '../boats/queries';
import { ImportProgressView } from './import-progress-view';
import { PreviewList } from './preview-list';
import { useGpxImport } from './use-gpx-import';

function BoatField({ boat, onChange }: { boat: Boat; onChange: (boatId: string) => void }) {
  const sheet = useDisclosure();
  return (
    <SectionBody>
      <PickerField label="Add to boat" icon="sail-boat" value={boat.name} onPress={sheet.open} />
      {sheet.isOpen && (
        <BoatSheet
          title="Add to boat"
          selectedBoatId={boat.id}
          onSelect={onChange}
          onClose={sheet.close}
        />
      )}
    </SectionBody>
  );
}

function ImportSteps({ defaultBoat }: { defaultBoat: Boat }) {
  const [boatId, setBoatId] = useState(defaultBoat.id);
  const boat = useQuery(observeBoat, boatId) ?? defaultBoat;
  const gpxImport = useGpxImport(boat.id);
  const { progress, preview } = gpxImport;
  const chooseAction = { isBusy: gpxImport.isChoosing, onPress: gpxImport.chooseFiles };

  if (progress) return <ImportProgressView {...progress} />;
  if (!preview) {
    return (
      <EmptyState
        icon="map-marker-path"
        title="Bring in your old trips"
        message={`Choose GPX files from another app or a chartplotter, each under ${GPX_SIZE_LIMIT_MB} MB. You see their trips before anything is added.`}
        action={{ label: 'Choose files', icon: 'folder-open-outline', ...chooseAction }}
      />
    );
  }

  const { newTrips } = preview;
  const hasNewTrips = newTrips.length > 0;
  return (
    <>
      <PreviewList
        {...preview}
        header={hasNewTrips ? <BoatField boat={boat} onChange={setBoatId} /> : null}
        datesByTripId={gpxImport.datesByTripId}
        onDateChange={gpxImport.setDate}
      />
      <ScreenFooter>
        {hasNewTrips && (
          <Button
            label={`Import ${formatCount(newTrips.length, 'trip')}`}
            isBusy={gpxImport.isSaving}
            onPress={() => gpxImport.saveTrips(newTrips)}
          />
        )}
        <Button
          label="Choose other files"
          variant={hasNewTrips ? 'plain' : 'primary'}
          {...chooseAction}
        />
      </ScreenFooter>
    </>
  );
}

export function ImportScreen() {
  const boat = useQuery(observeSelectedBoat);
  return (
    <Screen title="Import GPX" parentPath="/logbook">
      {boat === undefined && <LoadingState />}
      {boat === null && <NoBoatsState />}
      {boat && <ImportSteps defaultBoat={boat} />}
    </Screen>
  );
}
