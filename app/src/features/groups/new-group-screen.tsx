import { router } from 'expo-router';
import { useState } from 'react';
import { useAccount } from '../../hooks/use-account';
import { FormScreen } from '../../ui/form/form-screen';
import { FormTextField } from '../../ui/form/text-field';
import { useSubmitForm } from '../../ui/form/use-submit-form';
import { createGroup } from './actions';
import { newGroupSchema } from './form-schemas';
import { MembershipField, useMembershipField } from './membership-field';

export function NewGroupScreen() {
  const account = useAccount();
  const [requestId] = useState(account.services.generateUuid);
  const membershipField = useMembershipField();
  const form = useSubmitForm({
    schema: newGroupSchema,
    defaultValues: { name: '', description: '' },
    onSubmit: async (details) => {
      const body = { requestId, ...details, ...membershipField.membership };
      const group = await createGroup(account, body);
      router.replace(`/groups/${group.id}`);
    },
  });

  return (
    <FormScreen title="New Group" parentPath="/community" form={form} submitLabel="Create group">
      <FormTextField control={form.control} name="name" label="Name" autoFocus />
      <FormTextField
        control={form.control}
        name="description"
        label="Description"
        hint="Optional: the plan, the dates, your VHF channel."
        multiline
      />
      <MembershipField {...membershipField} />
    </FormScreen>
  );
}
