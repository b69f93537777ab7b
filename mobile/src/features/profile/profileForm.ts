import {
  cleanLine,
  cleanTag,
  mergeTags,
  problem,
  problems,
  PROFILE_LIMITS,
  profileFields,
  typedText,
  type Me,
} from '@marketplace/contract';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

/** An interest still in its input counts, so that Save does not drop what was typed last. */
const allInterests = (values: { interests: string[]; typedInterest: string }) =>
  mergeTags([...values.interests, values.typedInterest]);

export const profileForm = profileFields
  .omit({ photoId: true })
  .extend({
    typedInterest: z
      .string()
      .transform(cleanTag)
      .pipe(typedText({ max: PROFILE_LIMITS.interest.max })),
  })
  .refine(
    (values) => allInterests(values).length <= PROFILE_LIMITS.interests,
    problem(problems.tooMany(PROFILE_LIMITS.interests), ['typedInterest']),
  );

export type ProfileValues = z.output<typeof profileForm>;
export type ProfileForm = UseFormReturn<ProfileValues, unknown, ProfileValues>;
export type Place = Pick<ProfileValues, 'city' | 'cityId' | 'geo'>;

export const valuesOf = (me: Me): ProfileValues => ({
  displayName: me.displayName,
  profession: me.profession,
  interests: me.interests,
  typedInterest: '',
  city: me.city,
  cityId: me.cityId,
  geo: me.geoFromDevice ? me.geo : null,
  bio: me.bio,
  discoverable: me.discoverable,
});

export const placeOf = ({ city, cityId, geo }: Place): Place => ({ city, cityId, geo });

/** Only what differs from the saved profile, so that a change made on another device is not undone. */
export function editsOf(values: ProfileValues, saved: ProfileValues): Partial<ProfileValues> {
  const before = new Map(Object.entries(saved));
  const edits = Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(before.get(name)),
    ),
  );
  // A city, its id and a position only make sense together.
  const moved = Object.keys(placeOf(values)).some((name) => name in edits);
  return { ...edits, ...(moved && placeOf(values)) };
}

/** The body of the save. */
export function updateOf(values: ProfileValues, saved: ProfileValues) {
  const { typedInterest: _merged, ...update } = editsOf(
    { ...values, interests: allInterests(values) },
    saved,
  );
  return update;
}

/** The fields as they will be saved, for the preview and the checklist. */
export const previewOf = (values: ProfileValues) => ({
  displayName: cleanLine(values.displayName),
  profession: cleanLine(values.profession),
  city: cleanLine(values.city),
  interests: allInterests(values),
  discoverable: values.discoverable,
});
