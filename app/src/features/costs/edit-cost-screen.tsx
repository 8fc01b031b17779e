import type { CostDetails } from '@boat-logging/core/costs/cost';
import { Redirect } from 'expo-router';
import { useAccount } from '../../hooks/use-account';
import { updateCost } from './actions';
import { CostForm } from './cost-form';
import { toCostFormValues } from './cost-form-values';
import { CostLoader } from './loaders';
import type { SyndicateCost } from './queries';
import { RepaymentForm } from './repayment-form';

function EditCost({ cost, syndicate }: SyndicateCost) {
  const account = useAccount();
  const { category } = cost;
  const saveCost = (details: CostDetails) => updateCost(account, cost.id, details);

  if (cost.authorId !== account.userId) return <Redirect href={`/costs/${cost.id}`} />;
  if (category === 'repayment') {
    return (
      <RepaymentForm
        title="Edit Repayment"
        syndicate={syndicate}
        repayment={cost}
        saveRepayment={saveCost}
      />
    );
  }
  return (
    <CostForm
      title="Edit Cost"
      syndicate={syndicate}
      defaultValues={toCostFormValues({ ...cost, category }, syndicate.boat)}
      saveCost={saveCost}
    />
  );
}

export function EditCostScreen() {
  return <CostLoader render={(record) => <EditCost {...record} />} />;
}
