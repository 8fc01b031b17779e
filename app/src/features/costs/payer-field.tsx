import { getMemberName } from '@boat-logging/core/costs/cost-labels';
import { useDisclosure } from '../../hooks/use-disclosure';
import { PickerField } from '../../ui/form/picker-field';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import type { BoatMember } from '../members/queries';

interface PayerFieldProps {
  members: BoatMember[];
  value: string;
  onChange: (userId: string) => void;
}

export function PayerField({ members, value, onChange }: PayerFieldProps) {
  const sheet = useDisclosure();
  const options = members.filter(({ userId, isActive }) => isActive || userId === value);
  return (
    <>
      <PickerField
        label="Paid by"
        icon="account-outline"
        value={getMemberName(members, value)}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet title="Paid by" onClose={sheet.close}>
          {options.map(({ userId, name }) => (
            <ListRow
              key={userId}
              title={name}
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
