import { Text } from '../../ui/text';

/** Says what a screen does, followed by the limit of what it can be trusted for. */
export function SafetyNote({ introduction }: { introduction: string }) {
  return (
    <Text variant="caption" color="textMuted">
      {`${introduction} Track Me supports your normal safety routines. It does not replace them.`}
    </Text>
  );
}
