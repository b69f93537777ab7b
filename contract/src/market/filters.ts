import { z } from 'zod';
import { currencyCode, id, pageQuery, problem, radiusKm, searchText } from '../core';
import { CATEGORIES, LISTING_TYPES, listingPrice } from './listing';

const filterProblems = {
  needsCurrency: {
    en: 'Choose a currency for the price range',
    es: 'Elige una moneda para el rango de precios',
  },
  upsideDown: {
    en: "The highest price can't be below the lowest",
    es: 'El precio máximo no puede ser menor que el mínimo',
  },
};

const priceBound = z.coerce.number<number>().pipe(listingPrice).optional();

export const listingQuery = pageQuery
  .extend({
    q: searchText.optional(),
    category: z.enum(CATEGORIES).optional(),
    type: z.enum(LISTING_TYPES).optional(),
    currency: currencyCode.optional(),
    minPrice: priceBound,
    maxPrice: priceBound,
    km: radiusKm.optional(),
    ownerId: id.optional(),
  })
  .refine(
    ({ currency, minPrice, maxPrice }) => currency !== undefined || (minPrice ?? maxPrice) === undefined,
    problem(filterProblems.needsCurrency, ['currency']),
  )
  .refine(
    ({ minPrice = 0, maxPrice = Infinity }) => minPrice <= maxPrice,
    problem(filterProblems.upsideDown, ['maxPrice']),
  );
export type ListingQuery = z.output<typeof listingQuery>;
export type ListingFilters = Omit<ListingQuery, 'cursor' | 'limit'>;
