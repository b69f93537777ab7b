import { expect, openTab, picture, test } from './support';
import { banners } from './support/banners';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();
const paymentCard = (page) => page.getByRole('button', { name: /Payment request/ });
const expectState = (page, name) => expect(page.getByRole('heading', { name })).toBeVisible();

async function signUp(app, name) {
  const page = await app.visit();
  await button(page, 'New member').click();
  await field(page, 'Display name').fill(name);
  await page.getByRole('button', { name: /^Save/ }).click();
  await openTab(page, 'Market');
  return page;
}

async function say(page, text) {
  await field(page, 'Message').fill(text);
  await button(page, 'Send').click();
}

test('two members go from sign-in to a released escrow, and it is all there after a restart', async ({
  freshApp,
}) => {
  test.slow();
  const app = await freshApp({ DEMO_DATA: 'on' });
  const seller = await signUp(app, 'Selma');

  await test.step('the seller lists a desk with photos', async () => {
    await button(seller, 'Create a listing').click();
    const chooser = seller.waitForEvent('filechooser');
    await button(seller, 'Add photos').click();
    await (await chooser).setFiles([await picture({ color: '#C98A4B' }), await picture()]);
    await field(seller, 'Title').fill('Walnut desk');
    await field(seller, 'Price').fill('50');
    await seller.getByRole('radio', { name: 'Home' }).click();
    await expect(shown(seller, /^Cover$/)).toBeVisible();
    await expect(seller.getByRole('progressbar')).toHaveCount(0);
    await button(seller, 'Publish').click();
    await expect(seller.getByRole('img', { name: 'Photo 1 of 2' })).toBeVisible();
    await seller.goto('/my-listings');
    await expect(seller.getByRole('link', { name: 'Walnut desk' })).toBeVisible();
  });

  const buyer = await signUp(app, 'Bruno');

  await test.step('the buyer finds it in Market, among banners', async () => {
    await expect(buyer.getByRole('link', { name: 'Walnut desk' })).toBeVisible();
    await buyer.getByRole('link', { name: 'Walnut desk' }).hover();
    await expect(async () => {
      await buyer.mouse.wheel(0, 200);
      await expect(banners(buyer).first()).toBeInViewport({ timeout: 500 });
    }).toPass();
    await buyer.getByRole('searchbox').last().fill('walnut');
    await buyer.getByRole('link', { name: 'Walnut desk' }).click();
    await button(buyer, 'Request to buy').click();
  });

  await test.step('they chat, live', async () => {
    await say(buyer, 'Is the desk still there?');
    await seller.goto('/chats');
    await shown(seller, 'Bruno').click();
    await expect(shown(seller, 'Is the desk still there?')).toBeVisible();
    await say(seller, 'It is yours');
    await expect(shown(buyer, 'It is yours')).toBeVisible();
  });

  await test.step('a request for 5,000 is paid, delivered and released', async () => {
    await button(seller, 'Request payment').click();
    await expect(field(seller, 'Amount')).toHaveValue('50.00');
    await button(seller, 'Send request').click();
    await expect(paymentCard(buyer)).toContainText('Requested');
    await paymentCard(buyer).click();
    await button(buyer, 'Pay').click();
    await button(buyer, 'Pay €50.00').click();
    await expectState(buyer, 'Funded');

    await paymentCard(seller).click();
    await button(seller, 'Mark delivered').click();
    await button(seller, 'Yes, delivered').click();
    await button(buyer, 'Confirm and release').click();
    await button(buyer, 'Release the money').click();
    await expectState(seller, 'Released');
  });

  await test.step('after a restart, with nothing cached on either device', async () => {
    await app.server.restart();
    for (const page of [seller, buyer]) {
      await page.addInitScript(() => {
        for (const key of Object.keys(localStorage))
          if (!key.startsWith('session.')) localStorage.removeItem(key);
      });
      await page.reload();
      await expectState(page, 'Released');
    }
    await expect(seller.getByText('You receive').locator('..')).toContainText('€48.50');

    // The seller's 55 includes 5 for the listing.
    for (const [page, points] of [
      [seller, '55 points'],
      [buyer, '10 points'],
    ] as const) {
      await page.goto('/me');
      await expect(shown(page, points)).toBeVisible();
    }
    await buyer.goto('/chats');
    await shown(buyer, 'Selma').click();
    await expect(shown(buyer, 'It is yours')).toBeVisible();
  });
});
