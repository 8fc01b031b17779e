import type { Boat } from '@boat-logging/core/boats/boat';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { useDisclosure } from '../../hooks/use-disclosure';
import { Icon } from '../../ui/icon';
import { TOUCH_TARGET } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { selectBoat } from '../boats/actions';
import { BoatSheet } from '../boats/boat-sheet';
import { BoatTitle } from './boat-title';

export function BoatPicker({ selectedBoat }: { selectedBoat: Boat }) {
  const account = useAccount();
  const sheet = useDisclosure();
  const [handleSelect] = useAction((boatId: string) => selectBoat(account, boatId));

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
        <BoatSheet
          title="Which boat?"
          selectedBoatId={selectedBoat.id}
          onSelect={handleSelect}
          onClose={sheet.close}
        />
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
  },
});
