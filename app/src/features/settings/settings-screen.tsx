import { AUTO_STOP_MINUTES, type UserSettings } from '@boat-logging/core/accounts/user';
import { STANDBY_HOURS } from '@boat-logging/core/track/standby';
import { router } from 'expo-router';
import { useAccount, useUser } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { useQuery } from '../../hooks/use-observable';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { ListRow, SwitchRow } from '../../ui/list-row';
import { ScrollScreen } from '../../ui/screen';
import { Section, SectionBody } from '../../ui/section';
import { SegmentedControl } from '../../ui/segmented-control';
import { Stepper } from '../../ui/stepper';
import { space } from '../../ui/theme';
import { updateSettings } from '../accounts/actions';
import { SignOutButton } from '../accounts/sign-out-button';
import { SyncBanner } from '../sync-status/sync-banner';
import { observeVisibilityStatus } from './visibility-status';

const AUTO_STOP_STEP_MINUTES = 5;
const UNIT_OPTIONS = [
  { value: 'nautical', label: 'Nautical (nm, kn)' },
  { value: 'metric', label: 'Metric (km, km/h)' },
] as const;
const VISIBILITY_SUBTITLES = {
  public: 'Other boaters can find you',
  hiding: 'Not hidden yet. Waiting for a connection',
  hidden: 'You are hidden from other boaters',
};

export function SettingsScreen() {
  const account = useAccount();
  const user = useUser();
  const visibilityStatus = useQuery(observeVisibilityStatus);
  const [saveSettings] = useAction((fields: Partial<UserSettings>) =>
    updateSettings(account, fields),
  );

  return (
    <ScrollScreen title="Settings">
      <SyncBanner />
      <Section title="Logging">
        <SwitchRow
          icon="anchor"
          title="Auto-Stop"
          subtitle={`Ends the trip once the boat lies still${user.autoStop ? ' for' : ''}`}
          value={user.autoStop}
          onChange={(autoStop) => saveSettings({ autoStop })}
        >
          {user.autoStop && (
            <Row style={{ marginTop: space.sm }}>
              <Stepper
                label="Auto-Stop minutes"
                value={user.autoStopMinutes}
                unit="min"
                min={AUTO_STOP_MINUTES.min}
                max={AUTO_STOP_MINUTES.max}
                step={AUTO_STOP_STEP_MINUTES}
                onChange={(autoStopMinutes) => saveSettings({ autoStopMinutes })}
              />
            </Row>
          )}
        </SwitchRow>
        <SwitchRow
          icon="radar"
          title="Standby"
          subtitle={`When a trip ends by itself, watches for ${STANDBY_HOURS} hours in case the boat moves on`}
          value={user.standby}
          onChange={(standby) => saveSettings({ standby })}
        />
        <SwitchRow
          icon="weather-night"
          title="Nightly email"
          subtitle="The day's log at 21:00 local time, and a report on the 1st"
          value={user.nightlyEmail}
          onChange={(nightlyEmail) => saveSettings({ nightlyEmail })}
        />
      </Section>
      <Section title="Units">
        <SectionBody>
          <SegmentedControl
            label="Units"
            options={UNIT_OPTIONS}
            value={user.units}
            onChange={(units) => saveSettings({ units })}
          />
        </SectionBody>
      </Section>
      <Section title="Profile">
        <ListRow
          icon="account-outline"
          title="Name"
          subtitle={user.displayName || 'Not set'}
          onPress={() => router.push('/display-name')}
        />
        <SwitchRow
          icon="eye-outline"
          title="Public profile"
          subtitle={visibilityStatus && VISIBILITY_SUBTITLES[visibilityStatus]}
          value={user.visibility === 'public'}
          onChange={(isPublic) => saveSettings({ visibility: isPublic ? 'public' : 'hidden' })}
        />
        <ListRow icon="cancel" title="Blocked boaters" onPress={() => router.push('/blocked')} />
      </Section>
      <Section title="Account">
        {user.isEmailConfirmed ? (
          <ListRow icon="email-outline" title="Email" subtitle={user.email} />
        ) : (
          <ListRow
            leading={<Icon name="email-alert-outline" color="alert" />}
            title="Confirm your email"
            subtitle={user.email}
            onPress={() => router.push('/confirm-email')}
          />
        )}
        <ListRow
          icon="key-outline"
          title="Set a new password"
          onPress={() => router.push('/new-password')}
        />
        <ListRow icon="download" title="Export my data" onPress={() => router.push('/export')} />
        <ListRow
          icon="trash-can-outline"
          title="Delete account"
          onPress={() => router.push('/delete-account')}
        />
        <ListRow
          icon="information-outline"
          title="About and credits"
          onPress={() => router.push('/about')}
        />
      </Section>
      <Column padding="lg">
        <SignOutButton />
      </Column>
    </ScrollScreen>
  );
}
