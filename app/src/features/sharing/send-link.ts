import { getWatchUrl } from '@boat-logging/core/sharing/link-status';
import type { ShareLink } from '@boat-logging/core/sharing/share-link';
import type { Services } from '../../services/services';

const INTRODUCTIONS: Record<ShareLink['options']['kind'], string> = {
  timed: 'Follow my boat',
  untilTripEnd: 'Follow my boat',
  floatPlan: 'My float plan and position',
  trip: 'See my trip',
};

export function sendLink({ network, shareSheet }: Services, { options, token }: ShareLink) {
  return shareSheet.shareText(
    `${INTRODUCTIONS[options.kind]}: ${getWatchUrl(network.serverUrl, token)}`,
  );
}
