import type { Group, Membership } from '@boat-logging/core/groups/group';
import { useMutation } from '@tanstack/react-query';
import { describeError } from '../../hooks/error-message';
import { useAccount } from '../../hooks/use-account';
import { Banner } from '../../ui/banner';
import { Section } from '../../ui/section';
import { updateMembership } from './actions';
import { MembershipRows } from './membership-rows';

/** A change reads as not yet done until the server confirms it, and is undone if it fails. */
export function MembershipSection({ group }: { group: Group }) {
  const account = useAccount();
  const { mutate, variables, isPending, error } = useMutation({
    mutationFn: (changes: Partial<Membership>) => updateMembership(account, group.id, changes),
    // By default it would wait for a connection, and be lost silently if the app closed.
    networkMode: 'always',
  });
  const title = variables?.isPositionShared === false ? 'Not turned off yet' : 'Not changed yet';
  return (
    <Section title="Your boat">
      <MembershipRows
        membership={isPending ? { ...group, ...variables } : group}
        onChange={mutate}
      />
      {isPending && <Banner isAlert icon="progress-clock" title={title} />}
      {error && (
        <Banner
          isAlert
          icon="alert-outline"
          title={title}
          message={describeError(error)}
          actions={[{ label: 'Try again', onPress: () => mutate(variables) }]}
        />
      )}
    </Section>
  );
}
