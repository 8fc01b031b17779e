import type { Settlement } from '@boat-logging/core/costs/settlements';
import { getMemberLabel } from '@boat-logging/core/members/member-names';
import { StyleSheet } from 'react-native';
import { IconLabel } from '../../ui/icon-label';
import { Column, Row, RowContent } from '../../ui/layout';
import { SectionBody } from '../../ui/section';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import type { BoatMember } from '../members/queries';
import { MoneyText } from './money-text';

const WORD_GAP = 6;

interface SettlementRowProps {
  settlement: Settlement;
  members: BoatMember[];
  onPress: () => void;
}

/** Not a `ListRow`: each name is truncated separately, so that a long one cannot hide the other. */
export function SettlementRow({ settlement, members, onPress }: SettlementRowProps) {
  const { payerId, recipientId } = settlement;
  const isOwnDebt = members.some(({ userId, isSelf }) => isSelf && userId === payerId);
  const formerMembers = members.filter(
    ({ userId, isActive }) => !isActive && [payerId, recipientId].includes(userId),
  );
  const amount = (
    <Column style={styles.amount}>
      <MoneyText money={settlement} />
      <Text variant="caption" color="accent">
        Settle up
      </Text>
    </Column>
  );
  return (
    <Touchable onPress={onPress}>
      <SectionBody>
        <Row>
          <RowContent trailing={amount}>
            <Row isWrapping style={styles.sentence}>
              <Text variant="strong" numberOfLines={1} style={styles.name}>
                {getMemberLabel(members, payerId)}
              </Text>
              <Text>{isOwnDebt ? 'owe' : 'owes'}</Text>
              <Text variant="strong" numberOfLines={1} style={styles.name}>
                {getMemberLabel(members, recipientId, 'you')}
              </Text>
            </Row>
          </RowContent>
        </Row>
        {formerMembers.map(({ userId, name }) => (
          <IconLabel key={userId} icon="account-off-outline" text={`${name} has left the boat`} />
        ))}
      </SectionBody>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  sentence: { columnGap: WORD_GAP },
  name: { flexShrink: 1 },
  amount: { alignItems: 'flex-end' },
});
