import { describeBalances } from '@boat-logging/core/costs/cost-labels';
import { costRoutes } from '@boat-logging/core/costs/routes';
import { useServerQuery } from '../../hooks/use-server-query';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';

/** The user's open balances on boats that they have left. Renders nothing if there are none. */
export function FormerBalances() {
  const { data } = useServerQuery(costRoutes.getFormerBalances, {});
  if (!data || data.boats.length === 0) return null;
  return (
    <Section title="Boats you no longer share">
      {data.boats.map(({ id, name, balances }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={describeBalances(balances)}
          leading={<Icon name="cash-multiple" />}
        />
      ))}
      <Column padding="lg">
        <Text variant="caption" color="textMuted">
          To settle up, ask one of the co-owners to record the repayment.
        </Text>
      </Column>
    </Section>
  );
}
