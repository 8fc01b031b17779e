import { groupRoutes } from '@boat-logging/core/groups/routes';
import { useUser } from '../../hooks/use-account';
import { useDisclosure } from '../../hooks/use-disclosure';
import { useServerQuery } from '../../hooks/use-server-query';
import { PickerField } from '../../ui/form/picker-field';
import { RadioRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';

const FOLLOWERS_LABEL = 'My followers';
const HIDDEN_PROFILE_HINT =
  'Your profile is hidden, so only co-owners and members of your groups can follow you.';

interface AudienceFieldProps {
  groupId: string | null;
  onChange: (groupId: string | null) => void;
}

export function AudienceField({ groupId, onChange }: AudienceFieldProps) {
  const { visibility } = useUser();
  const sheet = useDisclosure();
  const groups = useServerQuery(groupRoutes.getGroups, {}).data?.groups ?? [];
  const isForFollowers = groupId === null;
  const groupName = groups.find(({ id }) => id === groupId)?.name ?? 'A group';

  function selectAudience(selectedId: string | null) {
    onChange(selectedId);
    sheet.close();
  }

  return (
    <>
      <PickerField
        label="Post to"
        icon={isForFollowers ? 'account-eye-outline' : 'account-group-outline'}
        value={isForFollowers ? FOLLOWERS_LABEL : groupName}
        hint={isForFollowers && visibility === 'hidden' ? HIDDEN_PROFILE_HINT : undefined}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet title="Post to" onClose={sheet.close}>
          <RadioRow
            title={FOLLOWERS_LABEL}
            subtitle="Everyone who follows you"
            isChecked={isForFollowers}
            onPress={() => selectAudience(null)}
          />
          {groups.map(({ id, name }) => (
            <RadioRow
              key={id}
              title={name}
              subtitle="Only its members, who are notified"
              isChecked={id === groupId}
              onPress={() => selectAudience(id)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
