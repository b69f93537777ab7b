import { cleanLine, firstCharacters, PROFILE_LIMITS, type City } from '@marketplace/contract';
import { useEffect, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/services/api';
import { announce, ClearButton, Column, Field, useDebounced } from '@/shared/ui';
import { CityList } from './CityList';

const LONGEST_CODE = 3;

interface CityPickerProps extends Omit<ComponentProps<typeof Field>, 'label' | 'onChangeText'> {
  label?: string;
  onChangeText: (text: string) => void;
  onPick: (city: City) => void;
  /** True while the text is a picked city's name, which needs no suggestions. */
  settled?: boolean;
  /** Shown when no city matches. */
  unknownHint?: string;
}

/** A type-ahead over the server's gazetteer. Enter takes the first suggestion, unless that would be a guess. */
export function CityPicker({ onPick, settled, unknownHint, hint, ...field }: CityPickerProps) {
  const { t } = useTranslation('profile');
  const typed = settled ? '' : firstCharacters(cleanLine(field.value), PROFILE_LIMITS.city.max);
  const q = useDebounced(typed, 150);
  const searching = typed !== '' && q !== '';
  const search = useApiQuery(
    'searchCities',
    { query: { q } },
    { enabled: searching, quiet: true, keepPrevious: true },
  );
  const cities = (searching && search.data?.items) || [];
  const answered = searching && q === typed && search.isSuccess && !search.isPlaceholderData;

  const names = answered ? search.data.names : undefined;
  const inDoubt = names === 'several' || names === 'area';
  const count = answered ? cities.length : undefined;
  useEffect(() => {
    if (count !== undefined) announce(t('city.found', { count }));
  }, [count, t]);

  function note() {
    if (searching && search.isError) return t('city.searchFailed');
    // Two or three letters are often a country's code, and more often the start of a name.
    if (inDoubt && (count === 0 || typed.length > LONGEST_CODE)) return t(`city.${names}`);
    return count === 0 ? (unknownHint ?? t('city.noMatch')) : hint;
  }

  return (
    <Column gap="sm">
      <Field
        label={t('city.label')}
        placeholder={t('city.placeholder')}
        icon="location-outline"
        autoCorrect={false}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="done"
        hint={note()}
        onSubmitEditing={() => answered && !inDoubt && cities[0] && onPick(cities[0])}
        trailing={
          field.value !== '' && <ClearButton label={t('city.clear')} onPress={() => field.onChangeText('')} />
        }
        {...field}
      />
      {cities.length > 0 && <CityList label={t('city.suggestions')} cities={cities} onPick={onPick} />}
    </Column>
  );
}
