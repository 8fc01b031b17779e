import type { Boat, BoatDetails } from '@boat-logging/core/boats/boat';
import { useState } from 'react';
import { useAccount } from '../../hooks/use-account';
import { getChangedFields } from '../../ui/form/changed-fields';
import { updateBoat } from './actions';
import { BoatForm } from './boat-form';
import { BoatLoader } from './boat-loader';

function EditBoatForm({ boat }: { boat: Boat }) {
  const account = useAccount();
  const [initialBoat] = useState(boat);

  async function saveBoat(details: BoatDetails) {
    await updateBoat(account, boat.id, getChangedFields(initialBoat, details));
    return boat.id;
  }

  return (
    <BoatForm
      title="Edit Boat"
      initialDetails={initialBoat}
      canInvite={boat.ownerId === account.userId}
      saveBoat={saveBoat}
    />
  );
}

export function EditBoatScreen() {
  return <BoatLoader render={(boat) => <EditBoatForm boat={boat} />} />;
}
