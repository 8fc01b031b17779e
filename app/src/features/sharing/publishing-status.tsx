import { StyleSheet } from 'react-native';
import { useAccount } from '../../hooks/use-account';
import { useObservable } from '../../hooks/use-observable';
import { IconLabel, type IconLabelProps } from '../../ui/icon-label';
import { Row } from '../../ui/layout';
import { space, useColors } from '../../ui/theme';
import { formatLastSent } from './share-labels';
import { useLocalClock } from './use-local-clock';

interface StatusLineProps {
  isOffline: boolean;
  lastSentAt: number | null;
}

function StatusLine({ isOffline, lastSentAt }: StatusLineProps) {
  const colors = useColors();
  const lastSent = formatLastSent(lastSentAt, useLocalClock().now);
  const label: IconLabelProps = isOffline
    ? { icon: 'access-point-off', text: `Offline, ${lastSent}`, color: 'signal' }
    : { icon: 'access-point', text: `Sharing your position, ${lastSent}`, color: 'onPanelAccent' };
  return (
    <Row style={[styles.line, { backgroundColor: colors.panel }]}>
      <IconLabel {...label} />
    </Row>
  );
}

/** Goes directly under a header. Renders nothing unless the position is being shared. */
export function PublishingStatus() {
  const { publisher, services } = useAccount();
  const status = useObservable(publisher.status$);
  const isOnline = useObservable(services.network.isOnline$);
  if (!status?.isPublishing) return null;
  return (
    <StatusLine isOffline={isOnline === false || status.hasFailed} lastSentAt={status.lastSentAt} />
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
