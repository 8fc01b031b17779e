import { View, type ViewProps } from 'react-native';
import { space } from './theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof space;
  padding?: keyof typeof space;
  /** Takes the parent's remaining space. */
  isFlexible?: boolean;
}

export function Column({ gap, padding, isFlexible, style, ...props }: LayoutProps) {
  const spacing = { gap: gap && space[gap], padding: padding && space[padding] };
  return <View style={[spacing, isFlexible && { flex: 1 }, style]} {...props} />;
}

export function Row({ style, ...props }: LayoutProps) {
  return <Column style={[{ flexDirection: 'row', alignItems: 'center' }, style]} {...props} />;
}
