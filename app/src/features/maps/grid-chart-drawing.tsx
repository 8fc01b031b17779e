import type { GridChart } from '@boat-logging/core/chart/grid-chart';
import { memo } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { getSpeedBandColor, useColors } from '../../ui/theme';
import { ChartText } from './chart-text';
import { LINE_WIDTHS } from './track-lines';

interface GridChartDrawingProps {
  chart: GridChart;
  width: number;
  height: number;
  trackWidth?: number;
}

export const GridChartDrawing = memo(function GridChartDrawing({
  chart,
  width,
  height,
  trackWidth = LINE_WIDTHS.plain,
}: GridChartDrawingProps) {
  const colors = useColors();
  const { graticule, places, scaleBar, speedBandPaths } = chart;
  const casingPath = speedBandPaths.map(({ path }) => path).join('');
  return (
    <Svg aria-hidden width={width} height={height} fill="none">
      <Path d={graticule.path} stroke={colors.graticule} />
      {graticule.labels.map((label, index) => (
        <ChartText key={index} label={label} color={colors.textMuted} />
      ))}
      <G
        stroke={colors.accent}
        strokeWidth={trackWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={chart.trackPath} />
        <Path d={chart.gapPath} strokeDasharray={[trackWidth, trackWidth * 2.5]} />
        <Path d={casingPath} stroke={colors.panel} strokeWidth={LINE_WIDTHS.casing} />
        {speedBandPaths.map(({ speedBand, path }) => (
          <Path
            key={speedBand}
            d={path}
            stroke={getSpeedBandColor(colors, speedBand)}
            strokeWidth={LINE_WIDTHS.speedBand}
          />
        ))}
      </G>
      {places.map(({ dot, label }, index) => (
        <G key={index}>
          {dot && <Circle cx={dot.x} cy={dot.y} r={2.5} fill={colors.textMuted} />}
          <ChartText label={label} color={colors.text} />
        </G>
      ))}
      {scaleBar && (
        <G>
          <Path d={scaleBar.path} stroke={colors.text} strokeWidth={1.5} />
          <ChartText label={scaleBar.label} color={colors.text} />
        </G>
      )}
    </Svg>
  );
});
