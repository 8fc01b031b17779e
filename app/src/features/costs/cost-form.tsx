import type { CostDetails } from '@boat-logging/core/costs/cost';
import { parseAmount } from '@boat-logging/core/costs/parse-amount';
import { Controller, useController, useWatch } from 'react-hook-form';
import { useAccount } from '../../hooks/use-account';
import { DateField } from '../../ui/form/date-field';
import { FormScreen } from '../../ui/form/form-screen';
import { FormTextField } from '../../ui/form/text-field';
import { useSubmitForm } from '../../ui/form/use-submit-form';
import { Column, Row } from '../../ui/layout';
import { navigateBack } from '../../ui/navigate-back';
import { setShares } from './actions';
import { AmountField } from './amount-field';
import { CategoryField } from './category-field';
import { toCostDetails } from './cost-form-values';
import { createCostFormSchema, type CostFormValues } from './form-schemas';
import { InviteeWarning } from './invitee-warning';
import { MemberField } from './member-field';
import type { Syndicate } from './queries';
import { SplitField } from './split-field';
import { getNewBoatShares } from './split-values';

interface CostFormProps {
  title: string;
  syndicate: Syndicate;
  defaultValues: CostFormValues;
  saveCost: (details: CostDetails) => Promise<unknown>;
}

export function CostForm({ title, syndicate, defaultValues, saveCost }: CostFormProps) {
  const account = useAccount();
  const { boat, members, activeMemberIds } = syndicate;
  const parentPath = `/boats/${boat.id}/costs`;
  const form = useSubmitForm({
    schema: createCostFormSchema(activeMemberIds),
    defaultValues,
    onSubmit: async (values) => {
      const details = await toCostDetails(account, syndicate, values);
      const shares = getNewBoatShares(values.split, syndicate);
      // The cost is saved last, so that a retry after a failure cannot add it twice.
      if (shares !== undefined) await setShares(account, boat.id, shares);
      await saveCost(details);
      account.services.showToast({ kind: 'success', message: 'Cost saved' });
      navigateBack(parentPath);
    },
  });
  const { control } = form;
  const { value: currency, onChange: setCurrency } = useController({
    control,
    name: 'currency',
    rules: { deps: 'amount' },
  }).field;
  const [amountText, payerId] = useWatch({ control, name: ['amount', 'payerId'] });
  const { amount = '0' } = parseAmount(amountText, currency);
  const isShared = members.length > 1;

  return (
    <FormScreen title={title} parentPath={parentPath} form={form} submitLabel="Save cost">
      <Controller
        control={control}
        name="amount"
        render={({ field, fieldState }) => (
          <AmountField
            {...field}
            currency={currency}
            error={fieldState.error?.message}
            onCurrencyChange={setCurrency}
          />
        )}
      />
      <Controller
        control={control}
        name="category"
        render={({ field }) => <CategoryField value={field.value} onChange={field.onChange} />}
      />
      <FormTextField control={control} name="note" label="Note (optional)" />
      <Row gap="sm" style={{ alignItems: 'flex-start' }}>
        <Column isFlexible>
          <Controller
            control={control}
            name="date"
            render={({ field }) => (
              <DateField label="Date" value={field.value} onChange={field.onChange} />
            )}
          />
        </Column>
        {isShared && (
          <Column style={{ width: '42%' }}>
            <Controller
              control={control}
              name="payerId"
              render={({ field }) => (
                <MemberField
                  label="Paid by"
                  members={members.filter(
                    ({ userId, isActive }) => isActive || userId === field.value,
                  )}
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          </Column>
        )}
      </Row>
      {isShared && (
        <Controller
          control={control}
          name="split"
          render={({ field, fieldState }) => (
            <SplitField
              syndicate={syndicate}
              payment={{ payerId, amount, currency }}
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <InviteeWarning boatId={boat.id} />
    </FormScreen>
  );
}
