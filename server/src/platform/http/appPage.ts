import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Language } from '@marketplace/contract';
import { WEB_APP_DIR } from '../../paths';
import { html, PAGE_COLORS, type Markup } from './page';

/** What the server writes into the app's page. */
export interface AppPage {
  language: Language;
  /** Also fills the page until the app has loaded. */
  title: string;
  head: Markup;
}

const WHILE_LOADING = `position: fixed; inset: 0; display: grid; place-content: center; margin: 0; padding: 24px; text-align: center;
  overflow-wrap: anywhere; font: 800 1.75rem/1.2 system-ui, sans-serif;
  background: ${PAGE_COLORS.canvas}; color: ${PAGE_COLORS.text}`;

/** The replacements are functions, since a `$` in a name would otherwise be read as a pattern. */
export const renderAppPage = async ({ language, title, head }: AppPage) =>
  (await readFile(join(WEB_APP_DIR, 'index.html'), 'utf8'))
    .replace(/<html lang="\w+"/, `<html lang="${language}"`)
    .replace(/<link rel="icon"[^>]*>/, '')
    .replace(
      '<div id="root">',
      (root) => root + html`<p dir="auto" style="${WHILE_LOADING}">${title}</p>`.source,
    )
    .replace(/<title>.*<\/title>/, () => html`<title>${title}</title>${head}`.source);
