import { communityFields, photo, problem, UNNAMED_COMMUNITY, type Community } from '@marketplace/contract';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

const pickTheTown = { en: 'Choose the town from the list', es: 'Elige la localidad de la lista' };

export const communityForm = communityFields
  .omit({ logoId: true })
  .extend({ logo: photo.nullable(), typedTown: z.string() })
  .refine(
    ({ typedTown, homeTownId }) => homeTownId !== null || typedTown.trim() === '',
    problem(pickTheTown, ['typedTown']),
  )
  .transform(({ logo, typedTown, ...fields }) => ({ ...fields, logoId: logo && logo.id }));

export type CommunityValues = z.input<typeof communityForm>;
export type CommunityForm = UseFormReturn<CommunityValues, unknown, z.output<typeof communityForm>>;

export const townLabel = ({ name, region, country }: NonNullable<Community['homeTown']>) =>
  [...new Set([name, region, country])].filter(Boolean).join(', ');

export const valuesOf = ({
  name,
  logo,
  welcome,
  contact,
  homeTown,
  currency,
  joining,
}: Community): CommunityValues => ({
  name: name === UNNAMED_COMMUNITY ? '' : name,
  logo,
  welcome,
  contact,
  homeTownId: homeTown && homeTown.id,
  typedTown: homeTown ? townLabel(homeTown) : '',
  currency,
  joining,
});
