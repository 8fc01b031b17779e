import type { InferResult } from 'kysely';
import type { Database } from '../../database/connect';

export function selectOpenReports(database: Database) {
  return database
    .selectFrom('abuseReports')
    .innerJoin('users as reporter', 'reporter.id', 'reporterId')
    .innerJoin('users as reportedUser', 'reportedUser.id', 'reportedUserId')
    .selectAll('abuseReports')
    .select(['reporter.email as reporterEmail', 'reportedUser.email as reportedEmail'])
    .where('closedAt', 'is', null)
    .orderBy('abuseReports.createdAt');
}

export type OpenReport = InferResult<ReturnType<typeof selectOpenReports>>[number];
