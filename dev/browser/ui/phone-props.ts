import type { SimulatedPhone } from '../simulator/simulated-phone';
import type { Simulator } from '../simulator/simulator';

/** The props of a component that shows or controls one phone. */
export interface PhoneProps {
  simulator: Simulator;
  phone: SimulatedPhone;
}
