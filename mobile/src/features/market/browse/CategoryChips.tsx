import type { Category } from '@marketplace/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/shared/ui';
import { categoryChoices } from '../labels';

interface CategoryChipsProps {
  category: Category | undefined;
  onChange: (category: Category | undefined) => void;
}

/** Memoised, since Market renders at every key of a search. */
export const CategoryChips = memo(function CategoryChips({ category, onChange }: CategoryChipsProps) {
  const { t } = useTranslation('market');
  return (
    <ChipRow label={t('fields.category')}>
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
