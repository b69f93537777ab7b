import { readFile } from 'node:fs/promises';
import type { Wording } from '@marketplace/contract';
import type { FastifyInstance } from 'fastify';
import { orNotFound, html, requestLanguage, sendPage, type Config } from '../../platform';

const LEGAL_PAGES = [
  { path: '/terms', setting: 'TERMS_FILE', title: { en: 'Terms of use', es: 'Condiciones de uso' } },
  {
    path: '/privacy',
    setting: 'PRIVACY_FILE',
    title: { en: 'Privacy policy', es: 'Política de privacidad' },
  },
] as const;

const contactLabel: Wording = { en: 'Contact', es: 'Contacto' };
const notSupplied = (setting: string): Wording => ({
  en: `This is a local server, and its operator has not supplied this text. Set ${setting} to show it here.`,
  es: `Este es un servidor local y quien lo gestiona no ha aportado este texto. Define ${setting} para mostrarlo aquí.`,
});

/** Not `/oauthredirect`: on iOS that belongs to a sign-in in the browser. */
const PATHS_OPENED_ON_IOS = ['/listing/*', '/people/*', '/programme/*'];
const HIDDEN = { schema: { hide: true } };

export function legalPages(app: FastifyInstance, config: Config): void {
  const contact = config.CONTACT_EMAIL;
  for (const { path, setting, title } of LEGAL_PAGES) {
    app.get(path, HIDDEN, async (request, reply) => {
      const language = requestLanguage(request);
      const file = config[setting];
      const text = file ? (await readFile(file, 'utf8')).trim() : notSupplied(setting)[language];
      const body = [
        html`<p class="as-typed" dir="auto">${text}</p>`,
        contact ? html`<p>${contactLabel[language]}: <a href="mailto:${contact}">${contact}</a></p>` : '',
      ];
      return sendPage(reply, { language, title: title[language], body });
    });
  }
}

/** These let the phone app open this server's links, and on Android receive Google's redirect. */
export function appLinkFiles(
  app: FastifyInstance,
  { APP_ID, ANDROID_CERT_SHA256, APPLE_TEAM_ID }: Config,
): void {
  app.get('/.well-known/assetlinks.json', HIDDEN, () => {
    orNotFound(ANDROID_CERT_SHA256[0]);
    const fingerprints = ANDROID_CERT_SHA256.map((fingerprint) => fingerprint.toUpperCase());
    return [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: { namespace: 'android_app', package_name: APP_ID, sha256_cert_fingerprints: fingerprints },
      },
    ];
  });
  app.get('/.well-known/apple-app-site-association', HIDDEN, () => ({
    applinks: {
      details: [
        {
          appIDs: [`${orNotFound(APPLE_TEAM_ID)}.${APP_ID}`],
          components: PATHS_OPENED_ON_IOS.map((path) => ({ '/': path })),
        },
      ],
    },
  }));
}
