import type { useDisclosure } from '../../hooks/use-disclosure';
import { IconButton } from '../../ui/icon-button';
import type { ColorName } from '../../ui/theme';

interface MoreButtonProps {
  label?: string;
  color?: ColorName;
  disclosure: ReturnType<typeof useDisclosure>;
}

/** Shows and hides further actions in place. */
export function MoreButton({
  label = 'More actions',
  color = 'accent',
  disclosure: { isOpen, open, close },
}: MoreButtonProps) {
  return isOpen ? (
    <IconButton label="Hide actions" icon="chevron-up" color={color} onPress={close} />
  ) : (
    <IconButton label={label} icon="dots-horizontal" color={color} onPress={open} />
  );
}
