import { BOAT_NAME_MAX_LENGTH } from '@boat-logging/core/boats/boat';
import { nearbyRoutes } from '@boat-logging/core/nearby/routes';
import { debounce } from 'es-toolkit/function';
import { useMemo, useState } from 'react';
import { useServerQuery } from '../../hooks/use-server-query';
import { EmptyState } from '../../ui/empty-state';
import { TextField } from '../../ui/form/text-field';
import { QueryState } from '../../ui/query-state';
import { ScrollScreen } from '../../ui/screen';
import { SectionBody } from '../../ui/section';
import { openDirectChat } from '../chat/open-chat';
import { BoaterRow } from '../community/boater-row';

const SEARCH_DEBOUNCE_MS = 300;

function SearchResults({ name }: { name: string }) {
  const query = useServerQuery(nearbyRoutes.searchBoats, { query: { name } });
  return (
    <QueryState query={query}>
      {({ profiles }) =>
        profiles.length === 0 ? (
          <EmptyState
            icon="magnify"
            title="No boat found"
            message="Check the spelling, or try part of the name. Hidden boats cannot be found."
          />
        ) : (
          profiles.map((profile, index) => (
            // A user appears once for each matching boat, so the id is not unique.
            <BoaterRow key={index} profile={profile} onPress={() => openDirectChat(profile)} />
          ))
        )
      }
    </QueryState>
  );
}

export function FindBoatScreen() {
  const [name, setName] = useState('');
  const handleChangeText = useMemo(
    () => debounce((text: string) => setName(text.trim()), SEARCH_DEBOUNCE_MS),
    [],
  );
  return (
    <ScrollScreen title="Find a Boat" parentPath="/community">
      <SectionBody>
        <TextField
          label="Boat name"
          hint="Any public boat can be messaged, however far away."
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
          maxLength={BOAT_NAME_MAX_LENGTH}
          onChangeText={handleChangeText}
        />
      </SectionBody>
      {name !== '' && <SearchResults name={name} />}
    </ScrollScreen>
  );
}
