import { MESSAGE_MAX_LENGTH } from '@boat-logging/core/chat/message';
import { formatCount } from '@boat-logging/core/format/count';
import { StyleSheet, TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, space, TOUCH_TARGET, typography, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import type { ChatAddress } from './chat-address';
import { useDraft } from './use-draft';

/** Keeps both buttons on one line of a small phone. */
const MAX_TEMPLATE_FONT_SCALE = 1.25;
const TEMPLATE_BUTTONS = {
  assist: { label: 'Request assistance', icon: 'lifebuoy', color: 'alert', fill: 'alertSurface' },
  invite: {
    label: 'Invite aboard',
    icon: 'hand-wave-outline',
    color: 'accent',
    fill: 'accentSurface',
  },
} as const;

type TemplateKind = keyof typeof TEMPLATE_BUTTONS;

function TemplateButton({ kind, onPress }: { kind: TemplateKind; onPress: () => void }) {
  const colors = useColors();
  const { label, icon, color, fill } = TEMPLATE_BUTTONS[kind];
  return (
    <Touchable onPress={onPress} style={styles.template}>
      <Row gap="xs" style={[styles.chip, { backgroundColor: colors[fill] }]}>
        <Icon name={icon} color={color} size={18} />
        <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_TEMPLATE_FONT_SCALE}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

interface ComposerProps {
  address: ChatAddress;
  onSendText: (body: string) => void;
  onOpenTemplate: (kind: TemplateKind) => void;
}

export function Composer({ address, onSendText, onOpenTemplate }: ComposerProps) {
  const colors = useColors();
  const paddingBottom = useSafeAreaInsets().bottom + space.sm;
  const [text, setText] = useDraft(address);
  const body = text.trim();
  const excessLength = body.length - MESSAGE_MAX_LENGTH;

  function handleSend() {
    onSendText(body);
    setText('');
  }

  return (
    <Column
      style={[
        styles.composer,
        { paddingBottom, backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <Row isWrapping style={styles.row}>
        <TemplateButton kind="assist" onPress={() => onOpenTemplate('assist')} />
        <TemplateButton kind="invite" onPress={() => onOpenTemplate('invite')} />
      </Row>
      <Row style={styles.row}>
        <TextInput
          aria-label="Message"
          placeholder="Message"
          placeholderTextColor={colors.textMuted}
          multiline
          maxFontSizeMultiplier={2}
          value={text}
          onChangeText={setText}
          style={[styles.input, { color: colors.text, borderColor: colors.controlBorder }]}
        />
        <Touchable
          label="Send"
          disabled={body === '' || excessLength > 0}
          onPress={handleSend}
          style={[styles.send, { backgroundColor: colors.accent }]}
        >
          <Icon name="send" color="onAccent" />
        </Touchable>
      </Row>
      {excessLength > 0 && (
        <Text role="alert" variant="caption" color="alert">
          Too long by {formatCount(excessLength, 'character')}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  composer: { paddingHorizontal: space.md, borderTopWidth: 1 },
  row: { alignItems: 'flex-end', columnGap: space.sm },
  template: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  chip: { minHeight: space.xxl, paddingHorizontal: space.sm, borderRadius: radius.control },
  input: {
    flex: 1,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    minHeight: TOUCH_TARGET,
    maxHeight: 132,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  send: {
    width: TOUCH_TARGET + space.sm,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
