import {
  CREATOR_METRICS,
  creatorRecordInput,
  issue,
  parseCount,
  problems,
  type ProgrammeParticipant,
} from '@marketplace/contract';
import { z } from 'zod';
import { defaultCurrency } from '@/features/market';
import { readMoney, typedMoney } from '@/shared/ui';

const count = z.string().transform((typed, context) => {
  const value = typed.trim() === '' ? 0 : parseCount(typed);
  if (value === undefined) context.addIssue(issue(problems.wholeNumber));
  return value ?? z.NEVER;
});

export const recordForm = z
  .object({
    metrics: z.object({ views: count, sales: count, referrals: count }),
    earnings: z.string(),
    currency: z.string(),
  })
  .transform((values, context) => {
    const { amount, problem } = readMoney(values.earnings.trim() || '0', values.currency);
    if (problem) context.addIssue(issue(problem, ['earnings']));
    return { ...values, earnings: amount ?? 0 };
  })
  .pipe(creatorRecordInput);

export const valuesOf = (record: ProgrammeParticipant['record']) => ({
  metrics: Object.fromEntries(
    CREATOR_METRICS.map((metric) => [metric, String(record?.metrics[metric] ?? '')]),
  ),
  earnings: record ? typedMoney(record.earnings, record.currency) : '',
  currency: record?.currency ?? defaultCurrency(),
});
