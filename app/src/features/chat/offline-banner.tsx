import { Banner } from '../../ui/banner';
import { describePublishing } from '../sharing/share-labels';
import { useLocalClock } from '../sharing/use-local-clock';

export function OfflineBanner({ lastSentAt }: { lastSentAt: number | null }) {
  const { text } = describePublishing({ isOffline: true, lastSentAt }, useLocalClock().now);
  return <Banner isAlert icon="access-point-off" title={text} />;
}
