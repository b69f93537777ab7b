import { expect } from 'vitest';

expect.extend({
  /** For the answer of `attempt`: its status, and optionally its code or the field that it blames. */
  toBeRefused(answer, status, codeOrField) {
    const error = answer.body?.error;
    const named = !codeOrField || error?.code === codeOrField || Boolean(error?.fields?.[codeOrField]);
    return {
      pass: answer.status === status && Boolean(error?.message) && named,
      message: () =>
        `expected a ${status} ${codeOrField ?? ''} refusal, got ${answer.status} ${JSON.stringify(answer.body)}`,
    };
  },
});
