import { useAccount } from '../../hooks/use-account';
import { createBoat } from './actions';
import { BoatForm } from './boat-form';

export function AddBoatScreen() {
  const account = useAccount();
  return (
    <BoatForm
      title="Add Boat"
      initialDetails={{ name: '', type: 'sail', lengthM: null, homePort: null }}
      saveBoat={(details) => createBoat(account, details)}
    />
  );
}
