import type { Balance } from '@boat-logging/core/costs/balances';
import { getSettlements, type Settlement } from '@boat-logging/core/costs/settlements';
import { partition, sortBy } from 'es-toolkit/array';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAccount } from '../../hooks/use-account';
import { useQuery } from '../../hooks/use-observable';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ScreenFooter, ScreenScrollView } from '../../ui/screen';
import { Section } from '../../ui/section';
import { observeDefaultCurrency, type Syndicate } from './queries';
import { SettlementRow } from './settlement-row';

function openSettleUp(boatId: string, settlement: Partial<Settlement>) {
  router.push({ pathname: `/boats/${boatId}/costs/settle`, params: { ...settlement } });
}

interface SettlementSectionProps {
  title: string;
  settlements: Settlement[];
  syndicate: Syndicate;
}

function SettlementSection({ title, settlements, syndicate }: SettlementSectionProps) {
  if (settlements.length === 0) return null;
  return (
    <Section title={title}>
      {settlements.map((settlement) => (
        <SettlementRow
          key={`${settlement.currency} ${settlement.payerId} ${settlement.recipientId}`}
          settlement={settlement}
          members={syndicate.members}
          onPress={() => openSettleUp(syndicate.boat.id, settlement)}
        />
      ))}
    </Section>
  );
}

/** Opens Settle Up for a payment that the app has not suggested. */
function RecordRepaymentButton({ syndicate: { boat, members } }: { syndicate: Syndicate }) {
  const payerId = useAccount().userId;
  const recipientId = members.find(({ isSelf }) => !isSelf)?.userId;
  const currency = useQuery(observeDefaultCurrency, boat.id);
  return (
    <Button
      label="Record a repayment"
      icon="swap-horizontal"
      variant="secondary"
      isDisabled={currency === undefined}
      onPress={() => openSettleUp(boat.id, { payerId, recipientId, currency })}
    />
  );
}

interface BalancesViewProps {
  syndicate: Syndicate;
  balances: Balance[];
  header: ReactNode;
}

export function BalancesView({ syndicate, balances, header }: BalancesViewProps) {
  const account = useAccount();
  const settlements = sortBy(getSettlements(balances), [
    'currency',
    ({ payerId }) => syndicate.members.findIndex(({ userId }) => userId === payerId),
  ]);
  const [ownSettlements, otherSettlements] = partition(settlements, ({ payerId, recipientId }) =>
    [payerId, recipientId].includes(account.userId),
  );
  return (
    <>
      <ScreenScrollView>
        {header}
        <SettlementSection
          title="Yours to settle"
          settlements={ownSettlements}
          syndicate={syndicate}
        />
        <SettlementSection
          title="Among the others"
          settlements={otherSettlements}
          syndicate={syndicate}
        />
        {settlements.length === 0 && (
          <EmptyState
            icon="check-circle-outline"
            title="All settled up"
            message="Nobody owes anything."
          />
        )}
      </ScreenScrollView>
      <ScreenFooter>
        <RecordRepaymentButton syndicate={syndicate} />
      </ScreenFooter>
    </>
  );
}
