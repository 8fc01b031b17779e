import type { Observable } from 'rxjs';

export interface LocalNotification {
  title: string;
  body: string;
  /** The route to open when the notification is tapped. */
  path: string;
}

export interface ScheduledNotification extends LocalNotification {
  id: string;
  showAt: number;
}

export interface NotificationService {
  /** Prompts if the user has not yet answered. Resolves to whether notifications are allowed. */
  requestPermission: () => Promise<boolean>;
  /** Never prompts. */
  hasPermission: () => Promise<boolean>;
  showNotification: (notification: LocalNotification) => Promise<void>;
  /**
   * Replaces the schedule, which the system keeps while the app is not running. A notification
   * whose `showAt` has passed is shown now if the system has delayed it, and is never repeated.
   */
  setScheduledNotifications: (notifications: ScheduledNotification[]) => Promise<void>;
  /** The `path` of each tapped notification, including the one that launched the app. */
  openedPath$: Observable<string>;
  /** Null without permission or in a build without push. Never prompts. Rejects when offline. */
  getPushToken: () => Promise<string | null>;
  /** Emits when `requestPermission` is granted and when the system replaces the token. */
  pushTokenChanged$: Observable<unknown>;
}
