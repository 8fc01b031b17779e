import { getMemberName } from '@boat-logging/core/costs/cost-labels';
import { formatMoney } from '@boat-logging/core/costs/money';
import type { Settlement } from '@boat-logging/core/costs/settlements';
import { router } from 'expo-router';
import { Column, Row } from '../../ui/layout';
import { SectionBody } from '../../ui/section';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import type { Syndicate } from './queries';

const NO_BREAK_SPACE = '\u00a0';

interface SettlementRowProps {
  settlement: Settlement;
  syndicate: Syndicate;
}

/** Not a `ListRow`, whose title would truncate the amount after two long names. */
export function SettlementRow({ settlement, syndicate: { boat, members } }: SettlementRowProps) {
  const { payerId, recipientId } = settlement;
  const payerName = getMemberName(members, payerId);
  const recipientName = getMemberName(members, recipientId);
  const moneyText = formatMoney(settlement);
  const formerMembers = members.filter(
    ({ userId, isActive }) => !isActive && [payerId, recipientId].includes(userId),
  );
  return (
    <Touchable
      label={`Settle up: ${payerName} owes ${recipientName} ${moneyText}`}
      onPress={() =>
        router.push({ pathname: `/boats/${boat.id}/costs/settle`, params: { ...settlement } })
      }
    >
      <SectionBody>
        <Row gap="md">
          <Column isFlexible>
            <Text>
              {`${payerName} owes ${recipientName} `}
              <Text variant="strong">{moneyText.replace(' ', NO_BREAK_SPACE)}</Text>
            </Text>
            {formerMembers.map(({ userId, name }) => (
              <Text key={userId} variant="caption" color="textMuted">
                {`${name} is no longer a member`}
              </Text>
            ))}
          </Column>
          <Text variant="strong" color="accent">
            Settle up
          </Text>
        </Row>
      </SectionBody>
    </Touchable>
  );
}
