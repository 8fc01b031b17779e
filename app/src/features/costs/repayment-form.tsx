import type { CostDetails } from '@boat-logging/core/costs/cost';
import { getCostTitle } from '@boat-logging/core/costs/cost-labels';
import { pick } from 'es-toolkit/object';
import { Controller } from 'react-hook-form';
import { useServices } from '../../hooks/use-runtime';
import { DateField } from '../../ui/form/date-field';
import { FormScreen } from '../../ui/form/form-screen';
import { FormTextField } from '../../ui/form/text-field';
import { useSubmitForm } from '../../ui/form/use-submit-form';
import { Column } from '../../ui/layout';
import { navigateBack } from '../../ui/navigate-back';
import { Text } from '../../ui/text';
import { AmountField } from './amount-field';
import { toMoney } from './cost-form-values';
import { paymentFormSchema } from './form-schemas';
import type { Syndicate } from './queries';

interface RepaymentFormProps {
  title: string;
  syndicate: Syndicate;
  repayment: CostDetails;
  saveRepayment: (details: CostDetails) => Promise<unknown>;
}

export function RepaymentForm({ title, syndicate, repayment, saveRepayment }: RepaymentFormProps) {
  const { showToast } = useServices();
  const parentPath = `/boats/${syndicate.boat.id}/costs`;
  const form = useSubmitForm({
    schema: paymentFormSchema,
    defaultValues: pick(repayment, ['amount', 'currency', 'date', 'note']),
    onSubmit: async (values) => {
      const fixedFields = pick(repayment, ['payerId', 'category', 'split', 'period', 'weights']);
      await saveRepayment({ ...fixedFields, ...values, ...toMoney(values) });
      showToast({ kind: 'success', message: 'Repayment saved' });
      navigateBack(parentPath);
    },
  });
  return (
    <FormScreen title={title} parentPath={parentPath} form={form} submitLabel="Save repayment">
      <Column gap="xs">
        <Text role="heading" variant="title">
          {getCostTitle(repayment, syndicate.members)}
        </Text>
        <Text color="textMuted">
          Record a payment made in cash or by bank. The app moves no money.
        </Text>
      </Column>
      <Controller
        control={form.control}
        name="amount"
        render={({ field, fieldState }) => (
          <AmountField {...field} currency={repayment.currency} error={fieldState.error?.message} />
        )}
      />
      <Controller
        control={form.control}
        name="date"
        render={({ field }) => (
          <DateField label="Date" value={field.value} onChange={field.onChange} />
        )}
      />
      <FormTextField control={form.control} name="note" label="Note (optional)" />
    </FormScreen>
  );
}
