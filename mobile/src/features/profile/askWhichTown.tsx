import { isolate, type City } from '@marketplace/contract';
import { call } from '@/services/api';
import { i18n } from '@/shared/translations';
import { Button, Dialog, present } from '@/shared/ui';
import { CityList } from './fields/CityList';

const t = i18n.getFixedT(null, 'profile', 'city');

/**
 * For text that names several towns, or a region or country. Resolves to the town that the member meant, to
 * `asTyped` if there is nothing to ask or they keep the text, or to the question if they leave it open.
 */
export async function askWhichTown(typed: string): Promise<City | 'asTyped' | 'several' | 'area'> {
  const { items, names } = await call('searchCities', { query: { q: typed } }, { quiet: true });
  if (names !== 'several' && names !== 'area') return 'asTyped';
  return present((finish) => (
    <Dialog
      icon={names === 'area' ? 'location-outline' : undefined}
      title={t(`ask.${names}`, { typed: isolate(typed) })}
      message={t(names)}
      onClose={() => finish(names)}
    >
      {names === 'several' && <CityList label={t('suggestions')} cities={items} onPick={finish} />}
      <Button
        variant={names === 'area' ? 'primary' : 'secondary'}
        label={t('ask.retype')}
        onPress={() => finish(names)}
      />
      <Button variant="link" label={t('ask.keep')} onPress={() => finish('asTyped')} />
    </Dialog>
  ));
}
