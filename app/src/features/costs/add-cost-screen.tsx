import { useAccount } from '../../hooks/use-account';
import { useQuery } from '../../hooks/use-observable';
import { LoadingState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { createCost } from './actions';
import { CostForm } from './cost-form';
import { createCostFormValues } from './cost-form-values';
import { SyndicateLoader } from './loaders';
import { observeDefaultCurrency, type Syndicate } from './queries';

const TITLE = 'Add Cost';

function AddCost({ syndicate }: { syndicate: Syndicate }) {
  const account = useAccount();
  const { boat } = syndicate;
  const currency = useQuery(observeDefaultCurrency, boat.id);
  if (currency === undefined) {
    return (
      <Screen title={TITLE} parentPath={`/boats/${boat.id}/costs`}>
        <LoadingState />
      </Screen>
    );
  }
  return (
    <CostForm
      title={TITLE}
      syndicate={syndicate}
      defaultValues={createCostFormValues(account, boat, currency)}
      saveCost={(details) => createCost(account, boat.id, details)}
    />
  );
}

export function AddCostScreen() {
  return <SyndicateLoader render={(syndicate) => <AddCost syndicate={syndicate} />} />;
}
