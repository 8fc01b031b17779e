import { Row } from '../../ui/layout';
import { BoatProfile } from '../boats/boat-profile';

export function FlotillaPicture() {
  return (
    <Row style={{ alignItems: 'flex-end' }}>
      <BoatProfile type="kayak" width={72} />
      <BoatProfile type="sail" width={112} />
      <BoatProfile type="power" width={72} />
    </Row>
  );
}
