import type { FinishEffect } from '@boat-logging/core/track/recorder';
import { defineLocalValue } from '../../store/local-value';

export interface AutoStopNotice {
  tripId: string;
  cause: FinishEffect['cause'];
}

/** Also announced in the app, because the system notification may be disallowed or missed. */
export const autoStopNotice = defineLocalValue<AutoStopNotice | null>('autoStopNotice', null);
