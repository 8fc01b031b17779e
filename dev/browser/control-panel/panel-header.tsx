import { formatCoordinates } from '@boat-logging/core/format/coordinates';
import { formatDate, formatTime } from '@boat-logging/core/format/time';
import { getLocalDate } from '@boat-logging/core/time/time-zone';
import { useStore } from 'zustand';
import type { PhoneProps } from '../ui/phone-props';
import { useSimulatedTime } from '../ui/use-simulated-time';
import { MAIL_SECTION_ID } from './mail-section';

export function PanelHeader({ simulator, phone }: PhoneProps) {
  const { phoneIdentities } = useStore(simulator.store);
  const mailCount = useStore(simulator.server.store, (state) => state.mailCount);
  return (
    <header className="panel-header">
      <div className="panel-title">
        <hgroup>
          <h1>Helm</h1>
          <p>Simulates the boat</p>
        </hgroup>
        <select
          aria-label="Controlled phone"
          value={phone.id}
          onChange={(event) => simulator.selectPhone(event.target.value)}
        >
          {phoneIdentities.map(({ id, name }) => (
            <option key={id} value={id}>
              {name}
            </option>
          ))}
        </select>
        <button type="button" onClick={simulator.addPhone}>
          Add phone
        </button>
        <a href={`#${MAIL_SECTION_ID}`}>
          Mail {mailCount > 0 && <span className="badge">{mailCount}</span>}
        </a>
      </div>
      <Readouts simulator={simulator} phone={phone} />
    </header>
  );
}

function Readouts({ simulator, phone }: PhoneProps) {
  const now = useSimulatedTime(simulator);
  const timeZone = useStore(phone.store, (state) => state.timeZone);
  const position = useStore(phone.boat.store, (state) => state.position);
  return (
    <dl className="panel-readouts">
      <div>
        <dt className="label">Boat</dt>
        <dd>{formatCoordinates(position)}</dd>
      </div>
      <div>
        <dt className="label">Clock</dt>
        <dd>
          <time dateTime={new Date(now).toISOString()}>
            {formatDate(getLocalDate(now, timeZone))}, {formatTime(now, timeZone)}
          </time>
        </dd>
      </div>
    </dl>
  );
}
