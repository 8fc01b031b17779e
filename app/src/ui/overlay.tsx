import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useColors } from './theme';

/** Lets an overlay tell the one that it opens over, such as a sheet, that it is covered. */
const SetCoveredContext = createContext<((isCovered: boolean) => void) | null>(null);

interface OverlayProps {
  label: string;
  alignment: 'center' | 'flex-end';
  onClose: () => void;
  children: ReactNode;
}

/** The modal layer under dialogs and sheets. It is open for as long as it is mounted. */
export function Overlay({ label, alignment, onClose, children }: OverlayProps) {
  const colors = useColors();
  const [isCovered, setIsCovered] = useState(false);
  const setParentCovered = use(SetCoveredContext);

  useEffect(() => {
    setParentCovered?.(true);
    return () => setParentCovered?.(false);
  }, [setParentCovered]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={isCovered}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={{ flex: 1, justifyContent: alignment, backgroundColor: colors.backdrop }}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <SetCoveredContext value={setIsCovered}>{children}</SetCoveredContext>
      </KeyboardAvoidingView>
    </Modal>
  );
}
