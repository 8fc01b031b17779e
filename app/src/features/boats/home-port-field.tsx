import type { HomePort } from '@boat-logging/core/boats/boat';
import { useDisclosure } from '../../hooks/use-disclosure';
import { PickerField } from '../../ui/form/picker-field';
import { PlaceSearchSheet } from '../places/place-search-sheet';

interface HomePortFieldProps {
  value: HomePort | null;
  onChange: (value: HomePort | null) => void;
}

export function HomePortField({ value, onChange }: HomePortFieldProps) {
  const sheet = useDisclosure();
  return (
    <>
      <PickerField
        label="Home port (optional)"
        placeholder="Search towns and harbours"
        icon="anchor"
        value={value?.name}
        onPress={sheet.open}
        onClear={() => onChange(null)}
      />
      {sheet.isOpen && (
        <PlaceSearchSheet
          title="Home port"
          onSelect={({ name, lat, lon }) => onChange({ name, lat, lon })}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
