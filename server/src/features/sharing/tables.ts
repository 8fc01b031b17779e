import type { BoatDetails } from '@boat-logging/core/boats/boat';
import type { ShareLink } from '@boat-logging/core/sharing/share-link';

export interface ShareLinkRow extends ShareLink {
  tripId: string | null;
  expiresAt: number | null;
  /** The due time for which an overdue alert was last attempted. */
  alertedDueAt: number | null;
  /** Describes the boat of a float plan after that boat is deleted. */
  boatSnapshot: BoatDetails;
}

export interface SharingTables {
  shareLinks: ShareLinkRow;
}
