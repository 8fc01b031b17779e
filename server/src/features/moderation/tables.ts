import type { ReportReason, ReportTarget } from '@boat-logging/core/moderation/routes';

export interface AbuseReportRow {
  id: string;
  reporterId: string;
  reportedUserId: string;
  targetKind: ReportTarget['kind'];
  targetId: string;
  reason: ReportReason;
  /** A copy made when it was reported, because its author can edit or delete the original. */
  content: string;
  createdAt: number;
  closedAt: number | null;
}

export interface ModerationTables {
  abuseReports: AbuseReportRow;
}
