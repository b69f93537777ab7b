import { CATEGORIES, LISTING_TYPES, type Category, type ListingCard } from '@marketplace/contract';
import { formatDistance, shownTown } from '@/shared/format';
import { i18n } from '@/shared/translations';
import type { IconName } from '@/shared/ui';

const t = i18n.getFixedT(null, 'market');

export const CATEGORY_ICONS: Record<Category, IconName> = {
  electronics: 'phone-portrait-outline',
  home: 'home-outline',
  fashion: 'shirt-outline',
  vehicles: 'car-outline',
  sports: 'bicycle-outline',
  kids: 'balloon-outline',
  food: 'restaurant-outline',
  art: 'color-palette-outline',
  repairs: 'construct-outline',
  lessons: 'school-outline',
  beauty: 'sparkles-outline',
  other: 'cube-outline',
};

export const categoryChoices = () =>
  CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`), icon: CATEGORY_ICONS[value] }));

export const typeChoices = () => LISTING_TYPES.map((value) => ({ value, label: t(`types.${value}`) }));

/** "3 km · Lisbon", or as much of it as is known. */
export const placeLabel = ({ city, cityId, distanceKm }: ListingCard, unit: 'km' | 'mi') =>
  [distanceKm !== null && formatDistance(distanceKm, unit), shownTown({ city, cityId })]
    .filter(Boolean)
    .join(' · ');
