import { formatAmount, type Money } from '@boat-logging/core/costs/money';
import { Text } from '../../ui/text';

/** Leaves room for the row's title at the largest text sizes. */
const MAX_FONT_SCALE = 1.3;

export function MoneyText({ money }: { money: Money }) {
  return (
    <Text variant="figureSmall" maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {formatAmount(money)}
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {` ${money.currency}`}
      </Text>
    </Text>
  );
}
