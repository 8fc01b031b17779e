import type { Boat } from '@boat-logging/core/boats/boat';
import { object } from 'yup';
import { useAccount, useUser } from '../../hooks/use-account';
import { FormScreen } from '../../ui/form/form-screen';
import { FormTextField } from '../../ui/form/text-field';
import { useSubmitForm } from '../../ui/form/use-submit-form';
import { navigateBack } from '../../ui/navigate-back';
import { BoatLoader } from '../boats/boat-loader';
import { inviteMember } from './actions';
import { createInviteeEmailSchema } from './form-schemas';
import { INVITATION_HINT, INVITEE_INPUT_PROPS } from './input-props';

function InviteForm({ boat }: { boat: Boat }) {
  const account = useAccount();
  const user = useUser();
  const boatPath = `/boats/${boat.id}`;
  const form = useSubmitForm({
    schema: object({ email: createInviteeEmailSchema(user.email).required('Enter their email') }),
    defaultValues: { email: '' },
    onSubmit: async ({ email }) => {
      await inviteMember(account, boat.id, email);
      account.services.showToast({ kind: 'success', message: 'Invitation sent' });
      navigateBack(boatPath);
    },
  });

  return (
    <FormScreen
      title="Invite a Co-owner"
      parentPath={boatPath}
      form={form}
      submitLabel="Send invitation"
    >
      <FormTextField
        control={form.control}
        name="email"
        hint={INVITATION_HINT}
        autoFocus
        onSubmitEditing={form.submitForm}
        {...INVITEE_INPUT_PROPS}
      />
    </FormScreen>
  );
}

export function InviteScreen() {
  return <BoatLoader render={(boat) => <InviteForm boat={boat} />} />;
}
