import { useAction } from '../hooks/use-action';
import { useServices } from '../hooks/use-runtime';
import type { ButtonProps } from './button';
import { ConfirmButton } from './confirm-button';
import type { Confirmation } from './confirm-dialog';

interface ConfirmActionButtonProps extends Omit<ButtonProps, 'onPress' | 'isBusy'> {
  confirmation: Confirmation;
  runAction: () => Promise<unknown>;
  successMessage: string;
}

/** Runs an async action once confirmed. It is busy meanwhile, and shows the result as a toast. */
export function ConfirmActionButton({
  runAction,
  successMessage,
  ...button
}: ConfirmActionButtonProps) {
  const { showToast } = useServices();
  const [handlePress, isBusy] = useAction(async () => {
    await runAction();
    showToast({ kind: 'success', message: successMessage });
  });
  return <ConfirmButton {...button} isBusy={isBusy} onPress={handlePress} />;
}
