import { currentZoneName, firstCharacters, isTimeZone } from '@marketplace/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/services/api';
import { formatTime } from '@/shared/format';
import {
  FieldFrame,
  MenuRow,
  PickList,
  QueryView,
  RowGroup,
  SearchField,
  Sheet,
  useDebounced,
  usePicked,
} from '@/shared/ui';
import { zoneText } from '../words';
import type { AdForm } from './adForm';

const SHOWN_ZONES = 20;
const LONGEST_SEARCH = 100;

export function TimeZoneField({ form }: { form: AdForm }) {
  const { t } = useTranslation('adAdmin');
  const { value, onChange, error } = usePicked(form, 'timeZone');
  /** Undefined while the picker is closed. */
  const [search, setSearch] = useState<string>();
  const q = useDebounced(firstCharacters(search?.trim() ?? '', LONGEST_SEARCH));
  const zones = useApiQuery(
    'listTimeZones',
    { query: { q } },
    { enabled: search !== undefined, keepPrevious: true },
  );

  const matching = (names: string[]) =>
    (q ? names : [value, ...names.filter((name) => currentZoneName(name) !== currentZoneName(value))])
      .slice(0, SHOWN_ZONES)
      // An older phone may not know the server's newest zones.
      .filter(isTimeZone)
      .map((id) => ({ id, label: zoneText(id), hint: t('zone.now', { time: formatTime(Date.now(), id) }) }));

  function pick({ id }: { id: string }) {
    onChange(id);
    setSearch(undefined);
  }

  return (
    <FieldFrame label={t('fields.timeZone')} hint={t('hints.timeZone')} error={error}>
      <RowGroup>
        <MenuRow icon="globe-outline" label={zoneText(value)} onPress={() => setSearch('')} />
      </RowGroup>
      <Sheet visible={search !== undefined} title={t('fields.timeZone')} onClose={() => setSearch(undefined)}>
        <SearchField label={t('zone.search')} value={search ?? ''} onChangeText={setSearch} />
        <QueryView query={zones}>
          {({ items }) => <PickList options={matching(items)} none={t('zone.none')} onPick={pick} />}
        </QueryView>
      </Sheet>
    </FieldFrame>
  );
}
