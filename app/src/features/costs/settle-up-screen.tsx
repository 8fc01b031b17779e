import { buildRepayment, type Settlement } from '@boat-logging/core/costs/settlements';
import { useLocalSearchParams } from 'expo-router';
import { useAccount } from '../../hooks/use-account';
import { createCost } from './actions';
import { SyndicateLoader } from './loaders';
import { RepaymentForm } from './repayment-form';
import { getToday } from './today';

export function SettleUpScreen() {
  const account = useAccount();
  const params = useLocalSearchParams<Omit<Settlement, 'amount'> & { amount?: string }>();
  const repayment = buildRepayment({ amount: '', ...params }, getToday(account.services.clock));
  return (
    <SyndicateLoader
      render={(syndicate) => (
        <RepaymentForm
          title="Settle Up"
          syndicate={syndicate}
          repayment={repayment}
          saveRepayment={(details) => createCost(account, syndicate.boat.id, details)}
        />
      )}
    />
  );
}
