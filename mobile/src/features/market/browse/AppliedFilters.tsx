import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDistance, formatPrice } from '@/shared/format';
import { space } from '@/shared/tokens';
import { Chip, ChipRow, Hint } from '@/shared/ui';
import { usePreferences } from '@/store/preferences';
import type { Refinements } from './refinements';

export const countApplied = ({ type, currency, km }: Refinements) =>
  [type, currency, km].filter(Boolean).length;

interface AppliedFiltersProps {
  applied: Refinements;
  onChange: (refinements: Refinements) => void;
}

/** What the sheet has set, each as a chip that removes it. */
export function AppliedFilters({ applied, onChange }: AppliedFiltersProps) {
  const { t } = useTranslation('market');
  const unit = usePreferences((preferences) => preferences.unit);
  const { type, currency, minPrice, maxPrice, km } = applied;

  function priceRange(code: string) {
    const [min, max] = [minPrice, maxPrice].map((price) => price !== undefined && formatPrice(price, code));
    if (min && max) return `${min} – ${max}`;
    return min ? t('filters.from', { price: min }) : t('filters.upTo', { price: max });
  }

  const chip = (label: string, remaining: Refinements) => (
    <Chip
      role="button"
      selected
      label={label}
      aria-label={t('filters.remove', { filter: label })}
      trailingIcon="close"
      onPress={() => onChange(remaining)}
    />
  );

  return (
    <>
      <ChipRow label={t('filters.title')}>
        {type && chip(t(`types.${type}`), { ...applied, type: undefined })}
        {currency !== undefined && chip(priceRange(currency), { type, km })}
        {km !== undefined &&
          chip(t('filters.within', { distance: formatDistance(km, unit) }), { ...applied, km: undefined })}
      </ChipRow>
      {currency !== undefined && <Hint style={styles.note}>{t('filters.oneCurrency')}</Hint>}
    </>
  );
}

const styles = StyleSheet.create({ note: { marginHorizontal: space.lg } });
