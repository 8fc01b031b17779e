import { StyleSheet, type ViewProps } from 'react-native';
import { useAccount } from '../../hooks/use-account';
import { useObservable } from '../../hooks/use-observable';
import { IconLabel } from '../../ui/icon-label';
import { Row } from '../../ui/layout';
import { MAX_FIGURE_SCALE, space, useColors } from '../../ui/theme';
import { describePublishing, type PublishingState } from './share-labels';
import { useLocalClock } from './use-local-clock';

export function StatusLine({ style, ...state }: PublishingState & Pick<ViewProps, 'style'>) {
  const colors = useColors();
  const { text, isAlert } = describePublishing(state, useLocalClock().now);
  return (
    <Row style={[styles.line, { backgroundColor: colors.panel }, style]}>
      <IconLabel
        text={text}
        icon={isAlert ? 'access-point-off' : 'access-point'}
        color={isAlert ? 'signal' : 'onPanelAccent'}
        maxFontSizeMultiplier={MAX_FIGURE_SCALE}
      />
    </Row>
  );
}

/** Goes directly under a header. Renders nothing unless the position is being shared. */
export function PublishingStatus({ style }: Pick<ViewProps, 'style'>) {
  const { publisher, services } = useAccount();
  const status = useObservable(publisher.status$);
  const isOnline = useObservable(services.network.isOnline$);
  if (!status?.isPublishing) return null;
  return (
    <StatusLine
      style={style}
      isOffline={isOnline === false || status.hasFailed}
      lastSentAt={status.lastSentAt}
    />
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
