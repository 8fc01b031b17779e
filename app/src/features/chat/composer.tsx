import { MESSAGE_MAX_LENGTH } from '@boat-logging/core/chat/message';
import { formatCount } from '@boat-logging/core/format/count';
import { debounce } from 'es-toolkit/function';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccount } from '../../hooks/use-account';
import { useQuery } from '../../hooks/use-observable';
import { logFailure } from '../../runtime/log-failure';
import { Icon } from '../../ui/icon';
import { IconLabel, type IconLabelProps } from '../../ui/icon-label';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, space, TOUCH_TARGET, typography, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { observeDraft, saveDraft } from './local-messages';

const DRAFT_SAVE_DELAY_MS = 400;

/** The typed text, which outlasts leaving the chat or the app. */
function useDraft(threadId: string) {
  const account = useAccount();
  const savedText = useQuery(observeDraft, threadId);
  const [typedText, setTypedText] = useState<string>();
  const saveText = useMemo(
    () =>
      debounce((text: string) => {
        saveDraft(account, threadId, text).catch(logFailure('saveDraft'));
      }, DRAFT_SAVE_DELAY_MS),
    [account, threadId],
  );
  useEffect(() => saveText.flush, [saveText]);

  function setText(text: string) {
    setTypedText(text);
    saveText(text);
  }

  return [typedText ?? savedText ?? '', setText] as const;
}

function TemplateButton({ onPress, ...label }: IconLabelProps & { onPress: () => void }) {
  return (
    <Touchable label={label.text} onPress={onPress} style={styles.template}>
      <IconLabel {...label} />
    </Touchable>
  );
}

interface ComposerProps {
  threadId: string;
  onSendText: (body: string) => void;
  onOpenTemplate: (kind: 'assist' | 'invite') => void;
}

export function Composer({ threadId, onSendText, onOpenTemplate }: ComposerProps) {
  const colors = useColors();
  const paddingBottom = useSafeAreaInsets().bottom + space.sm;
  const [text, setText] = useDraft(threadId);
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
      <Row style={styles.templates}>
        <TemplateButton
          text="Request assistance"
          icon="lifebuoy"
          color="alert"
          onPress={() => onOpenTemplate('assist')}
        />
        <TemplateButton
          text="Invite aboard"
          icon="hand-wave-outline"
          color="accent"
          onPress={() => onOpenTemplate('invite')}
        />
      </Row>
      <Row gap="sm" style={styles.inputRow}>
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
  templates: { flexWrap: 'wrap', columnGap: space.xl },
  template: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  inputRow: { alignItems: 'flex-end' },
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
