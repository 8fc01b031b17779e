import type { Boat } from '@boat-logging/core/boats/boat';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { useDisclosure } from '../../hooks/use-disclosure';
import { useQuery } from '../../hooks/use-observable';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { space, TOUCH_TARGET } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { selectBoat } from '../boats/actions';
import { BoatRow } from '../boats/boat-row';
import { observeBoats } from '../boats/queries';
import { BoatTitle } from './boat-title';

export function BoatPicker({ selectedBoat }: { selectedBoat: Boat }) {
  const account = useAccount();
  const boats = useQuery(observeBoats);
  const sheet = useDisclosure();
  const [handleSelect] = useAction((boatId: string) => {
    sheet.close();
    return selectBoat(account, boatId);
  });

  function openAddBoat() {
    sheet.close();
    router.push('/boats/new');
  }

  return (
    <>
      <Touchable
        label={`Boat: ${selectedBoat.name}. Change boat`}
        onPress={sheet.open}
        style={styles.button}
      >
        <BoatTitle boat={selectedBoat} />
        <Icon name="chevron-down" color="onPanelMuted" />
      </Touchable>
      {sheet.isOpen && (
        <Sheet title="Which boat?" onClose={sheet.close}>
          {boats?.map((boat) => (
            <BoatRow
              key={boat.id}
              boat={boat}
              trailing={boat.id === selectedBoat.id && <Icon name="check" color="accent" />}
              onPress={() => handleSelect(boat.id)}
            />
          ))}
          <ListRow
            title="Add a boat"
            leading={<Icon name="plus" color="accent" />}
            onPress={openAddBoat}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    paddingRight: space.md,
  },
});
