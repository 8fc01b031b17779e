import { useQuery } from '../../hooks/use-observable';
import { Banner } from '../../ui/banner';
import { observeInvitations } from '../members/queries';
import { FormRows } from '../../ui/form/form-layout';

/** Renders nothing if every invitation has been answered. */
export function InviteeWarning({ boatId, message }: { boatId: string; message: string }) {
  const emails = useQuery(observeInvitations, boatId)?.map(({ email }) => email) ?? [];
  if (emails.length === 0) return null;
  return (
    <FormRows>
      <Banner
        isAlert
        icon="account-clock-outline"
        title={`${emails.join(', ')} ${emails.length === 1 ? 'has' : 'have'} not joined yet`}
        message={message}
      />
    </FormRows>
  );
}
