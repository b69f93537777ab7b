import { existsSync } from 'node:fs';
import { CITIES_FILE } from '../../src/paths';

export default async function setup() {
  if (!existsSync(CITIES_FILE)) await import('../../scripts/buildCities');
}
