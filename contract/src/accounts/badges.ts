import { fold, type Wording } from '../core';

const BADGE_MARKS = /[✓✔✅☑√🗸🗹🛡⛨🔰]/u;
const BADGE_WORD =
  /^(?:the |el |la )?(?:admins?|administra(?:tor|dora?|cion)|moderat?d?ora?|verified|verificad[oa])(?: (?:member|account|seller|business|team))?$/;
/** Anything that sets words apart: brackets, bars, dots, dashes and emoji. */
const SEPARATORS = /[^\p{L}\p{M}\p{N} ]+/u;
/** Cyrillic and Greek letters, and digits, that pass for the Latin letter below. */
const LOOKALIKES = { from: 'аαеεіιоοмμνѵԁ01', to: 'aaeeiioommvvdoi' };

const inLatinLetters = (text: string) =>
  [...fold(text)].map((letter) => LOOKALIKES.to[LOOKALIKES.from.indexOf(letter)] ?? letter).join('');

/** True of `Ana ✅`, `Ana (Verified)` and `Admin`, and not of `Admin Services Ltd`. */
export const imitatesBadge = (name: string) =>
  BADGE_MARKS.test(name) ||
  inLatinLetters(name)
    .split(SEPARATORS)
    .some((part) => BADGE_WORD.test(part.trim()));

export const imitatedBadge: Wording = {
  en: 'Leave out check marks and titles such as Admin or Verified. Only admins give badges',
  es: 'Quita las marcas de verificación y títulos como Admin o Verificado. Solo los administradores dan insignias',
};
