import type { CostDetails } from '@boat-logging/core/costs/cost';
import { CATEGORY_LABELS, getRecipientId } from '@boat-logging/core/costs/cost-labels';
import { getMemberLabel } from '@boat-logging/core/members/member-names';
import type { BoatMember } from '../members/queries';

export function getCostTitle(cost: CostDetails, members: BoatMember[]): string {
  const recipientId = getRecipientId(cost);
  if (recipientId === null) return cost.note || CATEGORY_LABELS[cost.category];
  const payer = getMemberLabel(members, cost.payerId);
  return `${payer} paid ${getMemberLabel(members, recipientId, 'you')}`;
}
