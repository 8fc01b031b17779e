import { createHeading, createParagraph } from '../../mail/mail-blocks';
import { renderMail } from '../../mail/mail-layout';
import type { Mail } from '../../mail/mailer';
import type { ServerServices } from '../../services';
import type { QueuedMail } from '../mail-queue/queued-mail';
import { describeReport } from './describe-report';
import { selectOpenReports } from './queries';

export async function composeAbuseReportMail(
  { database, settings }: ServerServices,
  { payload }: QueuedMail<'abuseReport'>,
): Promise<Mail | null> {
  const report = await selectOpenReports(database)
    .where('abuseReports.id', '=', payload.reportId)
    .executeTakeFirst();
  if (!report) return null;

  const { title, summary, content, commands } = describeReport(report);
  const sections = [
    [createParagraph(summary)],
    [createHeading('What to run', 'On the server, one or more of:'), createParagraph(commands)],
    [createHeading('What was reported', 'Written by the user.'), createParagraph(content)],
  ];
  return {
    to: settings.operatorEmail,
    ...renderMail(title, { title, preheader: summary, sections }),
  };
}
