import { formatCount } from '@boat-logging/core/format/count';
import { formatDate, formatDuration } from '@boat-logging/core/format/time';
import type { MonthReport } from '@boat-logging/core/reports/month-report';
import { maxBy } from 'es-toolkit/array';
import { Section, SectionBody } from '../../ui/section';
import { Text } from '../../ui/text';
import { HoursChart } from './hours-chart';

export function HoursSection({ days }: Pick<MonthReport, 'days'>) {
  const activeDays = days.filter((day) => day.durationMs > 0);
  const longestDay = maxBy(activeDays, (day) => day.durationMs);
  if (!longestDay) return null;
  return (
    <Section title="Hours per day" detail={`${formatCount(activeDays.length, 'day')} on the water`}>
      <SectionBody>
        <HoursChart days={days} />
        <Text variant="caption" color="textMuted">
          {`Longest day: ${formatDate(longestDay.date)}, ${formatDuration(longestDay.durationMs)}`}
        </Text>
      </SectionBody>
    </Section>
  );
}
