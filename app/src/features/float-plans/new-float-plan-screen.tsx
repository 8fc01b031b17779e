import { formatDuration } from '@boat-logging/core/format/time';
import { GRACE_MINUTES, PEOPLE_ABOARD } from '@boat-logging/core/sharing/share-link';
import { HOUR_MS, MINUTE_MS } from '@boat-logging/core/time/durations';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { Controller } from 'react-hook-form';
import { useAccount } from '../../hooks/use-account';
import { useQuery } from '../../hooks/use-observable';
import { LoadingState } from '../../ui/empty-state';
import { Field } from '../../ui/form/field';
import { FormScreen } from '../../ui/form/form-screen';
import { FormTextField } from '../../ui/form/text-field';
import { useSubmitForm } from '../../ui/form/use-submit-form';
import { Row } from '../../ui/layout';
import { SegmentedControl } from '../../ui/segmented-control';
import { Stepper } from '../../ui/stepper';
import { EMAIL_INPUT_PROPS } from '../accounts/input-props';
import { startLiveShare } from '../sharing/actions';
import { SafetyNote } from '../sharing/safety-note';
import { DueTimeField } from './due-time-field';
import { createFloatPlanSchema, roundUpDueTime } from './form-schemas';
import { observeLatestFloatPlan, type FloatPlan } from './queries';

const DEFAULT_DURATION_MS = 4 * HOUR_MS;
const GRACE_OPTIONS = [GRACE_MINUTES.min, 30, GRACE_MINUTES.default, 120, GRACE_MINUTES.max].map(
  (minutes) => ({ value: minutes, label: formatDuration(minutes * MINUTE_MS) }),
);

interface FloatPlanFormProps {
  boatId: string;
  showSpeed: boolean;
  showWeather: boolean;
  previousPlan: FloatPlan | null;
}

function FloatPlanForm({ boatId, previousPlan, ...contents }: FloatPlanFormProps) {
  const account = useAccount();
  const { clock } = account.services;
  const form = useSubmitForm({
    schema: createFloatPlanSchema(clock),
    defaultValues: {
      dueAt: roundUpDueTime(clock.now() + DEFAULT_DURATION_MS),
      graceMinutes: GRACE_MINUTES.default,
      contactEmail: previousPlan?.options.contactEmail ?? '',
      peopleAboard: PEOPLE_ABOARD.min,
      plan: '',
    },
    onSubmit: async ({ dueAt, ...details }) => {
      const options = { kind: 'floatPlan', ...details, ...contents } as const;
      const link = await startLiveShare(account, { boatId, options, dueAt });
      // Back then leads to Track and its Start button, not to Track Me.
      router.dismissAll();
      router.push(`/float-plans/${link.id}`);
    },
  });

  return (
    <FormScreen
      title="New Float Plan"
      parentPath="/track-me"
      form={form}
      submitLabel="Arm float plan"
    >
      <SafetyNote introduction="If you don't check in, we email your last position to someone ashore." />
      <Controller
        control={form.control}
        name="dueAt"
        render={({ field, fieldState }) => (
          <DueTimeField
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={form.control}
        name="contactEmail"
        {...EMAIL_INPUT_PROPS}
        label="Contact's email"
        hint="They get the plan and its link now."
        autoComplete="off"
      />
      <Controller
        control={form.control}
        name="graceMinutes"
        render={({ field }) => (
          <Field label="Alert them if I'm late by">
            <SegmentedControl
              label="Alert them if I'm late by"
              options={GRACE_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <Controller
        control={form.control}
        name="peopleAboard"
        render={({ field }) => (
          <Field label="People aboard">
            <Row>
              <Stepper
                label="people aboard"
                unit=""
                step={1}
                {...PEOPLE_ABOARD}
                value={field.value}
                onChange={field.onChange}
              />
            </Row>
          </Field>
        )}
      />
      <FormTextField
        control={form.control}
        name="plan"
        label="Plan (optional)"
        placeholder="Route, stops, hull colour, radio, where the car is"
        hint="Anyone with the link can read this."
        multiline
      />
    </FormScreen>
  );
}

export function NewFloatPlanScreen() {
  const { boatId, showSpeed, showWeather } = useLocalSearchParams<{
    boatId?: string;
    showSpeed?: string;
    showWeather?: string;
  }>();
  const previousPlan = useQuery(observeLatestFloatPlan);
  if (!boatId) return <Redirect href="/track-me" />;
  if (previousPlan === undefined) return <LoadingState />;
  return (
    <FloatPlanForm
      boatId={boatId}
      showSpeed={showSpeed === 'true'}
      showWeather={showWeather === 'true'}
      previousPlan={previousPlan}
    />
  );
}
