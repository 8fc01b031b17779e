import { useStore } from 'zustand';
import { Button, Section, Switch } from '../ui/controls';
import type { PhoneProps } from '../ui/phone-props';

export function PhoneSection({ simulator, phone }: PhoneProps) {
  const isAirplaneMode = useStore(phone.store, (state) => state.isAirplaneMode);
  const hasGpsSignal = useStore(phone.store, (state) => state.hasGpsSignal);
  const { setState } = phone.store;

  function confirmRemoval() {
    if (window.confirm(`Remove ${phone.name}? Whatever it has not synced is lost.`)) {
      void simulator.removePhone(phone.id);
    }
  }

  return (
    <Section title="Phone">
      <div className="row">
        <Switch
          label="Airplane mode"
          isOn={isAirplaneMode}
          onChange={(isOn) => setState({ isAirplaneMode: isOn })}
        />
        <Switch
          label="GPS signal"
          isOn={hasGpsSignal}
          onChange={(isOn) => setState({ hasGpsSignal: isOn })}
        />
      </div>
      <div className="button-grid">
        <Button icon="home-outline" onClick={() => setState({ screen: 'home' })}>
          Send to background
        </Button>
        <Button icon="close-octagon-outline" onClick={phone.killApp}>
          Kill the app
        </Button>
        <Button icon="cog-outline" onClick={() => setState({ screen: 'settings' })}>
          Permissions
        </Button>
        <Button icon="cellphone-remove" onClick={confirmRemoval}>
          Remove phone
        </Button>
      </div>
    </Section>
  );
}
