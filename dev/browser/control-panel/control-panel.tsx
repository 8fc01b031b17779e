import './control-panel.css';
import type { PhoneProps } from '../ui/phone-props';
import { ClockSection } from './clock-section';
import { DemoOffer } from './demo-offer';
import { MailSection } from './mail-section';
import { NotificationSection } from './notification-section';
import { OutputSections } from './output-sections';
import { PanelHeader } from './panel-header';
import { PhoneSection } from './phone-section';
import { PositionSection } from './position-section';
import { RunStatus } from './run-status';
import { SailSection } from './sail-section';
import { VoyageSection } from './voyage-section';

/** Users know it as the Helm. It controls the selected phone and the shared clock. */
export function ControlPanel(props: PhoneProps) {
  return (
    <aside className="control-panel" aria-label="Helm">
      <PanelHeader {...props} />
      <DemoOffer {...props} />
      <RunStatus {...props} />
      <div className="panel-sections">
        <SailSection {...props} />
        <VoyageSection {...props} />
        <PhoneSection {...props} />
        <NotificationSection {...props} />
        <MailSection {...props} />
        <OutputSections {...props} />
        <ClockSection {...props} />
        <PositionSection {...props} />
      </div>
    </aside>
  );
}
