import { ConfirmDialog } from '../confirm-dialog';

export function DiscardDialog(handlers: { onConfirm: () => void; onClose: () => void }) {
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you entered here will be lost."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      isDestructive
      {...handlers}
    />
  );
}
