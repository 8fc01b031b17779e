import type { GridChart } from '@boat-logging/core/chart/grid-chart';
import { CHART_FONT_SIZE, type ChartLabel } from '@boat-logging/core/chart/label';
import { memo } from 'react';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';
import { fonts, getSpeedBandColor, useColors } from '../../ui/theme';

function Label({ label, color }: { label: ChartLabel; color: string }) {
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

interface GridChartDrawingProps {
  chart: GridChart;
  width: number;
  height: number;
  trackWidth: number;
}

export const GridChartDrawing = memo(function GridChartDrawing({
  chart,
  width,
  height,
  trackWidth,
}: GridChartDrawingProps) {
  const colors = useColors();
  const { graticule, places, scaleBar } = chart;
  return (
    <Svg aria-hidden width={width} height={height} fill="none">
      <Path d={graticule.path} stroke={colors.graticule} />
      {graticule.labels.map((label, index) => (
        <Label key={index} label={label} color={colors.textMuted} />
      ))}
      <G
        stroke={colors.accent}
        strokeWidth={trackWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={chart.trackPath} />
        {chart.speedBandPaths.map(({ speedBand, path }) => (
          <Path key={speedBand} d={path} stroke={getSpeedBandColor(colors, speedBand)} />
        ))}
        <Path d={chart.gapPath} strokeDasharray={[trackWidth, trackWidth * 2.5]} />
      </G>
      {places.map(({ dot, label }, index) => (
        <G key={index}>
          {dot && <Circle cx={dot.x} cy={dot.y} r={2.5} fill={colors.textMuted} />}
          <Label label={label} color={colors.text} />
        </G>
      ))}
      {scaleBar && (
        <G>
          <Path d={scaleBar.path} stroke={colors.text} strokeWidth={1.5} />
          <Label label={scaleBar.label} color={colors.text} />
        </G>
      )}
    </Svg>
  );
});
