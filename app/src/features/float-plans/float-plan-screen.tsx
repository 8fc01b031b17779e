import { formatCount } from '@boat-logging/core/format/count';
import { formatDuration, formatTime } from '@boat-logging/core/format/time';
import { MINUTE_MS } from '@boat-logging/core/time/durations';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ConfirmButton } from '../../ui/confirm-button';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { navigateBack } from '../../ui/navigate-back';
import { Readout, ReadoutRow } from '../../ui/readout';
import { Screen, ScreenFooter, ScreenScrollView } from '../../ui/screen';
import { endShareLink } from '../sharing/actions';
import { PublishingStatus } from '../sharing/publishing-status';
import { sendLink } from '../sharing/send-link';
import { formatDayTime, formatLongDuration, type LocalClock } from '../sharing/share-labels';
import { useLocalClock } from '../sharing/use-local-clock';
import { SyncProblemBanner } from '../sync-status/sync-banner';
import { FloatPlanLoader } from './float-plan-loader';
import { canCheckIn, describeFloatPlan } from './float-plan-status';
import type { FloatPlan } from './queries';
import { ReminderWarning } from './reminder-warning';

function DueReadouts({ dueAt, clock }: { dueAt: number; clock: LocalClock }) {
  return (
    <ReadoutRow>
      <Readout label="Due back" value={formatTime(dueAt, clock.timeZone)} />
      <Readout
        label={clock.now < dueAt ? 'Time left' : 'Late by'}
        value={formatLongDuration(Math.abs(dueAt - clock.now))}
      />
    </ReadoutRow>
  );
}

function FloatPlanActions({ plan }: { plan: FloatPlan }) {
  const account = useAccount();
  const [endPlan] = useAction(() => endShareLink(account, plan.id));
  if (plan.endedAt !== null)
    return <Button label="Close" variant="secondary" onPress={() => navigateBack('/')} />;
  if (plan.syncState === 'rejected')
    return <Button label="Remove plan" variant="destructive" onPress={endPlan} />;
  return (
    <Row gap="sm" isWrapping>
      <Button
        label="Extend"
        variant="secondary"
        style={styles.secondaryButton}
        onPress={() => router.push(`/float-plans/${plan.id}/extend`)}
      />
      <ConfirmButton
        label="Check in"
        icon="check"
        style={styles.primaryButton}
        confirmation={{
          title: 'Back safely?',
          message: 'This closes the float plan and ends its link.',
          confirmLabel: "I'm back safely",
          cancelLabel: 'Not yet',
          isDestructive: false,
        }}
        onPress={endPlan}
      />
    </Row>
  );
}

function FloatPlanDetail({ plan }: { plan: FloatPlan }) {
  const { services } = useAccount();
  const clock = useLocalClock();
  const [handleSend] = useAction(() => sendLink(services, plan));
  const status = describeFloatPlan(plan, clock);
  const { contactEmail, graceMinutes, peopleAboard, plan: planText } = plan.options;
  const grace = formatDuration(graceMinutes * MINUTE_MS);
  const isActive = canCheckIn(plan);

  return (
    <Screen
      title="Float Plan"
      parentPath="/"
      actions={
        isActive && (
          <IconButton label="Send link" icon="share-variant-outline" onPress={handleSend} />
        )
      }
    >
      <PublishingStatus />
      <ScreenScrollView>
        {isActive && plan.confirmedDueAt !== null && (
          <DueReadouts dueAt={plan.confirmedDueAt} clock={clock} />
        )}
        <Banner {...status} icon={status.isAlert ? 'alert' : 'check-circle-outline'} />
        <SyncProblemBanner />
        {isActive && <ReminderWarning />}
        <ListRow
          title={isActive ? `Alerted if you are ${grace} late` : 'Contact ashore'}
          subtitle={contactEmail}
          leading={<Icon name="email-outline" size={22} />}
        />
        {isActive && plan.dueAt !== plan.confirmedDueAt && (
          <ListRow
            title={formatDayTime(plan.dueAt, clock)}
            subtitle="Due time, waiting to be sent"
            leading={<Icon name="clock-outline" size={22} />}
          />
        )}
        <ListRow
          title={`${formatCount(peopleAboard, 'person', 'people')} aboard`}
          subtitle={planText || undefined}
          leading={<Icon name="account-multiple-outline" size={22} />}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <FloatPlanActions plan={plan} />
      </ScreenFooter>
    </Screen>
  );
}

export function FloatPlanScreen() {
  return <FloatPlanLoader render={(plan) => <FloatPlanDetail plan={plan} />} />;
}

const styles = StyleSheet.create({
  secondaryButton: { flexGrow: 1 },
  primaryButton: { flexGrow: 2 },
});
