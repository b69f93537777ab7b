import { readFile } from 'node:fs/promises';
import type { Language, Wording } from '@marketplace/contract';
import type { FastifyInstance } from 'fastify';
import { html, requestLanguage, sendPage, type Context } from '../../../platform';
import { readCommunity } from './settings';

const LEGAL_PAGES = [
  {
    path: '/terms',
    title: { en: 'Terms of use', es: 'Condiciones de uso' },
    settings: { en: 'TERMS_FILE', es: 'TERMS_FILE_ES' },
  },
  {
    path: '/privacy',
    title: { en: 'Privacy policy', es: 'Política de privacidad' },
    settings: { en: 'PRIVACY_FILE', es: 'PRIVACY_FILE_ES' },
  },
] as const;

const notSupplied = (setting: string): Wording => ({
  en: `This is a local server, and its operator has not supplied this text. Set ${setting} to show it here.`,
  es: `Este es un servidor local y quien lo gestiona no ha aportado este texto. Define ${setting} para mostrarlo aquí.`,
});

const HEADING = /^#+ +(.*)$/m;
const LIST_ITEM = /^[-*•] +/m;

function paragraphOrList(block: string) {
  const [lead = '', ...items] = block.split(LIST_ITEM).map((part) => part.trim());
  return [
    lead && html`<p class="as-typed" dir="auto">${lead}</p>`,
    items.length > 0
      ? html`<ul dir="auto">
          ${items.map((item) => html`<li>${item}</li>`)}
        </ul>`
      : '',
  ];
}

/** Plain text, in which a line that starts with `#` is a heading and one that starts with `-` is a list item. */
const formatText = (text: string) =>
  text
    .replace(/\r\n?/g, '\n')
    .trim()
    .split(HEADING)
    .map((part, index) =>
      index % 2 ? html`<h2 dir="auto">${part}</h2>` : part.split(/\n\s*\n/).map(paragraphOrList),
    );

export function legalPages(app: FastifyInstance, ctx: Context): void {
  for (const { path, title, settings } of LEGAL_PAGES) {
    const textIn = async (language: Language) => {
      const file = ctx.config[settings[language]] ?? ctx.config[settings.en];
      return file ? readFile(file, 'utf8') : notSupplied(settings[language])[language];
    };
    app.get(path, async (request, reply) => {
      const language = requestLanguage(request);
      return sendPage(reply, {
        language,
        title: title[language],
        body: formatText(await textIn(language)),
        community: await readCommunity(ctx, language),
      });
    });
  }
}
