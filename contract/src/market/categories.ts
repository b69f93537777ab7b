import type { Language, Wording } from '../core';
import { CATEGORIES, type Category } from './listing';

/** The app shows these, and search finds a listing by them. */
export const CATEGORY_NAMES: Record<Category, Wording> = {
  electronics: { en: 'Electronics', es: 'Electrónica' },
  home: { en: 'Home', es: 'Hogar' },
  fashion: { en: 'Fashion', es: 'Moda' },
  vehicles: { en: 'Vehicles', es: 'Vehículos' },
  sports: { en: 'Sports', es: 'Deportes' },
  kids: { en: 'Kids', es: 'Niños' },
  food: { en: 'Food', es: 'Comida' },
  art: { en: 'Art', es: 'Arte' },
  repairs: { en: 'Repairs', es: 'Reparaciones' },
  lessons: { en: 'Lessons', es: 'Clases' },
  beauty: { en: 'Beauty', es: 'Belleza' },
  other: { en: 'Other', es: 'Otros' },
};

export const categoryNamesIn = (language: Language) =>
  Object.fromEntries(CATEGORIES.map((category) => [category, CATEGORY_NAMES[category][language]])) as Record<
    Category,
    string
  >;
