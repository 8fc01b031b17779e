import { REPORT_REASON_LABELS } from '@boat-logging/core/moderation/routes';
import type { OpenReport } from './queries';

export const COMMAND_PREFIX = 'npm run -s operator --';

/** Keeps a user's text from passing for one of our commands, and from controlling a terminal. */
function quoteText(text: string): string {
  const lines = text.split(/\r\n|[\r\n\u2028\u2029]/);
  return lines.map((line) => `| ${line.replace(/\p{Cc}/gu, ' ')}`).join('\n');
}

/** The wording that the mail and the command line share. */
export function describeReport(report: OpenReport) {
  const { targetKind, targetId } = report;
  const commands = [
    ...(targetKind === 'user' ? [] : [`remove-${targetKind} ${targetId}`]),
    `suspend ${report.reportedUserId}`,
    `dismiss ${report.id}`,
  ];
  const time = new Date(report.createdAt).toUTCString();
  return {
    title: `Reported ${targetKind}: ${REPORT_REASON_LABELS[report.reason]}`,
    summary: `${report.reporterEmail} reported ${report.reportedEmail} on ${time}.`,
    content: quoteText(report.content),
    commands: commands.map((command) => `${COMMAND_PREFIX} ${command}`).join('\n'),
  };
}
