import type { Language } from '@marketplace/contract';
import type { FastifyReply } from 'fastify';

class Markup {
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

interface Page {
  language: Language;
  title: string;
  body: Content;
}

/** A plain page that needs neither the app nor a sign-in, as the app stores ask for. */
export function sendPage(reply: FastifyReply, { language, title, body }: Page) {
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>${title} · Community Marketplace</title>
        <style>
          body {
            max-width: 42rem;
            margin: 0 auto;
            padding: 1.5rem;
            font:
              1rem/1.6 system-ui,
              sans-serif;
            overflow-wrap: anywhere;
          }
          .as-typed {
            white-space: pre-wrap;
          }
        </style>
      </head>
      <body>
        <main>
          <h1>${title}</h1>
          ${body}
        </main>
      </body>
    </html>`;
  return reply
    .type('text/html; charset=utf-8')
    .headers({ 'cache-control': 'no-cache', vary: 'accept-language' })
    .send(page.source);
}
