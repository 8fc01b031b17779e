import { getMemberLabel } from '@boat-logging/core/members/member-names';
import { useDisclosure } from '../../hooks/use-disclosure';
import { PickerField } from '../../ui/form/picker-field';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import type { BoatMember } from '../members/queries';

interface MemberFieldProps {
  label: string;
  members: BoatMember[];
  error?: string;
  value: string;
  onChange: (userId: string) => void;
}

export function MemberField({ label, members, error, value, onChange }: MemberFieldProps) {
  const sheet = useDisclosure();
  return (
    <>
      <PickerField
        label={label}
        error={error}
        icon="account-outline"
        value={getMemberLabel(members, value)}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet title={label} onClose={sheet.close}>
          {members.map(({ userId }) => (
            <ListRow
              key={userId}
              title={getMemberLabel(members, userId)}
              isChecked={userId === value}
              trailing={userId === value ? <Icon name="check" color="accent" /> : null}
              onPress={() => {
                onChange(userId);
                sheet.close();
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
