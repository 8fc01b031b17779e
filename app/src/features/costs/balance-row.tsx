import { describeBalances } from '@boat-logging/core/costs/cost-labels';
import { router } from 'expo-router';
import { View } from 'react-native';
import { useQuery } from '../../hooks/use-observable';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { SectionBody } from '../../ui/section';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { BOAT_PROFILE_WIDTH } from '../boats/boat-row';
import { observeOwnBalances } from './queries';

/** Goes under a boat's row and opens its Costs. Renders nothing if the user is settled up. */
export function BalanceRow({ boatId }: { boatId: string }) {
  const balances = useQuery(observeOwnBalances, boatId);
  if (!balances?.length) return null;
  return (
    <Touchable
      accessibilityHint="Opens the boat's costs"
      onPress={() => router.push(`/boats/${boatId}/costs`)}
    >
      <SectionBody>
        <Row gap="md">
          <View style={{ width: BOAT_PROFILE_WIDTH, alignItems: 'center' }}>
            <Icon name="cash-multiple" color="accent" />
          </View>
          <Text style={{ flex: 1 }}>{describeBalances(balances)}</Text>
          <Icon name="chevron-right" />
        </Row>
      </SectionBody>
    </Touchable>
  );
}
