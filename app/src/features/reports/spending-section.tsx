import { CATEGORY_LABELS } from '@boat-logging/core/costs/cost-labels';
import { formatMoney } from '@boat-logging/core/costs/money';
import type { MonthReport } from '@boat-logging/core/reports/month-report';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Section, SectionBody } from '../../ui/section';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { CATEGORY_ICONS } from '../costs/category-icon';
import { MoneyText } from '../costs/money-text';

function BoatSpending({
  boat,
  currency,
  total,
  categories,
  costPerHour,
}: MonthReport['spending'][number]) {
  const colors = useColors();
  const totalMoney = { amount: total, currency };
  return (
    <>
      <ListRow
        title={boat.name}
        subtitle={
          costPerHour === null
            ? 'No time under way'
            : `${formatMoney({ amount: costPerHour, currency })} per hour under way`
        }
        trailing={<MoneyText money={totalMoney} />}
        onPress={() => router.push(`/boats/${boat.id}/costs`)}
      />
      <SectionBody>
        {categories.map(({ category, amount }) => (
          <Row key={category} gap="md" accessible>
            <Icon name={CATEGORY_ICONS[category]} />
            <Column isFlexible gap="xs">
              <Row gap="md" style={styles.labels}>
                <Text variant="caption">{CATEGORY_LABELS[category]}</Text>
                <Text variant="caption">{formatMoney({ amount, currency })}</Text>
              </Row>
              <View style={{ backgroundColor: colors.accentSurface }}>
                <View
                  style={[
                    styles.bar,
                    {
                      width: `${(100 * Number(amount)) / Number(total)}%`,
                      backgroundColor: colors.accent,
                    },
                  ]}
                />
              </View>
            </Column>
          </Row>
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
        <BoatSpending key={`${entry.boat.id} ${entry.currency}`} {...entry} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  labels: { flexWrap: 'wrap', justifyContent: 'space-between' },
  bar: { height: 6, minWidth: 2 },
});
