import { createHeading, createLink, createParagraph } from '../../../mail/mail-blocks';
import { renderMail, type MailContent } from '../../../mail/mail-layout';
import type { LinkDetails } from '../../sharing/queries';
import { EMERGENCY_ADVICE } from '../emergency-advice';
import { getFloatPlan } from '../float-plan';
import {
  createLastFixSection,
  createPlanFooter,
  createPlanSection,
  formatPlanTime,
  getSkipperLabel,
} from './plan-sections';

const WATCH_LINK_LABEL = 'See where the boat is';
const OVERDUE_STEPS = [
  '1. Call the skipper and anyone else aboard. They may only be out of signal or battery.',
  `2. ${EMERGENCY_ADVICE}`,
  '3. Say that a boat is overdue. Read out its last position, the time of that position, and the plan.',
].join('\n\n');

export function renderDepartureMail(link: LinkDetails, watchUrl: string): MailContent {
  const { dueAt, alertAt } = getFloatPlan(link);
  const skipper = getSkipperLabel(link);
  const dueTime = formatPlanTime(dueAt, link);
  return renderMail(`Float plan for ${link.boat.name}: due back ${dueTime}`, {
    title: `Float plan for ${link.boat.name}`,
    subtitle: `Due back ${dueTime}`,
    preheader: `${skipper} has named you as their shore contact.`,
    sections: [
      [
        createParagraph(
          `${skipper} has named you as their shore contact. If they have not checked in by ${formatPlanTime(alertAt, link)}, we will email you their last position.\n\nIf they check in before then, the link ends and you get no more email. They can also move the due time: the link always shows the current one.`,
        ),
        createLink(WATCH_LINK_LABEL, watchUrl),
      ],
      createPlanSection(link),
      [
        createHeading('What to do', "If they don't check in, or sooner if you are worried"),
        createParagraph(OVERDUE_STEPS),
      ],
    ],
    footer: createPlanFooter(link),
  });
}

export async function renderOverdueMail(link: LinkDetails, watchUrl: string): Promise<MailContent> {
  const dueTime = formatPlanTime(getFloatPlan(link).dueAt, link);
  const summary = `${getSkipperLabel(link)} was due back at ${dueTime}, and has not checked in.`;
  return renderMail(`Overdue: ${link.boat.name} has not checked in`, {
    title: `${link.boat.name} is overdue`,
    subtitle: summary,
    preheader: summary,
    sections: [
      [createHeading('What to do now'), createParagraph(OVERDUE_STEPS)],
      [...(await createLastFixSection(link)), createLink(WATCH_LINK_LABEL, watchUrl)],
      createPlanSection(link),
    ],
    footer: createPlanFooter(link),
  });
}

export function renderExtensionMail(link: LinkDetails, watchUrl: string): MailContent {
  const { dueAt, alertAt } = getFloatPlan(link);
  const dueTime = formatPlanTime(dueAt, link);
  const summary = `${getSkipperLabel(link)} has extended their float plan.`;
  return renderMail(`New due time for ${link.boat.name}: ${dueTime}`, {
    title: `${link.boat.name} has a new due time`,
    subtitle: `Due back ${dueTime}`,
    preheader: summary,
    sections: [
      [
        createParagraph(
          `${summary} If you have called the coastguard, tell them now.\n\nWe will email you when they check in, or if they have not by ${formatPlanTime(alertAt, link)}.`,
        ),
        createLink(WATCH_LINK_LABEL, watchUrl),
      ],
    ],
    footer: createPlanFooter(link),
  });
}

export function renderAllClearMail(link: LinkDetails, checkedInAt: number): MailContent {
  const summary = `${getSkipperLabel(link)} checked in at ${formatPlanTime(checkedInAt, link)}.`;
  return renderMail(`All clear: ${link.boat.name} has checked in`, {
    title: 'All clear',
    subtitle: `${link.boat.name} has checked in`,
    preheader: summary,
    sections: [
      [
        createParagraph(
          `${summary} The float plan is closed.\n\nIf you have called the coastguard, tell them now.`,
        ),
      ],
    ],
    footer: createPlanFooter(link),
  });
}

export function renderCancellationMail(
  link: LinkDetails,
  recipient: 'skipper' | 'contact',
): MailContent {
  const isContact = recipient === 'contact';
  const summary =
    'A fault on our side has ended this float plan. Its link no longer works, and no overdue email will be sent.';
  const advice = isContact
    ? `We can't tell whether ${getSkipperLabel(link)} has checked in or changed the due time. If you know they are back, there is nothing to do. Otherwise, once they are due:\n\n${OVERDUE_STEPS}`
    : 'If you are back, there is nothing to do. If you are still out, make a new float plan and tell your shore contact. We are emailing them too.';
  return renderMail(`The float plan for ${link.boat.name} has stopped`, {
    title: 'Float plan stopped',
    subtitle: link.boat.name,
    preheader: summary,
    sections: [[createParagraph(`${summary}\n\n${advice}`)], createPlanSection(link)],
    footer: isContact ? createPlanFooter(link) : [],
  });
}
