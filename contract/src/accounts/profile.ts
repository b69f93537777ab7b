import { z } from 'zod';
import {
  ifUnchanged,
  geoInput,
  id,
  instant,
  photo,
  isOverStacked,
  problem,
  problems,
  typedText,
  cleanLine,
  fold,
} from '../core';
import { phoneField, websiteField } from './contacts';
import { ADMISSIONS, JOINING_LIMITS } from './joining';

export const PROFILE_LIMITS = {
  name: { min: 2, max: 40, maxBytes: 2048 },
  profession: { max: 60 },
  interest: { min: 1, max: 30 },
  interests: 10,
  city: { max: 80 },
  bio: { max: 500, multiline: true },
  openingHours: { max: 120 },
} as const;

export const cleanTag = (typed: string) => cleanLine(cleanLine(typed).replace(/^[#＃]+/, ''));

/** Keeps the first spelling of tags that differ only in case, accents, spacing or a leading `#`. */
export function mergeTags(typed: string[]): string[] {
  const tags = new Map<string, string>();
  for (const tag of typed.map(cleanTag)) if (tag && !tags.has(fold(tag))) tags.set(fold(tag), tag);
  return [...tags.values()];
}

const MAX_TYPED_TAGS = 50;

export const profileFields = z.strictObject({
  displayName: typedText(PROFILE_LIMITS.name),
  profession: typedText(PROFILE_LIMITS.profession),
  interests: z
    .array(z.string().max(2048))
    .max(MAX_TYPED_TAGS)
    .refine((tags) => !isOverStacked(tags.join(' ')), problem(problems.tooHeavy))
    .transform(mergeTags)
    .pipe(z.array(typedText(PROFILE_LIMITS.interest)))
    .refine(
      (tags) => tags.length <= PROFILE_LIMITS.interests,
      problem(problems.tooMany(PROFILE_LIMITS.interests)),
    ),
  city: typedText(PROFILE_LIMITS.city),
  cityId: z.int32().positive().nullable(),
  geo: geoInput.nullable(),
  bio: typedText(PROFILE_LIMITS.bio),
  photoId: id.nullable(),
  discoverable: z.boolean(),
  isBusiness: z.boolean(),
  website: websiteField,
  phone: phoneField,
  openingHours: typedText(PROFILE_LIMITS.openingHours),
  applicationNote: typedText(JOINING_LIMITS.note),
});

/** What earns the points for a complete profile. None of it needs a permission. */
export const PROFILE_STEPS = ['displayName', 'profession', 'city', 'interests'] as const;
export type ProfileStep = (typeof PROFILE_STEPS)[number];

export const missingProfileSteps = (profile: Record<ProfileStep, { length: number }>) =>
  PROFILE_STEPS.filter((step) => profile[step].length === 0);

/** How one member appears beside a listing, a chat or an escrow. */
export const memberSummary = z.object({
  id,
  /** Empty once the member is deleted; the app words that in its own language. */
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  /** Part of the demo community, not a person. */
  demo: z.boolean(),
  admin: z.boolean(),
  /** An admin vouches for this name. */
  verified: z.boolean(),
});
export type MemberSummary = z.output<typeof memberSummary>;

export const businessDetails = z.object({ website: z.string(), phone: z.string(), openingHours: z.string() });
export type BusinessDetails = z.output<typeof businessDetails>;

/** The signed-in member's own record. */
export const me = memberSummary.extend({
  photo: photo.nullable(),
  bio: z.string(),
  profession: z.string(),
  interests: z.array(z.string()),
  city: z.string(),
  cityId: z.number().nullable(),
  /** The rounded place that distances are measured from: the device's if shared, else the city's. */
  geo: z.object({ lat: z.number(), lng: z.number() }).nullable(),
  /** Whether `geo` is the device's position and not the city's. */
  geoFromDevice: z.boolean(),
  isBusiness: z.boolean(),
  ...businessDetails.shape,
  admission: z.enum(ADMISSIONS),
  /** What an applicant tells the admins, and what they answer with a refusal. */
  applicationNote: z.string(),
  refusalReason: z.string(),
  role: z.enum(['member', 'admin']),
  creatorEligible: z.boolean(),
  discoverable: z.boolean(),
  /** Whether ads may be chosen by the member's interests and place. */
  personalisedAds: z.boolean(),
  points: z.number(),
  /** The word filter hides the profile until it is edited or approved. */
  held: z.boolean(),
  /** False until a name is saved. */
  setupDone: z.boolean(),
  /** What Google offers to start the profile from. */
  suggestedName: z.string().nullable(),
  suggestedPhotoUrl: z.string().nullable(),
  createdAt: instant,
  deletionRequestedAt: instant.nullable(),
});
export type Me = z.output<typeof me>;

export const profileUpdate = profileFields.partial().extend({ ifUnchanged: ifUnchanged(me) });
export type ProfileUpdate = z.output<typeof profileUpdate>;
