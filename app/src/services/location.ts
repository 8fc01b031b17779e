import type { Fix } from '@boat-logging/core/track/types';
import type { Observable } from 'rxjs';

export interface LocationAccess {
  permission: 'undetermined' | 'denied' | 'whileUsing' | 'always';
  /** False when the user granted only approximate location. */
  isPrecise: boolean;
  /** False when location is switched off for the whole phone. */
  isEnabled: boolean;
}

export interface LocationService {
  /** Never prompts. */
  getAccess: () => Promise<LocationAccess>;
  requestForegroundAccess: () => Promise<LocationAccess>;
  /** On Android 11 and later this opens the system settings, so show the disclosure first. */
  requestBackgroundAccess: () => Promise<LocationAccess>;
  /** Opens the system settings page on which the current `LocationAccess` can be corrected. */
  openSettings: () => Promise<void>;
  /**
   * Registers the consumer of background updates. The background task stays alive until the
   * returned promise settles. Calls can overlap, and fixes can be late, repeated or unordered.
   */
  setFixHandler: (handleFixes: (fixes: Fix[]) => Promise<void>) => void;
  /** Idempotent. Rejects on Android when called from the background. */
  startBackgroundUpdates: () => Promise<void>;
  /** Idempotent. */
  stopBackgroundUpdates: () => Promise<void>;
  /** Foreground-only fixes for as long as it is subscribed. Requires permission; never errors. */
  foregroundFix$: Observable<Fix>;
}
