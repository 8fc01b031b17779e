import { ASSIST_DISCLAIMER, MESSAGE_KIND_LABELS } from '@boat-logging/core/chat/message-labels';
import type { NewMessage } from '@boat-logging/core/chat/routes';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, space, TOUCH_TARGET, useColors } from '../../ui/theme';
import { PositionPanel } from './position-panel';

const TONES = {
  plain: { fill: 'surface', border: 'border', text: 'text', detail: 'textMuted' },
  own: { fill: 'accent', border: 'accent', text: 'onAccent', detail: 'onAccent' },
  failed: { fill: 'surface', border: 'alert', text: 'text', detail: 'alert' },
  deleted: { fill: 'background', border: 'border', text: 'textMuted', detail: 'textMuted' },
} as const;

const KIND_HEADERS = {
  assist: { icon: 'lifebuoy', fill: 'signal', content: 'onSignal' },
  invite: { icon: 'hand-wave-outline', fill: 'accentSurface', content: 'accent' },
} as const;

function KindHeader({ kind }: { kind: keyof typeof KIND_HEADERS }) {
  const colors = useColors();
  const { icon, fill, content } = KIND_HEADERS[kind];
  return (
    <Row gap="sm" style={[styles.section, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} color={content} size={18} />
      <Text variant="label" color={content} style={styles.text}>
        {MESSAGE_KIND_LABELS[kind]}
      </Text>
    </Row>
  );
}

interface MessageBubbleProps {
  message: Omit<NewMessage, 'id'>;
  tone: keyof typeof TONES;
  /** The time, or the state of an unsent message. */
  detail: string;
}

export function MessageBubble({
  message: { kind, body, position },
  tone,
  detail,
}: MessageBubbleProps) {
  const colors = useColors();
  const { fill, border, text: textColor, detail: detailColor } = TONES[tone];
  return (
    <View style={[styles.bubble, { backgroundColor: colors[fill], borderColor: colors[border] }]}>
      {kind !== 'text' && <KindHeader kind={kind} />}
      {position && <PositionPanel position={position} />}
      <Row style={[styles.section, styles.content]}>
        <Column gap="xs" style={styles.text}>
          <Text color={textColor}>{body}</Text>
          {kind === 'assist' && (
            <Text variant="caption" color="textMuted">
              {ASSIST_DISCLAIMER}.
            </Text>
          )}
        </Column>
        <Text variant="caption" color={detailColor} style={styles.detail}>
          {detail}
        </Text>
      </Row>
    </View>
  );
}

/** Aligns a bubble, and what goes with it, to its sender's side. */
export const messageLayout = StyleSheet.create({
  own: {
    alignItems: 'flex-end',
    marginLeft: TOUCH_TARGET,
    marginRight: space.md,
    marginTop: space.md,
  },
  other: {
    alignItems: 'flex-start',
    marginLeft: space.md,
    marginRight: TOUCH_TARGET,
    marginTop: space.md,
  },
  followUp: { marginTop: space.xs },
});

const styles = StyleSheet.create({
  bubble: { maxWidth: '100%', borderWidth: 1, borderRadius: radius.control, overflow: 'hidden' },
  section: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  content: { flexWrap: 'wrap', alignItems: 'flex-end', columnGap: space.md, paddingVertical: 11 },
  text: { flexShrink: 1 },
  detail: { marginLeft: 'auto' },
});
