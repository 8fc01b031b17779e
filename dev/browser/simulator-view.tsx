import { useStore } from 'zustand';
import { ControlPanel } from './control-panel/control-panel';
import { PhoneView } from './phone-view/phone-view';
import type { Simulator } from './simulator/simulator';

export function SimulatorView({ simulator }: { simulator: Simulator }) {
  const { phoneIdentities, selectedPhoneId } = useStore(simulator.store);
  return (
    <>
      <main className="phones">
        {phoneIdentities.map(({ id }) => (
          <PhoneView
            key={id}
            simulator={simulator}
            phone={simulator.getPhone(id)}
            isSelected={id === selectedPhoneId}
          />
        ))}
      </main>
      <ControlPanel simulator={simulator} phone={simulator.getPhone(selectedPhoneId)} />
    </>
  );
}
