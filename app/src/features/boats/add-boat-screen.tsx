import { useAccount } from '../../hooks/use-account';
import { useQuery } from '../../hooks/use-observable';
import { navigateBack } from '../../ui/navigate-back';
import { SectionHeader } from '../../ui/section';
import { ReceivedInvitations } from '../members/received-invitations';
import { createBoat } from './actions';
import { BoatForm } from './boat-form';
import { observeBoats } from './queries';

export function AddBoatScreen() {
  const account = useAccount();
  const hasNoBoats = useQuery(observeBoats)?.length === 0;
  return (
    <BoatForm
      title="Add Boat"
      banner={
        hasNoBoats && (
          <ReceivedInvitations
            footer={<SectionHeader title="Or add your own boat" />}
            onJoin={() => navigateBack('/boats')}
          />
        )
      }
      initialDetails={{ name: '', type: 'sail', lengthM: null, homePort: null }}
      canInvite
      saveBoat={(details) => createBoat(account, details)}
    />
  );
}
