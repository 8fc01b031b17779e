import { View } from 'react-native';
import { ListRow, type ListRowProps } from '../../ui/list-row';

/** One member of a split. */
export function PartRow(row: Pick<ListRowProps, 'title' | 'subtitle' | 'trailing'>) {
  return (
    <View role="listitem" aria-label={row.title}>
      <ListRow {...row} />
    </View>
  );
}
