import { issue, listingPrice, newListing, problem, type ListingDetail } from '@marketplace/contract';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { DraftPhoto } from '@/features/editing';
import { readMoney, typedMoney } from '@/shared/ui';

const formProblems = {
  noCategory: { en: 'Choose a category', es: 'Elige una categoría' },
};

const { title, type, category, description } = newListing.shape;

const details = z.object({
  title,
  type,
  category: category
    .nullable()
    .refine((chosen) => chosen !== null, problem(formProblems.noCategory))
    .pipe(category),
  description,
  promote: z.boolean(),
  photoIds: z.array(z.custom<DraftPhoto>()).transform((photos) => photos.flatMap(({ id }) => id ?? [])),
});

// Apart from the details, so that a fault in one of them does not hide a fault in the price.
const money = z
  .object({ price: z.string(), currency: z.string() })
  .transform(({ price, currency }, context) => {
    const { amount = 0, problem: unreadable } = readMoney(price, currency);
    if (unreadable) context.addIssue(issue(unreadable, ['price']));
    return { price: amount, currency };
  })
  .pipe(z.object({ price: listingPrice, currency: z.string() }));

export const listingForm = z.intersection(details, money).transform(({ promote, ...listing }) => listing);
export type ListingDraft = z.input<typeof listingForm>;
export type ListingForm = UseFormReturn<ListingDraft, unknown, z.output<typeof listingForm>>;

export const blankDraft = (currency: string): ListingDraft => ({
  title: '',
  type: 'product',
  category: null,
  price: '',
  currency,
  description: '',
  photoIds: [],
  promote: false,
});

export const draftOf = (listing: ListingDetail): ListingDraft => ({
  title: listing.title,
  type: listing.type,
  category: listing.category,
  price: typedMoney(listing.price, listing.currency),
  currency: listing.currency,
  description: listing.description,
  photoIds: listing.gallery.map(({ id, thumbUrl }) => ({ key: id, id, uri: thumbUrl })),
  promote: false,
});
