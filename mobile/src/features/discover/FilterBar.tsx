import { isolate, type PeopleQuery } from '@marketplace/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DistanceChoice } from '@/features/distance';
import { formatDistance } from '@/shared/format';
import { Chip, ChipRow, Sheet } from '@/shared/ui';
import { usePreferences } from '@/store/preferences';
import { TagSheet } from './TagSheet';

const FILTERS = ['profession', 'interest', 'km'] as const;
type Filter = (typeof FILTERS)[number];
export type PeopleFilters = Pick<PeopleQuery, Filter>;

interface FilterBarProps {
  filters: PeopleFilters;
  onChange: (filters: PeopleFilters) => void;
}

/** One chip for each filter, which shows its value and opens its sheet. */
export function FilterBar({ filters, onChange }: FilterBarProps) {
  const { t } = useTranslation('discover', { keyPrefix: 'filters' });
  const unit = usePreferences((preferences) => preferences.unit);
  const [open, setOpen] = useState<Filter>();
  const shown = { ...filters, km: filters.km ? formatDistance(filters.km, unit) : undefined };
  const close = () => setOpen(undefined);

  function apply(change: PeopleFilters) {
    onChange({ ...filters, ...change });
    close();
  }

  return (
    <>
      <ChipRow label={t('label')}>
        {FILTERS.map((name) => {
          const [filter, value] = [t(`${name}.title`), shown[name]];
          return (
            <Chip
              key={name}
              role="button"
              label={value ?? filter}
              aria-label={value ? t('applied', { filter, value: isolate(value) }) : filter}
              selected={Boolean(value)}
              trailingIcon="chevron-down"
              onPress={() => setOpen(name)}
            />
          );
        })}
      </ChipRow>
      {open === 'km' && (
        <Sheet title={t('km.question')} onClose={close}>
          <DistanceChoice value={filters.km ?? null} onChange={(km) => apply({ km: km ?? undefined })} />
        </Sheet>
      )}
      {open && open !== 'km' && (
        <TagSheet
          filter={open}
          applied={filters[open]}
          onApply={(tag) => apply({ [open]: tag })}
          onClose={close}
        />
      )}
    </>
  );
}
