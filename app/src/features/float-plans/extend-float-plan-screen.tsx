import { HOUR_MS } from '@boat-logging/core/time/durations';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useAccount } from '../../hooks/use-account';
import { Field } from '../../ui/form/field';
import { FormScreen } from '../../ui/form/form-screen';
import { useSubmitForm } from '../../ui/form/use-submit-form';
import { navigateBack } from '../../ui/navigate-back';
import { SegmentedControl } from '../../ui/segmented-control';
import { extendFloatPlan } from '../sharing/actions';
import { DueTimeField } from './due-time-field';
import { FloatPlanLoader } from './float-plan-loader';
import { createExtensionSchema } from './form-schemas';
import type { FloatPlan } from './queries';

const EXTENSION_HOURS = [1, 2, 4, 24];

function ExtensionForm({ plan }: { plan: FloatPlan }) {
  const account = useAccount();
  const { clock } = account.services;
  const planPath = `/float-plans/${plan.id}`;
  // A skipper who is already late extends from now.
  const [startTime] = useState(() => Math.max(plan.dueAt, clock.now()));
  const options = EXTENSION_HOURS.map((hours) => ({
    value: startTime + hours * HOUR_MS,
    label: `${hours} h`,
  }));
  const form = useSubmitForm({
    schema: createExtensionSchema(clock, plan.dueAt),
    defaultValues: { dueAt: startTime + HOUR_MS },
    onSubmit: async ({ dueAt }) => {
      await extendFloatPlan(account, plan.id, dueAt);
      navigateBack(planPath);
    },
  });

  return (
    <FormScreen
      title="Extend Float Plan"
      parentPath={planPath}
      form={form}
      submitLabel="Set due time"
    >
      <Controller
        control={form.control}
        name="dueAt"
        render={({ field, fieldState }) => (
          <>
            <Field label="Extend by">
              <SegmentedControl
                label="Extend by"
                options={options}
                value={field.value}
                onChange={field.onChange}
              />
            </Field>
            <DueTimeField
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          </>
        )}
      />
    </FormScreen>
  );
}

export function ExtendFloatPlanScreen() {
  return <FloatPlanLoader render={(plan) => <ExtensionForm plan={plan} />} />;
}
