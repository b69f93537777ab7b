import { issue, parseCount, problems } from '@marketplace/contract';
import { z } from 'zod';

/** Reads a whole number as people type it. An empty input stands for `whenBlank`, if there is one. */
export const typedCount = <Blank = never>(whenBlank?: Blank) =>
  z.string().transform((typed, context) => {
    const count = typed.trim() === '' ? whenBlank : parseCount(typed);
    if (count !== undefined) return count;
    context.addIssue(issue(problems.wholeNumber));
    return z.NEVER;
  });
