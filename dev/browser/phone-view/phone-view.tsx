import './phone-view.css';
import { Icon } from '@boat-logging/app/src/ui/icon';
import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import type { PhoneProps } from '../ui/phone-props';
import { NotificationBanner } from './notification-banner';
import { PermissionPrompt } from './permission-prompt';
import { CameraScreen, LibraryScreen } from './photo-screens';
import { SettingsScreen } from './settings-screen';
import { StatusBar } from './status-bar';

/** The app runs in a frame, so it has a phone's window size, and unloading the frame kills it. */
export function PhoneView({ simulator, phone, isSelected }: PhoneProps & { isSelected: boolean }) {
  const { screen, isAppRunning, prompts, photoRequest, demoStatus } = useStore(phone.store);
  const [prompt] = prompts;
  const phoneRef = useRef<HTMLElement>(null);

  useEffect(() => {
    if (isSelected) phoneRef.current?.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  }, [isSelected]);

  return (
    <section
      ref={phoneRef}
      className="phone"
      aria-label={phone.name}
      aria-current={isSelected}
      onClick={() => simulator.selectPhone(phone.id)}
    >
      <StatusBar simulator={simulator} phone={phone} />
      <div className="phone-display">
        {isAppRunning && (
          <iframe
            key={demoStatus}
            name={phone.id}
            title={`App on ${phone.name}`}
            src="/"
            inert={screen !== 'app' || prompt !== undefined || photoRequest !== null}
          />
        )}
        {photoRequest?.source === 'camera' && <CameraScreen {...photoRequest} />}
        {photoRequest?.source === 'library' && <LibraryScreen {...photoRequest} />}
        {screen === 'app' && prompt && <PermissionPrompt phone={phone} kind={prompt} />}
        {screen === 'settings' && <SettingsScreen phone={phone} />}
        {screen === 'home' && (
          <div className="home-screen">
            <button type="button" onClick={phone.openApp}>
              <span className="app-icon">
                <Icon name="sail-boat" size={44} color="onSignal" />
              </span>
              Open Boat Logging
            </button>
            <p>
              {isAppRunning ? 'The app is running in the background.' : 'The app is not running.'}
            </p>
          </div>
        )}
        <NotificationBanner phone={phone} />
      </div>
    </section>
  );
}
