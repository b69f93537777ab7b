import type { City } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { Column, MenuRow, RowGroup, Text } from '@/shared/ui';

const SHOWN_CITIES = 5;

/** What tells a city from its namesakes. */
export const regionOf = ({ name, region, country }: City) =>
  [region !== name && region, country].filter(Boolean).join(', ');

interface CityListProps {
  label: string;
  cities: City[];
  onPick: (city: City) => void;
}

export function CityList({ label, cities, onPick }: CityListProps) {
  const { t } = useTranslation('profile');
  return (
    <Column role="group" aria-label={label} gap="xxs">
      <RowGroup>
        {cities.slice(0, SHOWN_CITIES).map((city) => (
          <MenuRow
            key={city.id}
            label={city.name}
            hint={regionOf(city)}
            chevron={false}
            onPress={() => onPick(city)}
          />
        ))}
      </RowGroup>
      <Text variant="caption" align="center">
        {t('city.credit')}
      </Text>
    </Column>
  );
}
