import { useDisclosure } from '../hooks/use-disclosure';
import { Button, type ButtonProps } from './button';
import { ConfirmDialog, type Confirmation } from './confirm-dialog';

/** A button whose `onPress` runs only after the user confirms it in a dialog. */
export function ConfirmButton({
  confirmation,
  onPress,
  ...button
}: ButtonProps & { confirmation: Confirmation }) {
  const dialog = useDisclosure();
  return (
    <>
      <Button {...button} onPress={dialog.open} />
      {dialog.isOpen && (
        <ConfirmDialog isDestructive {...confirmation} onConfirm={onPress} onClose={dialog.close} />
      )}
    </>
  );
}
