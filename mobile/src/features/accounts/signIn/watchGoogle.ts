/** Calls back if Google falls silent while its page is open. A phone shows that page in a sheet that says so itself. */
export const watchGoogle: (issuer: string, page: string, onSilence: () => void) => () => void = () => () =>
  undefined;
