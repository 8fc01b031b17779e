import { router } from 'expo-router';
import { useQuery } from '../../hooks/use-observable';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { BoatRow } from './boat-row';
import { observeBoats } from './queries';

interface BoatSheetProps {
  title: string;
  selectedBoatId?: string;
  onSelect: (boatId: string) => void;
  /** Also called before `onSelect`. */
  onClose: () => void;
}

export function BoatSheet({ title, selectedBoatId, onSelect, onClose }: BoatSheetProps) {
  const boats = useQuery(observeBoats);

  function handleSelect(boatId: string) {
    onClose();
    onSelect(boatId);
  }

  function openAddBoat() {
    onClose();
    router.push('/boats/new');
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {boats?.map((boat) => (
        <BoatRow
          key={boat.id}
          boat={boat}
          isChecked={selectedBoatId === undefined ? undefined : boat.id === selectedBoatId}
          trailing={boat.id === selectedBoatId && <Icon name="check" color="accent" />}
          onPress={() => handleSelect(boat.id)}
        />
      ))}
      <ListRow title="Add a boat" icon="plus" onPress={openAddBoat} />
    </Sheet>
  );
}
