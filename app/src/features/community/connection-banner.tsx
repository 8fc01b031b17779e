import { Banner } from '../../ui/banner';
import { useIsDisconnected } from '../realtime/use-is-disconnected';

const TITLES = {
  positions: 'Offline, positions are not live',
  messages: 'Offline, no messages can arrive',
  posts: 'Offline, no posts can arrive',
};

/** Says that what was loaded earlier is no longer being updated. */
export function ConnectionBanner({ subject }: { subject: keyof typeof TITLES }) {
  if (!useIsDisconnected()) return null;
  return <Banner isAlert icon="access-point-off" title={TITLES[subject]} />;
}
