import { getMemberName } from '@boat-logging/core/costs/cost-labels';
import type { Part } from '@boat-logging/core/costs/parts';
import { parseShares, sumShareTexts, type ShareTexts } from '@boat-logging/core/costs/shares';
import { StyleSheet, TextInput, View } from 'react-native';
import { Button } from '../../ui/button';
import { FieldMessage } from '../../ui/form/field';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, space, TOUCH_TARGET, typography, useColors } from '../../ui/theme';
import { FormRows, PartRow } from './part-row';
import type { Syndicate } from './queries';

interface ShareInputsProps {
  syndicate: Syndicate;
  value: ShareTexts;
  parts?: Part[];
  hint: string;
  error: string | undefined;
  onChange: (texts: ShareTexts) => void;
}

export function ShareInputs({ syndicate, value, parts, hint, error, onChange }: ShareInputsProps) {
  const colors = useColors();
  const { members, activeMemberIds } = syndicate;
  const isEqual = parseShares(value, activeMemberIds).shares === null;
  const total = sumShareTexts(value, activeMemberIds);
  const borderColor = error === undefined ? colors.controlBorder : colors.alert;
  return (
    <Column>
      <FormRows>
        <View role="list">
          {activeMemberIds.map((userId) => (
            <PartRow
              key={userId}
              name={getMemberName(members, userId)}
              part={parts?.find((part) => part.userId === userId)}
              input={
                <Row gap="xs">
                  <TextInput
                    aria-label={`${getMemberName(members, userId)}'s share`}
                    inputMode="decimal"
                    selectTextOnFocus
                    placeholder={isEqual ? 'Equal' : undefined}
                    placeholderTextColor={colors.textMuted}
                    maxFontSizeMultiplier={1.3}
                    value={value[userId] ?? ''}
                    onChangeText={(text) => onChange({ ...value, [userId]: text })}
                    style={[styles.input, { color: colors.text, borderColor }]}
                  />
                  <Text color="textMuted">%</Text>
                </Row>
              }
            />
          ))}
        </View>
      </FormRows>
      <Row gap="md" style={styles.summary}>
        <Text variant="strong" color={isEqual || total === '100' ? 'text' : 'alert'}>
          {isEqual ? 'Equal shares' : `Total ${total}%`}
        </Text>
        {!isEqual && (
          <Button
            label="Make equal"
            variant="plain"
            style={styles.reset}
            onPress={() => onChange({})}
          />
        )}
      </Row>
      <FieldMessage hint={hint} error={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    width: 80,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.sm,
    textAlign: 'right',
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  summary: { minHeight: TOUCH_TARGET + space.xs, justifyContent: 'space-between' },
  reset: { flexShrink: 1, paddingHorizontal: 0 },
});
