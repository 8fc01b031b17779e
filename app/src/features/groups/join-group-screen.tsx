import { router } from 'expo-router';
import { useAccount } from '../../hooks/use-account';
import { FormScreen } from '../../ui/form/form-screen';
import { FormTextField } from '../../ui/form/text-field';
import { useSubmitForm } from '../../ui/form/use-submit-form';
import { joinGroup } from './actions';
import { joinGroupSchema } from './form-schemas';
import { MembershipField, useMembershipField } from './membership-field';

export function JoinGroupScreen() {
  const account = useAccount();
  const membershipField = useMembershipField();
  const form = useSubmitForm({
    schema: joinGroupSchema,
    defaultValues: { code: '' },
    onSubmit: async ({ code }) => {
      const group = await joinGroup(account, { code, ...membershipField.membership });
      router.replace(`/groups/${group.id}`);
    },
  });

  return (
    <FormScreen title="Join a Group" parentPath="/community" form={form} submitLabel="Join group">
      <FormTextField
        control={form.control}
        name="code"
        label="Invite code"
        hint="Any member of the group can give you its code."
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <MembershipField {...membershipField} />
    </FormScreen>
  );
}
