import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { saveCsv } from './saveCsv';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('shares the latest report as a CSV file, also when one of that name was shared before', async () => {
  await saveCsv('ads-cafe.csv', 'Café,1');
  await saveCsv('ads-cafe.csv', 'Café,2');

  const [uri, options] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/^file:.*\/ads-cafe\.csv$/);
  expect(await new File(uri).text()).toBe('Café,2');
  expect(options.mimeType).toBe('text/csv');
});
