import { useQuery } from '../../hooks/use-observable';
import { Banner } from '../../ui/banner';
import { observeInvitations } from '../members/queries';
import { FormRows } from './part-row';

export function InviteeWarning({ boatId }: { boatId: string }) {
  const emails = useQuery(observeInvitations, boatId)?.map(({ email }) => email) ?? [];
  if (emails.length === 0) return null;
  return (
    <FormRows>
      <Banner
        isAlert
        icon="account-clock-outline"
        title={`${emails.join(', ')} ${emails.length === 1 ? 'has' : 'have'} not joined yet`}
        message="They have no part in this cost. To include them, change its split after they join."
      />
    </FormRows>
  );
}
