import { formatAmount, type Money } from '@boat-logging/core/costs/money';
import { Text } from '../../ui/text';
import { maxFontScales } from '../../ui/theme';

export function MoneyText({ money }: { money: Money }) {
  return (
    <Text variant="figureSmall">
      {formatAmount(money)}
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={maxFontScales.figureSmall}>
        {` ${money.currency}`}
      </Text>
    </Text>
  );
}
