import { COST_NOTE_MAX_LENGTH, SPENDING_CATEGORIES } from '@boat-logging/core/costs/cost';
import { parseAmount } from '@boat-logging/core/costs/parse-amount';
import { parseShares, type ShareTexts } from '@boat-logging/core/costs/shares';
import { mixed, object, ref, string, type InferType, type TestContext } from 'yup';
import { createTextSchema } from '../../ui/form/text-schema';
import type { SplitValues } from './split-values';

function toTestResult(message: string | undefined, context: TestContext) {
  return message === undefined || context.createError({ message });
}

const paymentFormSchema = object({
  amount: string()
    .defined()
    .test('amount', (text, context) => {
      const { currency } = context.parent as { currency: string };
      return toTestResult(parseAmount(text, currency).error, context);
    }),
  currency: string().required(),
  date: string().required(),
  note: createTextSchema('Note', COST_NOTE_MAX_LENGTH),
});

export const repaymentFormSchema = paymentFormSchema.shape({
  payerId: string().required(),
  recipientId: string()
    .required()
    .notOneOf([ref('payerId')], 'Choose someone other than the payer'),
});

export function createCostFormSchema(memberIds: string[]) {
  return paymentFormSchema.shape({
    category: string().oneOf(SPENDING_CATEGORIES).required(),
    payerId: string().required(),
    split: mixed<SplitValues>()
      .required()
      .test('shares', ({ method, shareTexts, savedWeights }, context) => {
        if (savedWeights || method !== 'share') return true;
        return toTestResult(parseShares(shareTexts, memberIds).error, context);
      }),
  });
}
export type CostFormValues = InferType<ReturnType<typeof createCostFormSchema>>;

export function createSharesFormSchema(memberIds: string[]) {
  return object({
    shareTexts: mixed<ShareTexts>()
      .required()
      .test('shares', (texts, context) =>
        toTestResult(parseShares(texts, memberIds).error, context),
      ),
  });
}
