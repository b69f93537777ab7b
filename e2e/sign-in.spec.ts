import { expect, expectAccessible, screenshot, test } from './support';
import { startGoogle } from './support/google';

const googleButton = (page) => page.getByRole('button', { name: 'Continue with Google' });
const retry = (page) => page.getByRole('alert').getByRole('button', { name: 'Retry' }).click();

test('the whole redirect through an OpenID server, and each way it can go wrong', async ({ freshApp }) => {
  const google = await startGoogle();
  try {
    const app = await freshApp(google.env);
    const page = await app.visit('/preferences');
    const banner = page.getByRole('alert');
    const account = { sub: '1001', name: 'Ana María' };

    await test.step('closing the window is not an error', async () => {
      const opened = page.waitForEvent('popup');
      await googleButton(page).click();
      const popup = await opened;
      await popup.waitForURL('**/jwks');
      await expect(page.getByRole('button', { name: 'Signing in…' })).toBeVisible();
      await popup.close();
      await expect(googleButton(page)).toBeVisible();
      await expect(banner).toHaveCount(0);
      expect(google.asked[0]).toMatchObject({
        response_type: 'id_token',
        redirect_uri: `${app.server.url}/oauthredirect`,
        scope: 'openid profile',
      });
    });

    await test.step('a blocked window', async () => {
      await page.evaluate(() => {
        const { open } = window;
        window.open = () => ((window.open = open), null);
      });
      await googleButton(page).click();
      await expect(banner).toContainText('Allow pop-ups');
    });

    await test.step('refused at Google', async () => {
      google.verdict = { error: 'access_denied' };
      await retry(page);
      await expect(banner).toContainText("Google didn't allow this sign-in");
      await expectAccessible(page);
      await screenshot(page, 'sign-in-refused');
    });

    await test.step("a token for another app is refused in the server's words", async () => {
      google.verdict = { claims: { ...account, aud: 'another-app' } };
      const answered = page.waitForResponse('**/api/auth/google');
      await retry(page);
      const answer = await answered;
      expect(answer.status()).toBe(401);
      await expect(banner).toContainText((await answer.json()).error.message);
    });

    await test.step('approved: setup with the name filled in, then the link that was opened', async () => {
      google.verdict = { claims: account };
      await retry(page);
      await expect(page).toHaveURL('/setup');
      expect(new Set(google.asked.map(({ nonce }) => nonce)).size).toBe(google.asked.length);
      await expect.poll(() => page.context().pages().length).toBe(1);
      await page.reload();
      await expect(page.getByRole('textbox', { name: /name/i })).toHaveValue('Ana María');
      await page.getByRole('button', { name: /^Save/ }).click();
      await expect(page).toHaveURL('/preferences');
    });

    await test.step('the same account on another device goes straight to Discover', async () => {
      const second = await app.visit('/');
      await googleButton(second).click();
      await expect(second.getByRole('tab', { name: 'Discover' })).toHaveAttribute('aria-selected', 'true');
      await second.goto('/devices');
      await expect(second.getByText(/^Chrome · /)).toHaveCount(2);
    });
  } finally {
    await google.stop();
  }
});

test('an attempt while offline says so, and Retry works once the network is back', async ({ app }) => {
  const page = await app.visit('/');
  await expect(page.getByText('the Google button is simulated')).toBeVisible();
  await page.context().setOffline(true);
  await googleButton(page).click();
  await expect(page.getByRole('alert')).toContainText("Can't reach the server");
  await expect(page.getByText('Reconnecting…')).toHaveCount(0);

  await page.context().setOffline(false);
  await retry(page);
  await expect(page).not.toHaveURL('/sign-in');
});

test('terms and privacy are one tap away, and the screen speaks Spanish', async ({ app }) => {
  const page = await app.visit('/');
  for (const name of ['Terms', 'Privacy']) {
    const opened = page.waitForEvent('popup');
    await page.getByRole('link', { name }).click();
    await expect((await opened).getByRole('heading', { level: 1 })).toContainText(name);
  }
  await page.getByRole('button', { name: 'Español' }).click();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Continuar con Google' })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
  await screenshot(page, 'sign-in-es');
});

test("the return page hands Android's answer to our package, and explains a stale one", async ({ app }) => {
  const page = await app.visit('/oauthredirect#state=android.1&id_token=a.b.c');
  const links = [];
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Page.enable');
  devtools.on('Page.frameRequestedNavigation', ({ url }) => links.push(url));
  await expect(page.getByRole('button', { name: 'Open the app' })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'return');
  await page.getByRole('button', { name: 'Open the app' }).click();
  await expect
    .poll(() => links)
    .toEqual([
      'intent://oauthredirect?state=android.1&id_token=a.b.c#Intent;scheme=communitymarketplace;package=org.communitymarketplace.app;end',
    ]);

  const stale = await app.visit('/oauthredirect#state=1&id_token=a.b.c');
  await stale.getByRole('button', { name: 'Back to sign-in' }).click();
  await expect(stale).toHaveURL('/sign-in');
});

test("after a page of Google's own, the return page can still reach the window that opened it", async ({
  freshApp,
}) => {
  const google = await startGoogle();
  try {
    const app = await freshApp(google.env);
    const page = await app.visit();
    await page.context().addInitScript(() => {
      if (location.pathname === '/oauthredirect')
        localStorage.setItem('hadOpener', String(Boolean(window.opener)));
    });
    const opened = page.waitForEvent('popup');
    await googleButton(page).click();
    const popup = await opened;
    await popup.waitForURL('**/jwks');

    google.verdict = { claims: { sub: '1002', name: 'Omar' } };
    await popup.evaluate(
      (query) => location.assign(`/authorize?${new URLSearchParams(query)}`),
      google.asked[0],
    );
    await expect.poll(() => page.evaluate(() => localStorage.getItem('hadOpener'))).toBe('true');
    await expect(page.getByRole('textbox', { name: 'Display name' })).toHaveValue('Omar');
  } finally {
    await google.stop();
  }
});

test('a wait for Google can be cancelled, and its silence is explained with Retry', async ({ freshApp }) => {
  const google = await startGoogle();
  try {
    const app = await freshApp(google.env);
    const page = await app.visit('/');
    const context = page.context();
    const openGoogle = async (tap) => (await Promise.all([page.waitForEvent('popup'), tap()]))[0];

    await test.step('Cancel closes the window', async () => {
      const popup = await openGoogle(() => googleButton(page).click());
      await screenshot(page, 'sign-in-waiting');
      await page.getByRole('button', { name: 'Cancel' }).click();
      await expect.poll(() => popup.isClosed()).toBe(true);
      await expect(page.getByRole('alert')).toHaveCount(0);
    });

    await test.step("Google's page hangs", async () => {
      await context.route('**/authorize*', () => undefined);
      await googleButton(page).click();
      await expect(page.getByRole('alert')).toContainText("Google isn't answering", { timeout: 30_000 });
      await context.unroute('**/authorize*');
    });

    await test.step('the network goes while the window is open', async () => {
      await openGoogle(() => retry(page));
      await context.setOffline(true);
      await expect(page.getByRole('alert')).toContainText("Google isn't answering", { timeout: 30_000 });
      await context.setOffline(false);
    });

    google.verdict = { claims: { sub: '1002', name: 'Patient Pat' } };
    await retry(page);
    await expect(page).toHaveURL('/setup');
  } finally {
    await google.stop();
  }
});
