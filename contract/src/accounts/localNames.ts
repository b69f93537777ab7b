import { fold, type Language, type Wording } from '../core';
import { SPANISH_TOWN_NAMES } from './spanishTowns';
import { STARTER_INTERESTS, STARTER_PROFESSIONS } from './starterTags';

/** A member's town for this reader. One that was saved as typed has no id, and stays as typed. */
export const townName = ({ city, cityId }: { city: string; cityId?: number | null }, language: Language) =>
  (language === 'es' && cityId ? SPANISH_TOWN_NAMES[cityId] : undefined) ?? city;

function translator(starters: readonly Wording[]) {
  const byName = new Map(
    starters.flatMap((names) => [names.en, names.es].map((name) => [fold(name), names])),
  );
  return (typed: string, language: Language) => {
    const name = byName.get(fold(typed))?.[language];
    return name === undefined || fold(name) === fold(typed) ? typed : name;
  };
}

/** A starter profession in the reader's language, and any other as it was typed. */
export const professionName = translator(STARTER_PROFESSIONS);
/** A starter interest in the reader's language, and any other as it was typed. */
export const interestName = translator(STARTER_INTERESTS);
