import { useRef, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

const MIN_DRAG_DISTANCE = 4;

interface ScrubAreaProps {
  /** `x` is measured from the left edge, and can be outside the area during a drag. */
  onScrub: (x: number) => void;
  onCancel: () => void;
  children: ReactNode;
}

/**
 * Reports touches and horizontal drags inside a vertical list. The inner view takes each touch but
 * yields to scrolling. The outer view takes over a horizontal drag and keeps it until release.
 */
export function ScrubArea({ onScrub, onCancel, children }: ScrubAreaProps) {
  const startRef = useRef({ pageX: 0, pageY: 0, locationX: 0 });

  function handleTouch({ nativeEvent: { pageX, pageY, locationX } }: GestureResponderEvent) {
    startRef.current = { pageX, pageY, locationX };
    onScrub(locationX);
  }

  function isHorizontalDrag({ nativeEvent }: GestureResponderEvent) {
    const distanceX = Math.abs(nativeEvent.pageX - startRef.current.pageX);
    const distanceY = Math.abs(nativeEvent.pageY - startRef.current.pageY);
    return distanceX > Math.max(distanceY, MIN_DRAG_DISTANCE);
  }

  // On Android, a move's `locationX` is relative to whichever view is under the finger.
  function handleDrag({ nativeEvent }: GestureResponderEvent) {
    onScrub(startRef.current.locationX + nativeEvent.pageX - startRef.current.pageX);
  }

  return (
    <View
      onMoveShouldSetResponder={isHorizontalDrag}
      // Returning true stops Android's scroll view from intercepting the drag.
      onResponderGrant={() => true}
      onResponderMove={handleDrag}
      onResponderTerminationRequest={() => false}
    >
      <View
        style={{ pointerEvents: 'box-only' }}
        onStartShouldSetResponder={() => true}
        onResponderGrant={handleTouch}
        onResponderTerminate={onCancel}
      >
        {children}
      </View>
    </View>
  );
}
