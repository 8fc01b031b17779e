import { router } from 'expo-router';
import { useAccount } from '../../hooks/use-account';
import { useQuery } from '../../hooks/use-observable';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { observeDefaultCurrency, type Syndicate } from './queries';

/** Opens Settle Up for a payment that the app has not suggested. */
export function RecordRepaymentRow({ syndicate: { boat, members } }: { syndicate: Syndicate }) {
  const { userId } = useAccount();
  const currency = useQuery(observeDefaultCurrency, boat.id);
  const recipient = members.find((member) => member.userId !== userId);
  if (!recipient || !currency) return null;
  const params = { payerId: userId, recipientId: recipient.userId, currency };
  return (
    <ListRow
      title="Record a repayment"
      leading={<Icon name="swap-horizontal" color="accent" />}
      onPress={() => router.push({ pathname: `/boats/${boat.id}/costs/settle`, params })}
    />
  );
}
