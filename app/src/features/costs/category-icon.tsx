import type { CostDetails } from '@boat-logging/core/costs/cost';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../ui/icon';
import { radius, useColors } from '../../ui/theme';

export const CATEGORY_ICONS: Record<CostDetails['category'], IconName> = {
  fuel: 'gas-station-outline',
  mooring: 'anchor',
  maintenance: 'wrench-outline',
  other: 'tag-outline',
  repayment: 'swap-horizontal',
};

/** Spending has a tinted tile and a repayment has none. */
export function CategoryIcon({ category }: Pick<CostDetails, 'category'>) {
  const colors = useColors();
  const isSpending = category !== 'repayment';
  return (
    <View style={[styles.tile, isSpending && { backgroundColor: colors.accentSurface }]}>
      <Icon name={CATEGORY_ICONS[category]} color={isSpending ? 'accent' : 'textMuted'} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
