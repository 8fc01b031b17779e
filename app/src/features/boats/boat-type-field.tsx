import { BOAT_TYPES, type BoatType } from '@boat-logging/core/boats/boat';
import { BOAT_TYPE_LABELS } from '@boat-logging/core/boats/boat-labels';
import { BoatProfile } from './boat-profile';
import { TileField } from '../../ui/form/tile-field';

export function BoatTypeField(props: { value: BoatType; onChange: (type: BoatType) => void }) {
  return (
    <TileField
      {...props}
      label="Type"
      options={BOAT_TYPES}
      optionLabels={BOAT_TYPE_LABELS}
      columnCount={3}
      renderIcon={(type, isSelected) => (
        <BoatProfile type={type} width={72} isOnPanel={isSelected} />
      )}
    />
  );
}
