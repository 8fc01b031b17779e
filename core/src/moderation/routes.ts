import type { Static } from 'typebox';
import { EmptyObject, StrictObject, StringEnum, Uuid } from '../api/primitives';
import type { Route } from '../api/route';

export const REPORT_REASONS = ['spam', 'abuse', 'offensive', 'falseAlarm', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam or a scam',
  abuse: 'Harassment',
  offensive: 'Offensive content',
  falseAlarm: 'False or dangerous',
  other: 'Something else',
};

const ReportTarget = StrictObject({ kind: StringEnum(['post', 'message', 'user']), id: Uuid });
export type ReportTarget = Static<typeof ReportTarget>;

export const moderationRoutes = {
  createReport: {
    method: 'POST',
    url: '/abuse-reports',
    summary: 'Report a post, message or user to the operator. Idempotent while the report is open',
    body: StrictObject({ target: ReportTarget, reason: StringEnum(REPORT_REASONS) }),
    response: EmptyObject,
  },
} as const satisfies Record<string, Route>;
