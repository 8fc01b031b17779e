import type { Place } from '@boat-logging/core/places/place';
import { useDeferredValue, useMemo, useState } from 'react';
import { TextField } from '../../ui/form/text-field';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { SectionBody } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { useGazetteer } from './use-gazetteer';

const MAX_RESULT_COUNT = 12;

interface PlaceSearchSheetProps {
  title: string;
  onSelect: (place: Place) => void;
  onClose: () => void;
}

export function PlaceSearchSheet({ title, onSelect, onClose }: PlaceSearchSheetProps) {
  const gazetteer = useGazetteer();
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const places = useMemo(
    () => (query === '' ? undefined : gazetteer?.searchPlaces(query, { limit: MAX_RESULT_COUNT })),
    [gazetteer, query],
  );

  return (
    <Sheet title={title} isFullHeight onClose={onClose}>
      <SectionBody>
        <TextField
          label="Town or harbour"
          hint={
            places?.length === 0
              ? 'No place by that name. Try the nearest town.'
              : 'Add a region or country to narrow it: Newport, Rhode Island'
          }
          autoFocus
          autoCorrect={false}
          enterKeyHint="search"
          value={text}
          onChangeText={setText}
        />
      </SectionBody>
      {places?.map((place) => (
        <ListRow
          key={`${place.name} ${place.lat} ${place.lon}`}
          title={place.name}
          subtitle={[place.region, place.country].filter(Boolean).join(', ')}
          leading={<Icon name={place.kind === 'town' ? 'map-marker-outline' : 'anchor'} />}
          trailing={null}
          onPress={() => {
            onSelect(place);
            onClose();
          }}
        />
      ))}
    </Sheet>
  );
}
