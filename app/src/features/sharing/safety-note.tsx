import { Text } from '../../ui/text';

export function SafetyNote() {
  return (
    <Text variant="caption" color="textMuted" isCentered>
      {'Track Me supports your normal safety routines.\nIt does not replace them.'}
    </Text>
  );
}
