import { describeBalances } from '@boat-logging/core/costs/cost-labels';
import { formatMoney, isNegative, type Money } from '@boat-logging/core/costs/money';
import { createHeading, createParagraph, type MailBlock } from '../../../mail/mail-blocks';
import { renderMail, type MailContent } from '../../../mail/mail-layout';

/** `name` is null for the recipient's own balance. */
type NamedBalance = Money & { name: string | null };

type MemberChange =
  | { event: 'memberLeft'; memberName: string }
  | {
      event: 'memberRemoved' | 'ownershipTransferred' | 'boatDeleted';
      /** The owner who made the change. Empty if they have set no name. */
      ownerName: string;
    };

/** Holds values instead of ids, because the boat may be deleted before the mail is sent. */
export type MemberNotice = MemberChange & { boatName: string; balances: NamedBalance[] };

function getWording(notice: MemberNotice) {
  const { boatName } = notice;
  if (notice.event === 'memberLeft') {
    return {
      title: `${notice.memberName} has left ${boatName}`,
      text: `${notice.memberName} is no longer a co-owner of ${boatName}. Their trips stay in its logbook, and any balance of theirs stays under Costs until it is settled.`,
    };
  }

  const owner = notice.ownerName || 'The owner';
  switch (notice.event) {
    case 'memberRemoved':
      return {
        title: `You’re no longer a co-owner of ${boatName}`,
        text: `${owner} has removed you from ${boatName}, so you no longer see its trips and costs. Any balance of yours stays under Boats in the app until it is settled.`,
      };
    case 'ownershipTransferred':
      return {
        title: `You’re now the owner of ${boatName}`,
        text: `${owner} has handed ${boatName} over to you. You can now invite and remove co-owners, and delete the boat.`,
      };
    case 'boatDeleted':
      return {
        title: `${boatName} has been deleted`,
        text: `${owner} has deleted ${boatName} from Boat Logging, with all of its trips and costs.`,
      };
  }
}

function describeBalance(balance: NamedBalance): string {
  if (balance.name === null) return describeBalances([balance]);
  return `${balance.name} ${isNegative(balance) ? 'owes' : 'is owed'} ${formatMoney(balance)}`;
}

function createBalanceSection({ event, balances }: MemberNotice): MailBlock[] {
  const heading =
    event === 'boatDeleted'
      ? createHeading('Final balances', 'Keep this email: the app no longer has them.')
      : createHeading('Still to settle');
  return [heading, createParagraph(balances.map(describeBalance).join('\n'))];
}

export function renderNoticeMail(notice: MemberNotice): MailContent {
  const { title, text } = getWording(notice);
  const sections = [[createParagraph(text)]];
  if (notice.balances.length > 0) sections.push(createBalanceSection(notice));
  return renderMail(title, { title, preheader: text, sections });
}
