export const JOINING_MODES = ['open', 'approval'] as const;
export type JoiningMode = (typeof JOINING_MODES)[number];

/** Anyone who is not `admitted` is an applicant. */
export const ADMISSIONS = ['admitted', 'waiting', 'refused'] as const;
export type Admission = (typeof ADMISSIONS)[number];
