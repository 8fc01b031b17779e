import type { BoatDetails } from '@boat-logging/core/boats/boat';
import { formatCount } from '@boat-logging/core/format/count';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useAccount, useUser } from '../../hooks/use-account';
import { FormScreen } from '../../ui/form/form-screen';
import { FormTextField } from '../../ui/form/text-field';
import { useSubmitForm } from '../../ui/form/use-submit-form';
import { navigateBack } from '../../ui/navigate-back';
import { inviteMembers } from '../members/actions';
import {
  createBoatFormSchema,
  getInviteeEmails,
  toBoatDetails,
  toBoatFormValues,
} from './boat-form-values';
import { BoatTypeField } from './boat-type-field';
import { HomePortField } from './home-port-field';
import { InviteeFields } from './invitee-fields';

interface BoatFormProps {
  title: string;
  initialDetails: BoatDetails;
  banner?: ReactNode;
  canInvite: boolean;
  /** Resolves to the boat's id. */
  saveBoat: (details: BoatDetails) => Promise<string>;
}

export function BoatForm({ title, initialDetails, banner, canInvite, saveBoat }: BoatFormProps) {
  const account = useAccount();
  const user = useUser();
  const form = useSubmitForm({
    schema: createBoatFormSchema(user.email),
    defaultValues: toBoatFormValues(initialDetails),
    onSubmit: async (values) => {
      const boatId = await saveBoat(toBoatDetails(values));
      const { sentCount } = await inviteMembers(account, boatId, getInviteeEmails(values));
      const message =
        sentCount > 0 ? `Saved, ${formatCount(sentCount, 'invitation')} sent` : 'Boat saved';
      account.services.showToast({ kind: 'success', message });
      navigateBack('/boats');
    },
  });

  return (
    <FormScreen
      title={title}
      parentPath="/boats"
      banner={banner}
      form={form}
      submitLabel="Save boat"
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Your boat's name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Controller
        control={form.control}
        name="type"
        render={({ field }) => <BoatTypeField value={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        control={form.control}
        name="lengthM"
        label="Length in metres (optional)"
        inputMode="decimal"
      />
      <Controller
        control={form.control}
        name="homePort"
        render={({ field }) => <HomePortField value={field.value} onChange={field.onChange} />}
      />
      {canInvite && <InviteeFields control={form.control} />}
    </FormScreen>
  );
}
