import { ScrollView, StyleSheet } from 'react-native';
import { Button } from './button';
import { Column } from './layout';
import { Overlay } from './overlay';
import { Text } from './text';
import { radius, space, useColors } from './theme';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends Confirmation {
  onConfirm: () => void;
  /** Called on either answer, before `onConfirm`. */
  onClose: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmDialogProps) {
  const colors = useColors();

  function handleConfirm() {
    onClose();
    onConfirm();
  }

  return (
    <Overlay label={title} alignment="center" onClose={onClose}>
      <ScrollView
        style={[styles.dialog, { backgroundColor: colors.surface, borderColor: colors.border }]}
      >
        <Column gap="sm" padding="xl">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="textMuted" style={styles.message}>
            {message}
          </Text>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'signal' : 'primary'}
            onPress={handleConfirm}
          />
          <Button label={cancelLabel} variant="secondary" onPress={onClose} />
        </Column>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexGrow: 0,
    maxHeight: '80%',
    margin: space.xl,
    borderRadius: radius.sheet,
    borderWidth: 1,
  },
  message: { marginBottom: space.md },
});
