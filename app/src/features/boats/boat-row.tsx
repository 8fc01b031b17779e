import type { Boat } from '@boat-logging/core/boats/boat';
import { describeBoat } from '@boat-logging/core/boats/boat-labels';
import { ListRow, type ListRowProps } from '../../ui/list-row';
import { BoatProfile } from './boat-profile';

export const BOAT_PROFILE_WIDTH = 64;

interface BoatRowProps extends Pick<ListRowProps, 'trailing' | 'isChecked'> {
  boat: Boat;
  onPress: () => void;
}

export function BoatRow({ boat, ...row }: BoatRowProps) {
  return (
    <ListRow
      title={boat.name}
      subtitle={describeBoat(boat)}
      leading={<BoatProfile type={boat.type} width={BOAT_PROFILE_WIDTH} />}
      {...row}
    />
  );
}
