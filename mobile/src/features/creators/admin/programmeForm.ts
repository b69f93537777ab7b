import { programmeInput, type Programme } from '@marketplace/contract';
import { addMonths } from 'date-fns/addMonths';
import { z } from 'zod';
import { fromWallClock, toWallClock } from '@/shared/ui';

const moment = z
  .string()
  .min(1)
  .pipe(z.iso.datetime({ local: true }))
  .transform((clock) => fromWallClock(clock).toISOString());

export const programmeForm = z
  .object({ ...programmeInput.shape, startsAt: moment, endsAt: moment })
  .pipe(programmeInput)
  .transform((input) => ({
    ...input,
    startsAt: input.startsAt.toISOString(),
    endsAt: input.endsAt.toISOString(),
  }));

/** A new programme starts as a draft that runs for a month. */
export const valuesOf = (programme?: Programme) => ({
  title: programme?.title ?? '',
  description: programme?.description ?? '',
  rules: programme?.rules ?? '',
  startsAt: toWallClock(programme?.startsAt ?? new Date()),
  endsAt: toWallClock(programme?.endsAt ?? addMonths(new Date(), 1)),
  status: programme?.status ?? 'draft',
});
