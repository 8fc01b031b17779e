import { formatMoney } from '@boat-logging/core/costs/money';
import type { Part } from '@boat-logging/core/costs/parts';
import { parseShares, sumShareTexts, type ShareTexts } from '@boat-logging/core/costs/shares';
import { getMemberLabel, getMemberName } from '@boat-logging/core/members/member-names';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Button } from '../../ui/button';
import { FieldMessage } from '../../ui/form/field';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import {
  MAX_CHROME_FONT_SCALE,
  radius,
  space,
  TOUCH_TARGET,
  typography,
  useColors,
} from '../../ui/theme';
import { FormRows } from '../../ui/form/form-layout';
import { PartRow } from './part-row';
import type { Syndicate } from './queries';

function PercentageInput({ hasError, ...input }: TextInputProps & { hasError: boolean }) {
  const colors = useColors();
  const borderColor = hasError ? colors.alert : colors.controlBorder;
  return (
    <Row gap="xs">
      <TextInput
        {...input}
        inputMode="decimal"
        selectTextOnFocus
        placeholderTextColor={colors.textMuted}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={[styles.input, { color: colors.text, borderColor }]}
      />
      <Text color="textMuted" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
        %
      </Text>
    </Row>
  );
}

interface ShareInputsProps {
  syndicate: Syndicate;
  value: ShareTexts;
  parts?: Part[];
  hint: string;
  error: string | undefined;
  onChange: (texts: ShareTexts) => void;
}

export function ShareInputs({ syndicate, value, parts, hint, error, onChange }: ShareInputsProps) {
  const { members, activeMemberIds } = syndicate;
  const isEqual = parseShares(value, activeMemberIds).shares === null;
  const total = sumShareTexts(value, activeMemberIds);
  return (
    <Column>
      <FormRows>
        <View role="list">
          {activeMemberIds.map((userId) => {
            const part = parts?.find((entry) => entry.userId === userId);
            return (
              <PartRow
                key={userId}
                title={getMemberLabel(members, userId)}
                subtitle={part && formatMoney(part)}
                trailing={
                  <PercentageInput
                    aria-label={`${getMemberName(members, userId)}'s share`}
                    placeholder={isEqual ? 'Equal' : undefined}
                    hasError={error !== undefined}
                    value={value[userId] ?? ''}
                    onChangeText={(text) => onChange({ ...value, [userId]: text })}
                  />
                }
              />
            );
          })}
        </View>
      </FormRows>
      <Row isWrapping style={styles.summary}>
        <Text
          variant="strong"
          color={isEqual || total === '100' ? 'text' : 'alert'}
          style={styles.total}
        >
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
    marginVertical: -space.xs,
    paddingHorizontal: space.sm,
    textAlign: 'right',
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  summary: { justifyContent: 'space-between', columnGap: space.md },
  total: { paddingVertical: space.lg },
  reset: { paddingHorizontal: 0 },
});
