import { ASSIST_DISCLAIMER, EMERGENCY_ADVICE } from '@boat-logging/core/chat/message-labels';
import type { NewMessage } from '@boat-logging/core/chat/routes';
import { EMPTY } from 'rxjs';
import { useObservable } from '../../hooks/use-observable';
import { useServices } from '../../hooks/use-runtime';
import { Banner } from '../../ui/banner';
import { LocationPrompt } from '../location/location-prompt';
import { useCanWatchPosition } from '../location/use-location-access';
import { MessageFormSheet } from './message-form-sheet';
import { PositionPanel } from './position-panel';

interface AssistSheetProps {
  /** Its position is replaced with the current one. */
  message: NewMessage;
  onSubmit: (message: NewMessage) => void;
  onClose: () => void;
}

export function AssistSheet({ message, onSubmit, onClose }: AssistSheetProps) {
  const { location } = useServices();
  const fix = useObservable(useCanWatchPosition() ? location.foregroundFix$ : EMPTY);
  const position = fix
    ? { lat: fix.lat, lon: fix.lon, sogKn: null, cogDeg: null, updatedAt: Math.round(fix.t) }
    : null;
  return (
    <MessageFormSheet
      title="Request assistance"
      initialBody={message.body}
      submitLabel={position ? 'Send with my position' : 'Send without a position'}
      onSubmit={(body) => onSubmit({ ...message, body, position })}
      onClose={onClose}
    >
      <Banner isAlert icon="radio-handheld" title={ASSIST_DISCLAIMER} message={EMERGENCY_ADVICE} />
      <PositionPanel position={position} />
      <LocationPrompt reason="It tells them where to find you." />
    </MessageFormSheet>
  );
}
