import { fold, MAX_PAGE_SIZE, type AdTargetKind } from '@marketplace/contract';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '@/services/api';
import { formatPrice, shownProfession, shownTown } from '@/shared/format';
import { PickList, type PickOption, QueryView, SearchField, Sheet, useDebounced } from '@/shared/ui';

const SEARCHES: Record<AdTargetKind, (q: string) => Promise<PickOption[]>> = {
  async listing(q) {
    const { items } = await call('listListings', { query: { q } });
    return items.map(({ id, title, price, currency, ...place }) => ({
      id,
      label: title,
      hint: [formatPrice(price, currency), shownTown(place)].filter(Boolean).join(' · '),
    }));
  },
  async profile(q) {
    const { items } = await call('listPeople', { query: { q } });
    return items.map(({ id, displayName, profession, ...place }) => ({
      id,
      label: displayName,
      hint: [shownProfession(profession), shownTown(place)].filter(Boolean).join(' · '),
    }));
  },
  async programme(q) {
    const { items } = await call('listProgrammes', { query: { limit: MAX_PAGE_SIZE } });
    return items
      .filter(({ phase, title }) => phase !== 'closed' && fold(title).includes(fold(q)))
      .map(({ id, title }) => ({ id, label: title }));
  },
};

interface TargetPickerProps {
  kind: AdTargetKind;
  onPick: (target: PickOption) => void;
  onClose: () => void;
}

export function TargetPicker({ kind, onPick, onClose }: TargetPickerProps) {
  const { t } = useTranslation('adAdmin');
  const [search, setSearch] = useState('');
  const q = useDebounced(search);
  const matches = useQuery({
    queryKey: ['adTargets', kind, q],
    queryFn: () => SEARCHES[kind](q),
    placeholderData: (previous) => previous,
  });
  return (
    <Sheet title={t(`link.choose.${kind}`)} onClose={onClose}>
      <SearchField label={t('link.search')} value={search} onChangeText={setSearch} />
      <QueryView query={matches}>
        {(options) => <PickList options={options} none={t('link.none')} onPick={onPick} />}
      </QueryView>
    </Sheet>
  );
}
