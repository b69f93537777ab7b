import { creatorRecordInput, issue, type ProgrammeParticipant } from '@marketplace/contract';
import { z } from 'zod';
import { defaultCurrency } from '@/features/market';
import { readMoney, typedCount, typedMoney } from '@/shared/ui';

const { metrics, ...money } = creatorRecordInput.shape;

/** Flat, so that two admins' changes to different figures merge. */
export const recordForm = z
  .object({
    views: typedCount(0),
    sales: typedCount(0),
    referrals: typedCount(0),
    earnings: z.string(),
    currency: z.string(),
  })
  .transform((values, context) => {
    const { amount, problem } = readMoney(values.earnings.trim() || '0', values.currency);
    if (problem) context.addIssue(issue(problem, ['earnings']));
    return { ...values, earnings: amount ?? 0 };
  })
  .pipe(metrics.extend(money));

export const valuesOf = (record: ProgrammeParticipant['record']) => ({
  views: String(record?.metrics.views ?? ''),
  sales: String(record?.metrics.sales ?? ''),
  referrals: String(record?.metrics.referrals ?? ''),
  earnings: record ? typedMoney(record.earnings, record.currency) : '',
  currency: record?.currency ?? defaultCurrency(),
});
