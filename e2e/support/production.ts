import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { BrowserContextOptions, Page } from '@playwright/test';
import { freePort } from '../../scripts/freePort';
import { startCluster } from '../../scripts/postgres';
import { BUILT_CLI, ServerProcess } from '../../scripts/serverProcess';
import { startGoogle } from './google';
import type { OpenPage } from './members';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const GOOGLE = 'https://accounts.google.com';
const CLI = ['--import', './e2e/support/loopbackGoogleKeys.js', BUILT_CLI];
const SELF_SIGNED = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';

/** An empty production server on https and PostgreSQL. Google's part is played by an OpenID server on loopback. */
export async function startProduction(openPage: OpenPage) {
  const folder = mkdtempSync(join(tmpdir(), 'marketplace-production-'));
  const file = (name: string, text = '') => (writeFileSync(join(folder, name), text), join(folder, name));
  const [google, cluster, PORT] = await Promise.all([
    startGoogle(),
    startCluster({ fsync: 'off' }),
    freePort(),
  ]);
  const env = {
    PORT: String(PORT),
    HOST: '127.0.0.1',
    PUBLIC_URL: `https://127.0.0.1:${PORT}`,
    DATA_DIR: join(folder, 'data'),
    DATABASE_URL: cluster.url(),
    GOOGLE_WEB_CLIENT_ID: google.env.GOOGLE_WEB_CLIENT_ID,
    KEYS_URL: `${google.env.GOOGLE_ISSUER}/jwks`,
    CONTACT_EMAIL: 'operator@example.org',
    TERMS_FILE: file('terms.txt', '# Rules\nBe kind to your neighbours:\n- Describe things truly\n- Turn up'),
    TERMS_FILE_ES: file(
      'condiciones.txt',
      '# Normas\nSé amable con tus vecinos:\n- Describe sin engaño\n- Preséntate',
    ),
    PRIVACY_FILE: file('privacy.txt', 'We keep little.'),
    TLS_CERT_FILE: file('cert.pem'),
    TLS_KEY_FILE: file('key.pem'),
  };
  execFileSync(
    'openssl',
    [...SELF_SIGNED.split(' '), '-out', env.TLS_CERT_FILE, '-keyout', env.TLS_KEY_FILE],
    { stdio: 'ignore' },
  );
  const server = new ServerProcess(env, [process.execPath, ...CLI, 'serve'], ROOT);

  return {
    start: () => server.start(),

    /** Runs one of the operator's commands, and gives what it printed. */
    command: (...words: string[]) =>
      execFileSync(process.execPath, [...CLI, ...words], { env, cwd: ROOT, encoding: 'utf8' }),

    /** Opens the app on a new device, whose Google account has this name. */
    async visit(name: string, path: string, options: BrowserContextOptions): Promise<Page> {
      const page = await openPage(path, { baseURL: env.PUBLIC_URL, ignoreHTTPSErrors: true, ...options });
      await page.context().route(`${GOOGLE}/**`, async (route) => {
        google.verdict = { claims: { iss: GOOGLE, sub: encodeURIComponent(name), name } };
        const { search } = new URL(route.request().url());
        const { headers } = await fetch(`${google.env.GOOGLE_ISSUER}/authorize${search}`, {
          redirect: 'manual',
        });
        await route.fulfill({ status: 302, headers: { location: headers.get('location') ?? '' } });
      });
      return page;
    },

    async remove() {
      await Promise.all([server.stop(), google.stop()]);
      cluster.remove();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
