import { fileURLToPath } from 'node:url';

// `server/src` and `server/dist` lie equally deep, so these hold for the source and the bundle.
const fromServer = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const MIGRATIONS_DIR = fromServer('migrations');
export const WEB_APP_DIR = fromServer('../mobile/dist');
export const PACKAGE_FILE = fromServer('../package.json');
export const CITIES_FILE = fromServer('dist/cities-and-areas.bin');
