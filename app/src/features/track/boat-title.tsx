import type { Boat } from '@boat-logging/core/boats/boat';
import { StyleSheet } from 'react-native';
import { Row } from '../../ui/layout';
import { space } from '../../ui/theme';
import { BoatProfile } from '../boats/boat-profile';
import { PanelText } from './panel-text';

export function BoatTitle({ boat }: { boat: Pick<Boat, 'name' | 'type'> }) {
  return (
    <Row gap="sm" style={styles.title}>
      <BoatProfile type={boat.type} width={40} isOnPanel />
      <PanelText variant="heading" color="onPanel" numberOfLines={1} style={styles.name}>
        {boat.name}
      </PanelText>
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1, paddingLeft: space.md, paddingRight: space.xs },
  name: { flexShrink: 1 },
});
