import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { RowContent } from './layout';
import { Text } from './text';
import { space, useColors } from './theme';
import { Touchable } from './touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Shorthand for a `leading` icon in the accent colour. */
  icon?: IconName;
  leading?: ReactNode;
  /** Defaults to a chevron when the row can be pressed. */
  trailing?: ReactNode;
  /** Rendered below the subtitle. */
  children?: ReactNode;
  /** Makes the row a radio button. */
  isChecked?: boolean;
  isExpanded?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading = icon && <Icon name={icon} color="accent" />,
  trailing,
  children,
  isChecked,
  isExpanded,
  onPress,
}: ListRowProps) {
  const colors = useColors();
  const style = [styles.row, { backgroundColor: colors.surface, borderColor: colors.border }];
  const content = (
    <>
      {leading}
      <RowContent
        trailing={trailing === undefined && onPress ? <Icon name="chevron-right" /> : trailing}
      >
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
        {children}
      </RowContent>
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;

  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={style}
    >
      {content}
    </Touchable>
  );
}

type RadioRowProps = Required<Pick<ListRowProps, 'title' | 'subtitle' | 'isChecked' | 'onPress'>>;

export function RadioIcon({ isChecked }: { isChecked: boolean }) {
  return isChecked ? (
    <Icon name="radiobox-marked" color="accent" />
  ) : (
    <Icon name="radiobox-blank" />
  );
}

export function RadioRow(row: RadioRowProps) {
  return <ListRow {...row} leading={<RadioIcon isChecked={row.isChecked} />} trailing={null} />;
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'children'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
  const colors = useColors();
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          aria-label={row.title}
          value={value}
          onValueChange={onChange}
          hitSlop={space.md}
          thumbColor={colors.onPanel}
          trackColor={{ false: colors.controlBorder, true: colors.accent }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderBottomWidth: 1,
  },
});
