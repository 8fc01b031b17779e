import type { ReactNode } from 'react';
import { useDisclosure } from '../hooks/use-disclosure';
import { Icon } from './icon';
import { ListRow, type ListRowProps } from './list-row';
import { SectionBody } from './section';

type ExpandableRowProps = Omit<ListRowProps, 'trailing' | 'onPress'> & { actions: ReactNode };

/** A row that shows its `actions` below it when pressed. */
export function ExpandableRow({ actions, ...row }: ExpandableRowProps) {
  const { isOpen, open, close } = useDisclosure();
  return (
    <>
      <ListRow
        {...row}
        isExpanded={isOpen}
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />}
        onPress={isOpen ? close : open}
      />
      {isOpen && <SectionBody>{actions}</SectionBody>}
    </>
  );
}
