import { describeBoat } from '@boat-logging/core/boats/boat-labels';
import { formatBearing, formatCoordinates } from '@boat-logging/core/format/coordinates';
import { formatCount } from '@boat-logging/core/format/count';
import { formatDate, formatZonedTime } from '@boat-logging/core/format/time';
import { formatSpeed, joinMeasurement } from '@boat-logging/core/format/units';
import { getLocalDate } from '@boat-logging/core/time/time-zone';
import {
  createFootnote,
  createHeading,
  createParagraph,
  type MailBlock,
} from '../../../mail/mail-blocks';
import { createDetails } from '../../../mail/table-blocks';
import { describeNearestPlace, findNearestPlace } from '../../sharing/nearest-place';
import type { LinkDetails } from '../../sharing/queries';
import { getFloatPlan } from '../float-plan';

export function getSkipperLabel({ skipperName, skipperEmail }: LinkDetails): string {
  return skipperName.trim() || skipperEmail;
}

/** "16:00 BST, Sat 5 Jun 2027". The contact may be in another time zone, or read it days later. */
export function formatPlanTime(t: number, { timezone }: LinkDetails): string {
  return `${formatZonedTime(t, timezone)}, ${formatDate(getLocalDate(t, timezone))}`;
}

function createDetailsWithValues(valuesByLabel: Record<string, string | null>): MailBlock {
  return createDetails(
    Object.entries(valuesByLabel).flatMap(([label, value]) => (value ? { label, value } : [])),
  );
}

export function createPlanSection(link: LinkDetails): MailBlock[] {
  const { dueAt, peopleAboard, plan } = getFloatPlan(link);
  return [
    createHeading('The plan'),
    createDetailsWithValues({
      Boat: `${link.boat.name}\n${describeBoat(link.boat)}`,
      Skipper: `${link.skipperName}\n${link.skipperEmail}`.trim(),
      Aboard: formatCount(peopleAboard, 'person', 'people'),
      Started: formatPlanTime(link.createdAt, link),
      'Due back': formatPlanTime(dueAt, link),
      Plan: plan.trim(),
    }),
  ];
}

export async function createLastFixSection(link: LinkDetails): Promise<MailBlock[]> {
  const { position } = link;
  const heading = createHeading('Last known position');
  if (!position)
    return [heading, createParagraph('The phone has sent no position since the plan started.')];
  const { sogKn, cogDeg } = position;
  const hasSpeed = getFloatPlan(link).showSpeed && sogKn !== null;
  return [
    heading,
    createDetailsWithValues({
      Position: formatCoordinates(position),
      Time: formatPlanTime(position.updatedAt, link),
      // In nautical miles whatever the skipper's units, because it is read out to a coastguard.
      Near: describeNearestPlace(await findNearestPlace(position), 'nautical'),
      Course: cogDeg === null ? null : formatBearing(cogDeg),
      Speed: hasSpeed ? joinMeasurement(formatSpeed(sogKn, 'nautical')) : null,
    }),
  ];
}

export function createPlanFooter({ skipperEmail }: LinkDetails): MailBlock[] {
  return [
    createFootnote(
      `You get this because ${skipperEmail} named you as their shore contact in Boat Logging.`,
    ),
    createFootnote(
      'A float plan supports normal safety routines and does not replace them. Boat Logging never contacts the rescue services.',
    ),
  ];
}
