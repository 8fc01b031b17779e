import { formatDate, formatDuration } from '@boat-logging/core/format/time';
import type { MonthReport } from '@boat-logging/core/reports/month-report';
import { HOUR_MS } from '@boat-logging/core/time/durations';
import { range } from 'es-toolkit/math';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { Text } from '../../ui/text';
import { typography, useColors } from '../../ui/theme';

const PLOT_HEIGHT = 132;
/** The plot with its labels. Reserved before the width is measured, so that nothing below moves. */
const CHART_HEIGHT = PLOT_HEIGHT + 34;
const Y_LABEL_WIDTH = 36;
const DAY_LABEL_WIDTH = 28;
const SECTION_COUNT = 3;
const MIN_BAR_HEIGHT = 3;
const BAR_WIDTH_RATIO = 0.7;
const LABELLED_DAYS = [1, 5, 10, 15, 20, 25, 30];

type Days = MonthReport['days'];

function describeDays(days: Days): string {
  const descriptions = days
    .filter((day) => day.durationMs > 0)
    .map((day) => `${formatDate(day.date)}: ${formatDuration(day.durationMs)}`);
  return ['Bar chart of hours per day', ...descriptions].join('. ');
}

/** The chart's own label is as narrow as its bar, and would truncate two digits. */
function DayLabel({ dayOfMonth }: { dayOfMonth: number }) {
  if (!LABELLED_DAYS.includes(dayOfMonth)) return null;
  return (
    <Text
      variant="caption"
      color="textMuted"
      isCentered
      allowFontScaling={false}
      style={styles.dayLabel}
    >
      {dayOfMonth}
    </Text>
  );
}

function SizedChart({ days, width }: { days: Days; width: number }) {
  const colors = useColors();
  const dayHours = days.map((day) => day.durationMs / HOUR_MS);
  const stepHours = Math.ceil(Math.max(1, ...dayHours) / SECTION_COUNT);
  const maxHours = stepHours * SECTION_COUNT;
  const minVisibleHours = (maxHours * MIN_BAR_HEIGHT) / PLOT_HEIGHT;
  const bars = dayHours.map((hours, index) => ({
    value: hours > 0 ? Math.max(hours, minVisibleHours) : 0,
    labelComponent: () => <DayLabel dayOfMonth={index + 1} />,
  }));
  const plotWidth = width - Y_LABEL_WIDTH;
  // The extra slot is the margin for the first and last day labels.
  const slotWidth = plotWidth / (days.length + 1);
  return (
    <BarChart
      data={bars}
      width={plotWidth}
      height={PLOT_HEIGHT}
      barWidth={slotWidth * BAR_WIDTH_RATIO}
      spacing={slotWidth * (1 - BAR_WIDTH_RATIO)}
      initialSpacing={slotWidth / 2}
      endSpacing={0}
      noOfSections={SECTION_COUNT}
      maxValue={maxHours}
      frontColor={colors.accent}
      rulesType="solid"
      rulesColor={colors.border}
      xAxisColor={colors.controlBorder}
      yAxisThickness={0}
      yAxisLabelWidth={Y_LABEL_WIDTH}
      yAxisLabelTexts={range(SECTION_COUNT + 1).map((index) => `${index * stepHours} h`)}
      yAxisTextStyle={{ ...typography.caption, color: colors.textMuted }}
      allowFontScaling={false}
      disableScroll
      disablePress
    />
  );
}

export function HoursChart({ days }: { days: Days }) {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={describeDays(days)}
      style={styles.chart}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View aria-hidden>{width > 0 && <SizedChart days={days} width={width} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, overflow: 'hidden' },
  dayLabel: { width: DAY_LABEL_WIDTH, alignSelf: 'center' },
});
