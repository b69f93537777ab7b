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
  type Photo,
} from '@marketplace/contract';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

/** An interest still in its input counts, so that Save does not drop what was typed last. */
const allInterests = (values: { interests: string[]; typedInterest: string }) =>
  mergeTags([...values.interests, values.typedInterest]);

const profileInputs = profileFields
  .omit({ photoId: true })
  .extend({
    photo: z.custom<Photo | null>(),
    typedInterest: z
      .string()
      .transform(cleanTag)
      .pipe(typedText({ max: PROFILE_LIMITS.interest.max })),
  })
  .refine(
    (values) => allInterests(values).length <= PROFILE_LIMITS.interests,
    problem(problems.tooMany(PROFILE_LIMITS.interests), ['typedInterest']),
  );

export const profileForm = profileInputs.transform(({ typedInterest, photo, ...fields }) => ({
  ...fields,
  interests: allInterests({ ...fields, typedInterest }),
  photoId: photo && photo.id,
}));

export type ProfileValues = z.output<typeof profileInputs>;
export type ProfileForm = UseFormReturn<ProfileValues, unknown, z.output<typeof profileForm>>;
export type Place = Pick<ProfileValues, 'city' | 'cityId' | 'geo'>;

export const valuesOf = (me: Me): ProfileValues => ({
  photo: me.photo,
  displayName: me.displayName,
  profession: me.profession,
  interests: me.interests,
  typedInterest: '',
  city: me.city,
  cityId: me.cityId,
  geo: me.geoFromDevice ? me.geo : null,
  bio: me.bio,
  discoverable: me.discoverable,
  isBusiness: me.isBusiness,
  website: me.website,
  phone: me.phone,
  openingHours: me.openingHours,
  applicationNote: me.applicationNote,
});

export const placeOf = ({ city, cityId, geo }: Place): Place => ({ city, cityId, geo });

/** The fields as they will be saved, for the preview and the checklist. */
export const previewOf = (values: ProfileValues) => ({
  displayName: cleanLine(values.displayName),
  profession: cleanLine(values.profession),
  city: cleanLine(values.city),
  cityId: values.cityId,
  interests: allInterests(values),
  discoverable: values.discoverable,
});
