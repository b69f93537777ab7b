import { getLocales } from 'expo-localization';
import { communityStore } from '@/store/community';
import { defaultCurrency } from './CurrencyButton';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageTag: 'en-US' }]) }));

it.each([
  ['MXN', { currencyCode: 'EUR', regionCode: 'AT' }, 'MXN'],
  [null, { currencyCode: 'EUR', regionCode: 'GB' }, 'EUR'],
  [null, { currencyCode: null, regionCode: 'GB' }, 'GBP'],
  [null, { currencyCode: null, regionCode: null }, 'USD'],
])('with %s in the community and %j on the device, prices start in %s', (currency, locale, expected) => {
  communityStore.setState({ community: { currency } });
  getLocales.mockReturnValue([locale]);
  expect(defaultCurrency()).toBe(expected);
});
