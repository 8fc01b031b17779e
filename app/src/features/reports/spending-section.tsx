import { CATEGORY_LABELS } from '@boat-logging/core/costs/cost-labels';
import { formatMoney } from '@boat-logging/core/costs/money';
import type { MonthReport } from '@boat-logging/core/reports/month-report';
import { getSpendingLines } from '@boat-logging/core/reports/report-labels';
import { router } from 'expo-router';
import { ListRow } from '../../ui/list-row';
import { Section, SectionBody } from '../../ui/section';
import { Text } from '../../ui/text';
import { MoneyText } from '../costs/money-text';
import { ProportionBar } from './proportion-bar';

function BoatSpending({ spending }: { spending: MonthReport['spending'][number] }) {
  const { boat, currency, total, categories } = spending;
  return (
    <>
      <ListRow
        title={boat.name}
        trailing={<MoneyText money={{ amount: total, currency }} />}
        onPress={() => router.push(`/boats/${boat.id}/costs`)}
      >
        {getSpendingLines(spending).map((line) => (
          <Text key={line} variant="caption" color="textMuted">
            {line}
          </Text>
        ))}
      </ListRow>
      <SectionBody>
        {categories.map(({ category, amount }) => (
          <ProportionBar
            key={category}
            label={CATEGORY_LABELS[category]}
            valueText={formatMoney({ amount, currency })}
            value={Number(amount)}
            total={Number(total)}
          />
        ))}
      </SectionBody>
    </>
  );
}

export function SpendingSection({ spending }: Pick<MonthReport, 'spending'>) {
  if (spending.length === 0) return null;
  return (
    <Section title="Spending">
      {spending.map((entry) => (
        <BoatSpending key={`${entry.boat.id} ${entry.currency}`} spending={entry} />
      ))}
    </Section>
  );
}
