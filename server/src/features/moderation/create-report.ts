import { randomUUID } from 'node:crypto';
import type { moderationRoutes, ReportTarget } from '@boat-logging/core/moderation/routes';
import { DAY_MS } from '@boat-logging/core/time/durations';
import { selectReportableMessages } from '../../access/chat-access';
import { requireFeedEnabled } from '../../access/feed-access';
import type { RouteRequest } from '../../http/register-route';
import { createFieldError, createNotFoundError } from '../../http/request-error';
import type { ServerServices } from '../../services';
import { getPost } from '../feed/queries';
import { enqueueMail } from '../mail-queue/enqueue-mail';
import { getFileKey } from '../photos/photo-files';
import { loadProfiles } from '../profiles/load-profiles';
import { getProfile } from '../profiles/queries';
import { countAttempt } from '../rate-limits/rate-limits';
import type { AbuseReportRow } from './tables';

const MAX_REPORTS_PER_DAY = 20;
const QUOTED_MESSAGE_COUNT = 10;

/** Throws a 404 unless the reporter can see the target, or was sent it or a message by it. */
type LoadTarget = (
  services: ServerServices,
  reporterId: string,
  id: string,
) => Promise<Pick<AbuseReportRow, 'reportedUserId' | 'content'>>;

const targetLoaders: Record<ReportTarget['kind'], LoadTarget> = {
  async post(services, reporterId, id) {
    requireFeedEnabled(services);
    const { author, body, photos } = await getPost(services.database, reporterId, id);
    const photoLines = photos.map((photo) => `Photo: ${getFileKey(photo.id, 'full')}`);
    return { reportedUserId: author.id, content: [body, ...photoLines].join('\n') };
  },
  async message({ database }, reporterId, id) {
    const { senderId, body } = await selectReportableMessages(database, reporterId)
      .where((eb) => eb.and({ id, isDeleted: false }))
      .executeTakeFirstOrThrow(() => createNotFoundError('This message is no longer available'));
    return { reportedUserId: senderId, content: body };
  },
  async user({ database }, reporterId, id) {
    // Quoted because a reporter who has been blocked cannot open the chat to choose one.
    const messages = await selectReportableMessages(database, reporterId)
      .where('senderId', '=', id)
      .orderBy('sentAt', 'desc')
      .limit(QUOTED_MESSAGE_COUNT)
      .execute();
    const sender = messages.length > 0 ? (await loadProfiles(database, [id])).get(id) : undefined;
    const { displayName, boat } = sender ?? (await getProfile(database, reporterId, id));
    const lines = [
      `Name: ${displayName}`,
      `Boat: ${boat?.name ?? ''}`,
      ...messages.map(({ body, isDeleted }) =>
        isDeleted ? 'Deleted message' : `Message: ${body}`,
      ),
    ];
    return { reportedUserId: id, content: lines.join('\n') };
  },
};

export async function createReport(
  services: ServerServices,
  { userId, body: { target, reason } }: RouteRequest<typeof moderationRoutes.createReport>,
): Promise<void> {
  const now = services.clock.now();
  const report: AbuseReportRow = {
    ...(await targetLoaders[target.kind](services, userId, target.id)),
    id: randomUUID(),
    reporterId: userId,
    targetKind: target.kind,
    targetId: target.id,
    reason,
    createdAt: now,
    closedAt: null,
  };
  if (report.reportedUserId === userId)
    throw createFieldError('target', "You can't report yourself");
  await countAttempt(services, [
    { key: ['reportByUser', userId], maxAttempts: MAX_REPORTS_PER_DAY, windowMs: DAY_MS },
  ]);

  await services.database.transaction().execute(async (transaction) => {
    const insertedReport = await transaction
      .insertInto('abuseReports')
      .values(report)
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!insertedReport) return;
    await enqueueMail(transaction, {
      userId: report.reportedUserId,
      kind: 'abuseReport',
      payload: { reportId: report.id },
      idempotencyKey: report.id,
      dueAt: now,
    });
  });
}
