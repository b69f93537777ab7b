import { existsSync, readdirSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';

const DEBIAN_POSTGRES = '/usr/lib/postgresql';

function find(names: string[], alsoIn: string[] = []): string | undefined {
  const folders = [...(process.env.PATH ?? '').split(delimiter), ...alsoIn];
  return names.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
}

/** The headless shell draws no browser window around each page, which makes it the lightest. */
export const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  find(['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome']);

/** The folder of PostgreSQL's server programs, which Debian keeps off the PATH. */
export function findPostgresPrograms(): string | undefined {
  const versions = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES) : [];
  const initdb = find(
    ['initdb'],
    versions.map((version) => join(DEBIAN_POSTGRES, version, 'bin')),
  );
  return initdb && dirname(initdb);
}
