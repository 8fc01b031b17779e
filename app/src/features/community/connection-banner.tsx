import { Banner } from '../../ui/banner';
import { useIsDisconnected } from '../realtime/use-is-disconnected';

/** Says that what was loaded earlier is no longer being updated. */
export function ConnectionBanner({ subject }: { subject: 'positions' | 'messages' | 'posts' }) {
  if (!useIsDisconnected()) return null;
  return <Banner isAlert icon="access-point-off" title={`Offline, ${subject} are not live`} />;
}
