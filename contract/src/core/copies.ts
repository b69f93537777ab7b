import { z } from 'zod';
import { id, instant } from './endpoint';
import { photo } from './photos';

/*
 * What a report or a dispute keeps for admins to judge by. The pictures' addresses need an admin's session.
 */

export const listingCopy = z.object({
  at: instant,
  title: z.string(),
  description: z.string(),
  price: z.number(),
  currency: z.string(),
  photos: z.array(photo),
});
export type ListingCopy = z.output<typeof listingCopy>;

export const profileCopy = z.object({
  at: instant,
  displayName: z.string(),
  profession: z.string(),
  interests: z.array(z.string()),
  city: z.string(),
  bio: z.string(),
  website: z.string(),
  phone: z.string(),
  openingHours: z.string(),
  photos: z.array(photo),
});
export type ProfileCopy = z.output<typeof profileCopy>;

export const MESSAGE_KINDS = ['text', 'image', 'paymentRequest'] as const;

export const chatCopy = z.object({
  /** Oldest first. */
  messages: z.array(
    z.object({
      id,
      senderId: id,
      kind: z.enum(MESSAGE_KINDS),
      text: z.string(),
      photos: z.array(photo),
      sentAt: instant,
    }),
  ),
  /** Whether older messages were left out of a long chat. */
  cut: z.boolean(),
});
export type ChatCopy = z.output<typeof chatCopy>;
