import { SHARE_HOURS } from '@boat-logging/core/sharing/share-link';
import { HOUR_MS } from '@boat-logging/core/time/durations';
import { Row, RowContent } from '../../ui/layout';
import { RadioRow } from '../../ui/list-row';
import { Section, SectionBody } from '../../ui/section';
import { SegmentedControl } from '../../ui/segmented-control';
import { Stepper } from '../../ui/stepper';
import { Text } from '../../ui/text';
import { formatDayTime } from './share-labels';
import { useLocalClock } from './use-local-clock';

/** A number of hours, or the kind of a link without an expiry time. */
export type ShareDuration = number | 'untilTripEnd' | 'floatPlan';

export const DEFAULT_SHARE_HOURS = 6;

const HOUR_OPTIONS = [SHARE_HOURS.min, DEFAULT_SHARE_HOURS, 12, 24, SHARE_HOURS.max].map(
  (hours) => ({ value: hours, label: `${hours} h` }),
);

interface DurationSectionProps {
  value: ShareDuration;
  isRecording: boolean;
  hasFloatPlan: boolean;
  onChange: (value: ShareDuration) => void;
}

export function DurationSection({
  value,
  isRecording,
  hasFloatPlan,
  onChange,
}: DurationSectionProps) {
  const clock = useLocalClock();
  return (
    <Section title="Share my position for">
      <SectionBody>
        <SegmentedControl<ShareDuration>
          label="Duration"
          options={HOUR_OPTIONS}
          value={value}
          onChange={onChange}
        />
        {typeof value === 'number' && (
          <Row>
            <RowContent
              trailing={
                <Stepper
                  label="hours"
                  value={value}
                  unit="h"
                  step={1}
                  {...SHARE_HOURS}
                  onChange={onChange}
                />
              }
            >
              <Text color="textMuted">
                {`Ends at ${formatDayTime(clock.now + value * HOUR_MS, clock)}`}
              </Text>
            </RowContent>
          </Row>
        )}
      </SectionBody>
      {isRecording && (
        <RadioRow
          title="Until trip end"
          subtitle="Stop or Auto-Stop ends the link"
          isChecked={value === 'untilTripEnd'}
          onPress={() => onChange('untilTripEnd')}
        />
      )}
      {!hasFloatPlan && (
        <RadioRow
          title="Until I check in"
          subtitle="A float plan: alerts someone if you're late"
          isChecked={value === 'floatPlan'}
          onPress={() => onChange('floatPlan')}
        />
      )}
    </Section>
  );
}
