import { useStore } from 'zustand';
import type { SimulatedPhone } from '../simulator/simulated-phone';
import { Button, RadioGroup, Section, Switch } from '../ui/controls';

const LOCATION_PERMISSIONS = [
  { value: 'undetermined', label: 'Ask' },
  { value: 'denied', label: 'Never' },
  { value: 'whileUsing', label: 'While using' },
  { value: 'always', label: 'Always' },
] as const;

const PERMISSIONS = [
  { value: 'undetermined', label: 'Ask' },
  { value: 'denied', label: 'Never' },
  { value: 'granted', label: 'Allowed' },
] as const;

/** Covers the app, because on a phone the app is in the background while its permissions change. */
export function SettingsScreen({ phone }: { phone: SimulatedPhone }) {
  const state = useStore(phone.store);
  const { setState } = phone.store;
  return (
    <div className="settings-screen" role="dialog" aria-label="Phone settings">
      <Section title="Phone settings">
        <p className="hint">What this phone lets Boat Logging do.</p>
        <Switch
          label="Location services"
          isOn={state.isLocationEnabled}
          onChange={(isLocationEnabled) => setState({ isLocationEnabled })}
        />
        <Switch
          label="Precise location"
          isOn={state.isLocationPrecise}
          onChange={(isLocationPrecise) => setState({ isLocationPrecise })}
        />
        <RadioGroup
          label="Location access"
          options={LOCATION_PERMISSIONS}
          value={state.locationPermission}
          onChange={(locationPermission) => setState({ locationPermission })}
        />
        <RadioGroup
          label="Notifications"
          options={PERMISSIONS}
          value={state.notificationPermission}
          onChange={(notificationPermission) => setState({ notificationPermission })}
        />
        <RadioGroup
          label="Camera"
          options={PERMISSIONS}
          value={state.cameraPermission}
          onChange={(cameraPermission) => setState({ cameraPermission })}
        />
        <RadioGroup
          label="Photo library"
          options={PERMISSIONS}
          value={state.libraryPermission}
          onChange={(libraryPermission) => setState({ libraryPermission })}
        />
        <Button isPrimary icon="arrow-left" onClick={phone.openApp}>
          Back to Boat Logging
        </Button>
      </Section>
    </div>
  );
}
