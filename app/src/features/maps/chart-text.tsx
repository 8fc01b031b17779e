import { CHART_FONT_SIZE, type ChartLabel } from '@boat-logging/core/chart/label';
import { Text } from 'react-native-svg';
import { fonts } from '../../ui/theme';

export function ChartText({ label, color }: { label: ChartLabel; color: string }) {
  return (
    <Text
      transform={`translate(${label.x} ${label.y})`}
      textAnchor={label.anchor}
      fill={color}
      fontFamily={fonts.medium}
      fontSize={CHART_FONT_SIZE}
    >
      {label.text}
    </Text>
  );
}
