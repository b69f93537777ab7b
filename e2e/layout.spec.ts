import type { Page } from '@playwright/test';
import { expect, screenshot, test } from './support';
import { listLamp } from './support/actions';

/** A usual phone with everything doubled, which is how a browser enlarges text. */
const DOUBLED = { viewport: { width: 195, height: 422 }, locale: 'es-ES' };

/** Controls that leave the window, that a thumb would miss, or that their words run out of. */
const misfits = (page: Page) =>
  page.locator('button, [role=button], [role=link], [role=switch]').evaluateAll((controls) =>
    controls
      .filter((control) => {
        if (!control.checkVisibility({ visibilityProperty: true })) return false;
        const { right, width, height } = control.getBoundingClientRect();
        const outside = right > innerWidth && !control.closest('[role=group]');
        return outside || Math.min(width, height) < 43.5 || control.scrollWidth > control.clientWidth + 1;
      })
      .map((control) => control.ariaLabel ?? control.textContent),
  );

async function expectFitting(page: Page, words: string) {
  await expect(page.getByText(words).first()).toBeVisible();
  await expect.poll(() => misfits(page), { message: page.url() }).toEqual([]);
}

test('with doubled text in Spanish, every control of a sale fits and Market has one column', async ({
  app,
}) => {
  const [seller, buyer] = [await app.member('María Fernández'), await app.member('Bruno Adler')];
  const listingId = (await listLamp(seller, 'Lámpara')).id;
  await listLamp(seller, 'Farol');
  const chat = await buyer.api('openConversation', { body: { memberId: seller.id, listingId } });
  await seller.api('requestPayment', { body: { conversationId: chat.id, listingId, amount: 5000 } });

  const page = await seller.open('/market', DOUBLED);
  await expectFitting(page, 'Farol');
  expect((await page.getByRole('link', { name: /^Farol/ }).boundingBox()).width).toBeGreaterThan(150);
  for (const [path, words] of [
    [`/listing/${listingId}`, 'Editar publicación'],
    [`/chat/${chat.id}`, 'Solicitar pago'],
    ['/transactions', 'Lámpara'],
    ['/preferences', 'Notificaciones'],
  ]) {
    await page.goto(path);
    await expectFitting(page, words);
  }
  await expectFitting(await app.visit('/', DOUBLED), 'Administrador');
});

test('a long welcome leaves the way in within sight on a small phone', async ({ app }) => {
  const welcome = 'Neighbours who buy, sell and hire among themselves. '.repeat(5).trim();
  await (
    await app.admin()
  ).api('updateCommunity', { body: { name: 'Riverside Neighbours Market', welcome } });
  const page = await app.visit('/', { viewport: { width: 320, height: 568 } });
  await expect(page.getByText(welcome)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeInViewport({ ratio: 1 });
  await screenshot(page, 'long-welcome');
});
