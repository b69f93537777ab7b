import type { FastifyInstance } from 'fastify';
import { orNotFound, type Config } from '../../platform';

/** Not `/oauthredirect`: on iOS that belongs to a sign-in in the browser. */
const PATHS_OPENED_ON_IOS = ['/listing/*', '/people/*', '/programme/*', '/invite/*'];

/** These let the phone app open this server's links, and on Android receive Google's redirect. */
export function appLinkFiles(
  app: FastifyInstance,
  { APP_ID, ANDROID_CERT_SHA256, APPLE_TEAM_ID }: Config,
): void {
  app.get('/.well-known/assetlinks.json', () => {
    orNotFound(ANDROID_CERT_SHA256[0]);
    const fingerprints = ANDROID_CERT_SHA256.map((fingerprint) => fingerprint.toUpperCase());
    return [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: { namespace: 'android_app', package_name: APP_ID, sha256_cert_fingerprints: fingerprints },
      },
    ];
  });
  app.get('/.well-known/apple-app-site-association', () => ({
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
