import type { LogEntry } from '@boat-logging/core/log-entries/log-entry';
import { useAccount } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { useDisclosure } from '../../hooks/use-disclosure';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { IconButton } from '../../ui/icon-button';
import { deleteLogEntry } from './actions';

/** Renders nothing for another user's entry. */
export function DeleteEntryButton({ entry }: { entry: LogEntry }) {
  const account = useAccount();
  const dialog = useDisclosure();
  const [deleteEntry] = useAction(() => deleteLogEntry(account, entry.id));
  if (entry.userId !== account.userId) return null;
  return (
    <>
      <IconButton
        label={`Delete ${entry.content.kind}`}
        icon="trash-can-outline"
        color="textMuted"
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <ConfirmDialog
          title={`Delete this ${entry.content.kind}?`}
          message="It is removed from the log on every phone."
          confirmLabel="Delete"
          isDestructive
          onConfirm={deleteEntry}
          onClose={dialog.close}
        />
      )}
    </>
  );
}
