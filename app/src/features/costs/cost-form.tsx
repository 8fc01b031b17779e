import type { CostDetails } from '@boat-logging/core/costs/cost';
import { parseAmount } from '@boat-logging/core/costs/parse-amount';
import { Controller, useWatch } from 'react-hook-form';
import { useAccount } from '../../hooks/use-account';
import { DateField } from '../../ui/form/date-field';
import { FormScreen } from '../../ui/form/form-screen';
import { FormTextField } from '../../ui/form/text-field';
import { useSubmitForm } from '../../ui/form/use-submit-form';
import { navigateBack } from '../../ui/navigate-back';
import { setShares } from './actions';
import { AmountField } from './amount-field';
import { CategoryField } from './category-field';
import { toCostDetails } from './cost-form-values';
import { FieldCell, FieldRow } from '../../ui/form/form-layout';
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
  const [amountText, currency, payerId] = useWatch({
    control,
    name: ['amount', 'currency', 'payerId'],
  });
  const { amount = '0' } = parseAmount(amountText, currency);
  const isShared = members.length > 1;
  const payers = members.filter(({ userId, isActive }) => isActive || userId === payerId);

  return (
    <FormScreen title={title} parentPath={parentPath} form={form} submitLabel="Save cost">
      <AmountField control={control} name="amount" currencyName="currency" />
      <Controller
        control={control}
        name="category"
        render={({ field }) => <CategoryField value={field.value} onChange={field.onChange} />}
      />
      <FormTextField control={control} name="note" label="Note (optional)" />
      <FieldRow>
        <FieldCell>
          <Controller
            control={control}
            name="date"
            render={({ field }) => (
              <DateField label="Date" value={field.value} onChange={field.onChange} />
            )}
          />
        </FieldCell>
        {isShared && (
          <FieldCell>
            <Controller
              control={control}
              name="payerId"
              render={({ field }) => (
                <MemberField
                  label="Paid by"
                  members={payers}
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          </FieldCell>
        )}
      </FieldRow>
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
      <InviteeWarning
        boatId={boat.id}
        message="They have no part in this cost. To include them, change its split after they join."
      />
    </FormScreen>
  );
}
