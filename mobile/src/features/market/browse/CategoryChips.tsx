import type { Category } from '@marketplace/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { sizes } from '@/shared/tokens';
import { Chip, ChipRow } from '@/shared/ui';
import { categoryChoices } from '../labels';

interface CategoryChipsProps {
  category: Category | undefined;
  onChange: (category: Category | undefined) => void;
}

/** Memoised, since Market renders at every key of a search. */
export const CategoryChips = memo(function CategoryChips({ category, onChange }: CategoryChipsProps) {
  const { t } = useTranslation('market');
  const { width, fontScale } = useWindowDimensions();
  // In a large window there may be only a mouse, which cannot scroll a line sideways.
  const wraps = width >= sizes.wideColumn * fontScale;
  return (
    <ChipRow label={t('fields.category')} wraps={wraps}>
      <Chip label={t('all')} icon="grid" selected={!category} onPress={() => onChange(undefined)} />
      {categoryChoices().map(({ value, ...chip }) => (
        <Chip
          key={value}
          {...chip}
          selected={value === category}
          onPress={() => onChange(value === category ? undefined : value)}
        />
      ))}
    </ChipRow>
  );
});
