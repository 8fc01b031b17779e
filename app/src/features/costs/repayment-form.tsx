import type { CostDetails } from '@boat-logging/core/costs/cost';
import { buildRepayment } from '@boat-logging/core/costs/settlements';
import { pick } from 'es-toolkit/object';
import { Controller } from 'react-hook-form';
import { useServices } from '../../hooks/use-runtime';
import { DateField } from '../../ui/form/date-field';
import { FormScreen } from '../../ui/form/form-screen';
import { FormTextField } from '../../ui/form/text-field';
import { useSubmitForm } from '../../ui/form/use-submit-form';
import { navigateBack } from '../../ui/navigate-back';
import { Text } from '../../ui/text';
import { AmountField } from './amount-field';
import { toMoney } from './cost-form-values';
import { repaymentFormSchema } from './form-schemas';
import { MemberField } from './member-field';
import type { Syndicate } from './queries';

const MEMBER_FIELDS = [
  { name: 'payerId', label: 'Paid by' },
  { name: 'recipientId', label: 'Paid to' },
] as const;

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
    schema: repaymentFormSchema,
    defaultValues: {
      ...pick(repayment, ['payerId', 'amount', 'currency', 'date', 'note']),
      recipientId: repayment.weights[0]?.userId,
    },
    onSubmit: async (values) => {
      const { payerId, recipientId, date, note } = values;
      const settlement = { payerId, recipientId, ...toMoney(values) };
      await saveRepayment({ ...buildRepayment(settlement, date), note });
      showToast({ kind: 'success', message: 'Repayment saved' });
      navigateBack(parentPath);
    },
  });
  return (
    <FormScreen title={title} parentPath={parentPath} form={form} submitLabel="Save repayment">
      <Text color="textMuted">
        Record a payment made in cash or by bank. The app moves no money.
      </Text>
      {MEMBER_FIELDS.map(({ name, label }) => (
        <Controller
          key={name}
          control={form.control}
          name={name}
          rules={{ deps: 'recipientId' }}
          render={({ field, fieldState }) => (
            <MemberField
              label={label}
              members={syndicate.members}
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      ))}
      <AmountField control={form.control} name="amount" currencyName="currency" />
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
