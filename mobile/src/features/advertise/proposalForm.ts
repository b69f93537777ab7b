import { cleanLine, newAdRequest } from '@marketplace/contract';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { Artwork } from '@/features/adAdmin';

export interface ProposalValues extends Artwork {
  advertiser: string;
  text: string;
  button: string;
  note: string;

  listingId: string | null;
  listingTitle: string;
}

export const blankProposal = (advertiser: string): ProposalValues => ({
  advertiser,
  text: '',
  button: '',
  note: '',
  colour: null,
  photoId: '',
  imageUrl: '',
  unsentPicture: null,
  listingId: null,
  listingTitle: '',
});

export const proposalSchema = z
  .custom<ProposalValues>()
  .transform(({ imageUrl, unsentPicture, listingTitle, button, ...body }): z.input<typeof newAdRequest> => ({
    ...body,
    button: cleanLine(button) || null,
  }))
  .pipe(newAdRequest);

export type ProposalForm = UseFormReturn<ProposalValues, unknown, z.output<typeof proposalSchema>>;
