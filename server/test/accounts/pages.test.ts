import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import { useServer } from '../support';

describe('with the settings given', () => {
  const folder = mkdtempSync(join(tmpdir(), 'marketplace-terms-'));
  const [TERMS_FILE, PRIVACY_FILE] = [join(folder, 'terms.txt'), join(folder, 'privacy.txt')];
  writeFileSync(TERMS_FILE, 'Be kind.\n<script>alert(1)</script>');
  writeFileSync(PRIVACY_FILE, 'We keep little.');
  const TERMS_FILE_ES = join(folder, 'condiciones.txt');
  writeFileSync(TERMS_FILE_ES, '\ufeff# Normas\r\nSé amable:\r\n- Saluda\r\n- Paga');
  afterAll(() => rmSync(folder, { recursive: true }));
  const server = useServer({
    env: {
      TERMS_FILE,
      TERMS_FILE_ES,
      PRIVACY_FILE,
      CONTACT_EMAIL: 'help@example.org',
      APP_ID: 'org.example.app',
      ANDROID_CERT_SHA256: 'aa:bb, CC:DD',
      APPLE_TEAM_ID: 'TEAM123',
    },
  });
  const read = async (path, headers) => (await server.as().request(path, { headers })).body;

  test("the terms and privacy pages show the operator's text as text, with the contact", async () => {
    const terms = await read('/terms');
    expect(terms).toContain('Be kind.\n&#60;script&#62;');
    expect(terms).toContain('mailto:help@example.org');
    expect(await read('/privacy', { 'accept-language': 'es' })).toMatch(
      /Política de privacidad[^]*We keep little/,
    );
  });

  test("a page follows the app's language over the browser's, and leads back to the app", async () => {
    expect(await read('/terms?language=es', { 'accept-language': 'en' })).toMatch(
      /href="\/">← Volver a la app[^]*Condiciones de uso[^]*>Normas<\/h2>.*Sé amable:[^]*<li>Saluda<\/li><li>Paga<\/li>/,
    );
  });

  test('the app link files name the app', async () => {
    expect((await read('/.well-known/assetlinks.json'))[0].target).toEqual({
      namespace: 'android_app',
      package_name: 'org.example.app',
      sha256_cert_fingerprints: ['AA:BB', 'CC:DD'],
    });
    const { applinks } = await read('/.well-known/apple-app-site-association');
    expect(applinks.details[0].appIDs).toEqual(['TEAM123.org.example.app']);
  });
});

describe('without them', () => {
  const server = useServer();

  test('the pages say so, and the app link files do not exist', async () => {
    expect((await server.as().request('/terms')).body).toContain('Set TERMS_FILE');
    expect(await server.as().request('/.well-known/assetlinks.json')).toBeRefused(404);
    expect(await server.as().request('/.well-known/apple-app-site-association')).toBeRefused(404);
  });
});
