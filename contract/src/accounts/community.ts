import { z } from 'zod';
import { currencyCode, id, ifUnchanged, photo, typedText } from '../core';
import { contactField } from './contacts';
import { city } from './endpoints';
import { JOINING_MODES } from './joining';

/** What a community is called until an admin names it. */
export const UNNAMED_COMMUNITY = 'Community Marketplace';

export const COMMUNITY_LIMITS = {
  name: { max: 50 },
  welcome: { max: 300, multiline: true },
} as const;

export const community = z.object({
  name: z.string(),
  logo: photo.nullable(),
  welcome: z.string(),
  /** An email address, phone number or web address, which `contactLink` opens. Empty only on a local server. */
  contact: z.string(),
  homeTown: city.nullable(),
  /** What a new price starts in. */
  currency: z.string().nullable(),
  joining: z.enum(JOINING_MODES),
});
export type Community = z.output<typeof community>;

export const communityFields = z.strictObject({
  name: typedText(COMMUNITY_LIMITS.name),
  logoId: id.nullable(),
  welcome: typedText(COMMUNITY_LIMITS.welcome),
  contact: contactField,
  homeTownId: z.int32().positive().nullable(),
  currency: currencyCode.nullable(),
  joining: z.enum(JOINING_MODES),
});
export const communityUpdate = communityFields.partial().extend({ ifUnchanged: ifUnchanged(community) });
export type CommunityUpdate = z.output<typeof communityUpdate>;

/** Where the server draws the logo, or the app's own icon, as a square PNG. */
export const communityIconPath = ({ logo }: Pick<Community, 'logo'>, side: number) =>
  `/community-icon/${side}.png?logo=${logo?.id ?? ''}`;
