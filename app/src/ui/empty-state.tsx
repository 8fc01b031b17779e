import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './button';
import { CompassIcon } from './compass-icon';
import type { IconName } from './icon';
import { Text } from './text';
import { space, useColors } from './theme';

interface EmptyStateProps {
  icon?: IconName;
  /** Replaces the icon. */
  illustration?: ReactNode;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  illustration = icon && <CompassIcon name={icon} />,
  title,
  message,
  action,
}: EmptyStateProps) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      {illustration}
      <Text role="heading" variant="heading" isCentered style={styles.text}>
        {title}
      </Text>
      <Text color="textMuted" isCentered style={styles.text}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </ScrollView>
  );
}

export function LoadingState({ message }: { message?: string }) {
  const colors = useColors();
  return (
    <View style={[styles.container, { backgroundColor: colors.background }]}>
      <ActivityIndicator aria-label="Loading" size="large" color={colors.accent} />
      {message !== undefined && (
        <Text color="textMuted" isCentered style={styles.text}>
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    gap: space.md,
    padding: space.xl,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { alignSelf: 'stretch' },
  action: { marginTop: space.sm, minWidth: 200 },
});
