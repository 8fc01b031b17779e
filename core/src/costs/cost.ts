import { Type, type Static } from 'typebox';
import { Nullable, StrictObject, StringEnum, Timestamp, Uuid } from '../api/primitives';

export const MAX_MEMBER_COUNT = 50;
export const COST_NOTE_MAX_LENGTH = 200;
export const SPENDING_CATEGORIES = ['fuel', 'mooring', 'maintenance', 'other'] as const;
export type SpendingCategory = (typeof SPENDING_CATEGORIES)[number];
export const SPLIT_METHODS = ['equal', 'share', 'hours'] as const;

const Decimal = Type.String({ pattern: '^\\d{1,12}(\\.\\d{1,4})?$' });
const LocalDate = Type.String({ pattern: '^\\d{4}-\\d{2}-\\d{2}$' });

/** Both dates are included. */
const Period = StrictObject({ from: LocalDate, to: LocalDate });
export type Period = Static<typeof Period>;

/** Relative weights: 1 each if equal, percentages for shares that are set, logged seconds for use. */
export const Weights = Type.Array(StrictObject({ userId: Uuid, weight: Decimal }), {
  minItems: 1,
  maxItems: MAX_MEMBER_COUNT,
});
export type Weights = Static<typeof Weights>;

export const CostDetails = StrictObject({
  payerId: Uuid,
  amount: Decimal,
  currency: Type.String({ pattern: '^[A-Z]{3}$' }),
  /** A repayment is not spending. Its one weight is the member who received it. */
  category: StringEnum([...SPENDING_CATEGORIES, 'repayment']),
  date: LocalDate,
  note: Type.String({ maxLength: COST_NOTE_MAX_LENGTH }),
  split: StringEnum(SPLIT_METHODS),
  /** The dates of a split by hours. */
  period: Nullable(Period),
  /** As they were when the cost was entered. Later changes of members or shares do not alter them. */
  weights: Weights,
});
export type CostDetails = Static<typeof CostDetails>;

export const Cost = StrictObject({
  id: Uuid,
  boatId: Uuid,
  authorId: Uuid,
  createdAt: Timestamp,
  ...CostDetails.properties,
});
export type Cost = Static<typeof Cost>;
