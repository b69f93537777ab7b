import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Language } from '@marketplace/contract';
import { WEB_APP_DIR } from '../../paths';
import { html, type Markup } from './page';

/** What the server writes into the app's page. */
export interface AppPage {
  language: Language;
  title: string;
  head: Markup;
}

/** The replacements are functions, since a `$` in a name would otherwise be read as a pattern. */
export const renderAppPage = async ({ language, title, head }: AppPage) =>
  (await readFile(join(WEB_APP_DIR, 'index.html'), 'utf8'))
    .replace(/<html lang="\w+"/, `<html lang="${language}"`)
    .replace(/<link rel="icon"[^>]*>/, '')
    .replace(/<title>.*<\/title>/, () => html`<title>${title}</title>${head}`.source);
