import {
  communityIconPath,
  contactLink,
  LANGUAGES,
  shownContact,
  UNNAMED_COMMUNITY,
  type Community,
  type Language,
  type Wording,
} from '@marketplace/contract';
import type { FastifyReply } from 'fastify';

export class Markup {
  constructor(readonly source: string) {}
}

type Content = string | Markup | Content[];

function render(content: Content): string {
  if (content instanceof Markup) return content.source;
  if (Array.isArray(content)) return content.map(render).join('');
  return content.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template whose values stay text, unless they were made by `html` too. */
export const html = (parts: TemplateStringsArray, ...values: Content[]) =>
  new Markup(String.raw({ raw: parts }, ...values.map(render)));

/** The app's own colours, for what the server draws. */
export const PAGE_COLORS = {
  canvas: '#F0F2F8',
  card: '#FFFFFF',
  text: '#111111',
  secondary: '#5A6472',
  link: '#1765CC',
};

const STYLE = `
body { max-width: 44rem; margin: 0 auto; padding: 8px 16px 32px; background: ${PAGE_COLORS.canvas};
  color: ${PAGE_COLORS.text}; font: 1rem/1.6 Inter, system-ui, sans-serif; overflow-wrap: anywhere }
a { color: ${PAGE_COLORS.link}; font-weight: 600 }
nav { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 0 1rem }
nav a, footer a { display: inline-flex; align-items: center; min-height: 44px }
nav a { text-decoration: none }
header p { display: flex; align-items: center; gap: 0.75rem; margin: 0.5rem 0 1rem; font-size: 1.125rem; font-weight: 700; line-height: 1.2 }
header img { border-radius: 12px }
main { padding: 20px clamp(12px, 4vw, 24px); border-radius: 16px; background: ${PAGE_COLORS.card}; box-shadow: 0 2px 6px #1118270f }
h1 { margin: 0 0 1rem; font-size: min(1.75rem, 11vw); font-weight: 800; line-height: 1.2; letter-spacing: -0.02em }
h2 { margin: 1.5rem 0 0.5rem; font-size: 1.125rem; line-height: 1.3 }
ul { padding-left: 1.25rem }
li + li { margin-top: 0.375rem }
main > :last-child { margin-bottom: 0 }
.button { display: block; max-width: max-content; padding: 12px 20px; border-radius: 16px; background: ${PAGE_COLORS.link};
  color: ${PAGE_COLORS.card}; text-align: center; text-decoration: none }
footer, .aside { color: ${PAGE_COLORS.secondary} }
footer { margin-top: 1rem }
.as-typed { white-space: pre-wrap }
@media print { nav { display: none } body { background: none } main { padding: 0; box-shadow: none } }`;

const WORDS = {
  back: { en: 'Back to the app', es: 'Volver a la app' },
  contact: { en: 'Contact', es: 'Contacto' },
  language: { en: 'English', es: 'Español' },
} satisfies Record<string, Wording>;

interface Page {
  language: Language;
  title: string;
  body: Content;
  /** Puts the community's name and a way back above the text, and its contact below. */
  community?: Community;
}

function header(community: Community, language: Language) {
  const translations = LANGUAGES.filter((other) => other !== language).map(
    (other) => html`<a href="?language=${other}" lang="${other}">${WORDS.language[other]}</a>`,
  );
  return html`<header>
    <nav><a href="/">← ${WORDS.back[language]}</a>${translations}</nav>
    <p>
      <img src="${communityIconPath(community, 192)}" alt="" width="44" height="44" /><bdi
        >${community.name}</bdi
      >
    </p>
  </header>`;
}

const footer = ({ contact }: Community, language: Language) =>
  contact &&
  html`<footer>
    ${WORDS.contact[language]}: <a href="${contactLink(contact)}">${shownContact(contact)}</a>
  </footer>`;

/** A page that needs neither the app nor a sign-in, as the app stores ask for. */
export function sendPage(reply: FastifyReply, { language, title, body, community }: Page) {
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · ${community?.name ?? UNNAMED_COMMUNITY}</title>
        ${community ? html`<link rel="icon" href="${communityIconPath(community, 64)}" />` : ''}
        ${new Markup(`<style>${STYLE}</style>`)}
      </head>
      <body>
        ${community ? header(community, language) : ''}
        <main>
          <h1>${title}</h1>
          ${body}
        </main>
        ${community ? footer(community, language) : ''}
      </body>
    </html>`;
  return sendHtml(reply, page.source);
}

export const sendHtml = (reply: FastifyReply, source: string) =>
  reply
    .type('text/html; charset=utf-8')
    .headers({ 'cache-control': 'no-cache', vary: 'accept-language' })
    .send(source);
