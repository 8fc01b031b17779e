import { Icon, type IconName } from '@boat-logging/app/src/ui/icon';
import { formatTime } from '@boat-logging/core/format/time';
import { useStore } from 'zustand';
import type { PhoneProps } from '../ui/phone-props';
import { useSimulatedTime } from '../ui/use-simulated-time';

export function StatusBar({ simulator, phone }: PhoneProps) {
  const now = useSimulatedTime(simulator);
  const state = useStore(phone.store);
  return (
    <div className="status-bar">
      <strong>{formatTime(now, state.timeZone)}</strong>
      <span>{phone.name}</span>
      <div className="status-icons">
        {state.wakeLockCount > 0 && <StatusIcon name="brightness-5" label="Screen kept awake" />}
        {state.locationUpdatesStartedAt !== null && (
          <StatusIcon name="near-me" label="Background location in use" />
        )}
        {!state.hasGpsSignal && <StatusIcon name="crosshairs-off" label="No satellites" />}
        {state.isAirplaneMode ? (
          <StatusIcon name="airplane" label="No network" />
        ) : (
          <StatusIcon name="signal-cellular-3" label="Network available" />
        )}
      </div>
    </div>
  );
}

function StatusIcon({ name, label }: { name: IconName; label: string }) {
  return (
    <div role="img" title={label}>
      <Icon name={name} size={15} color="onPanel" />
    </div>
  );
}
