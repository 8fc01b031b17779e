import { areSharesStale, parseShares, toShareTexts } from '@boat-logging/core/costs/shares';
import { Controller } from 'react-hook-form';
import { useAccount } from '../../hooks/use-account';
import { FormScreen } from '../../ui/form/form-screen';
import { useSubmitForm } from '../../ui/form/use-submit-form';
import { navigateBack } from '../../ui/navigate-back';
import { Text } from '../../ui/text';
import { setShares } from './actions';
import { createSharesFormSchema } from './form-schemas';
import { InviteeWarning } from './invitee-warning';
import { SyndicateLoader } from './loaders';
import type { Syndicate } from './queries';
import { ShareInputs } from './share-inputs';

function SharesForm({ syndicate }: { syndicate: Syndicate }) {
  const account = useAccount();
  const { boat, activeMemberIds } = syndicate;
  const parentPath = `/boats/${boat.id}`;
  const form = useSubmitForm({
    schema: createSharesFormSchema(activeMemberIds),
    defaultValues: { shareTexts: toShareTexts(boat.shares) },
    onSubmit: async ({ shareTexts }) => {
      await setShares(account, boat.id, parseShares(shareTexts, activeMemberIds).shares ?? null);
      account.services.showToast({ kind: 'success', message: 'Shares saved' });
      navigateBack(parentPath);
    },
  });
  return (
    <FormScreen title="Shares" parentPath={parentPath} form={form} submitLabel="Save shares">
      <Text>
        {areSharesStale(boat.shares, activeMemberIds)
          ? "The members have changed. Enter everyone's share again."
          : 'How much each member pays of a cost that is split by share.'}
      </Text>
      <Controller
        control={form.control}
        name="shareTexts"
        render={({ field, fieldState }) => (
          <ShareInputs
            syndicate={syndicate}
            value={field.value}
            hint="Costs already entered keep their split."
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <InviteeWarning
        boatId={boat.id}
        message="You will be asked for the shares again when they do."
      />
    </FormScreen>
  );
}

export function SharesScreen() {
  return <SyndicateLoader render={(syndicate) => <SharesForm syndicate={syndicate} />} />;
}
