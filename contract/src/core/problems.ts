import type { z } from 'zod';
import type { Language, Wording } from './wording';

/** Wordings for faults that any field can have. A rule's own wording sits beside the rule. */
export const problems = {
  required: { en: 'Fill in this field', es: 'Completa este campo' },
  invalid: { en: "This value isn't valid", es: 'Este valor no es válido' },
  wholeNumber: { en: 'Use a whole number', es: 'Usa un número entero' },
  notWritable: { en: "This field can't be set", es: 'Este campo no se puede modificar' },
  endsTooEarly: { en: 'Choose an end after the start', es: 'Elige un final posterior al inicio' },
  tooHeavy: {
    en: 'This text is too long to store. Use fewer emoji or accents',
    es: 'Este texto es demasiado largo para guardarlo. Usa menos emojis o acentos',
  },
  tooShort: (min: number) => ({ en: `Use at least ${min} characters`, es: `Usa al menos ${min} caracteres` }),
  tooLong: (max: number) => ({
    en: `Use at most ${max} characters`,
    es: `Usa como máximo ${max} caracteres`,
  }),
  tooFew: (min: number) => ({ en: `Add at least ${min}`, es: `Añade al menos ${min}` }),
  tooMany: (max: number) => ({ en: `Add at most ${max}`, es: `Añade como máximo ${max}` }),
  tooSmall: (min: number) => ({ en: `Use ${min} or more`, es: `Usa ${min} o más` }),
  tooBig: (max: number) => ({ en: `Use ${max} or less`, es: `Usa ${max} o menos` }),
  oneOf: (values: string) => ({ en: `Choose one of: ${values}`, es: `Elige entre: ${values}` }),
} satisfies Record<string, Wording | ((value: never) => Wording)>;

/** Options for `.refine` that attach a translated message: `.refine(test, problem(wording))`. */
export const problem = (wording: Wording, path?: string[]) => ({ params: { wording }, path });

/** The same for `.transform` and `.superRefine`: `context.addIssue(issue(wording))`. */
export const issue = (wording: Wording, path: string[] = []) => ({
  code: 'custom' as const,
  params: { wording },
  path,
});

const MAX_LISTED_CHOICES = 20;

function wordingOf(fault: z.core.$ZodRawIssue): Wording {
  switch (fault.code) {
    case 'custom':
      return (fault.params?.wording as Wording | undefined) ?? problems.invalid;
    case 'invalid_type':
      if (fault.input === undefined || fault.input === null) return problems.required;
      return fault.expected === 'int' ? problems.wholeNumber : problems.invalid;
    case 'invalid_value':
      if (fault.input === undefined) return problems.required;
      return fault.values.length > MAX_LISTED_CHOICES
        ? problems.invalid
        : problems.oneOf(fault.values.join(', '));
    case 'unrecognized_keys':
      return problems.notWritable;
    case 'too_small':
      if (fault.origin === 'array') return problems.tooFew(Number(fault.minimum));
      if (fault.origin !== 'string') return problems.tooSmall(Number(fault.minimum));
      return fault.input === '' ? problems.required : problems.tooShort(Number(fault.minimum));
    case 'too_big':
      if (fault.origin === 'array') return problems.tooMany(Number(fault.maximum));
      return (fault.origin === 'string' ? problems.tooLong : problems.tooBig)(Number(fault.maximum));
    default:
      return problems.invalid;
  }
}

/** Parse options that word every issue in one language, for the app's forms and the server alike. */
export const inLanguage = (language: Language) => ({
  error: (fault: z.core.$ZodRawIssue) => wordingOf(fault)[language],
});

const MAX_REPORTED_FIELDS = 20;

/** The first message for each field, keyed by its dotted path. */
export function fieldMessages(error: z.ZodError): Record<string, string> {
  const messages = new Map<string, string>();
  for (const fault of error.issues) {
    const paths =
      fault.code === 'unrecognized_keys' ? fault.keys.map((key) => [...fault.path, key]) : [fault.path];
    for (const path of paths) {
      const field = path.join('.');
      if (!messages.has(field) && messages.size < MAX_REPORTED_FIELDS) messages.set(field, fault.message);
    }
  }
  return Object.fromEntries(messages);
}
