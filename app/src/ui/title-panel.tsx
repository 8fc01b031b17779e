import type { ReactNode } from 'react';
import { Column, Row } from './layout';
import { Text } from './text';
import { useColors } from './theme';

interface TitlePanelProps {
  title: string;
  subtitle?: string;
  illustration?: ReactNode;
}

/** Names a detail screen's subject. It goes directly under the header. */
export function TitlePanel({ title, subtitle, illustration }: TitlePanelProps) {
  const colors = useColors();
  return (
    <Row gap="lg" padding="lg" style={{ backgroundColor: colors.panel }}>
      <Column isFlexible>
        <Text role="heading" variant="title" color="onPanel" numberOfLines={4}>
          {title}
        </Text>
        {subtitle !== undefined && <Text color="onPanelMuted">{subtitle}</Text>}
      </Column>
      {illustration}
    </Row>
  );
}
