import { expect, expectAccessible, openTab, screenshot, test } from './support';

const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const inDialog = (page, name) => button(page.getByRole('dialog').last(), name);
const LAMP = { type: 'product', category: 'home', price: 5000, currency: 'EUR' } as const;

async function review(page, name) {
  await expectAccessible(page);
  await screenshot(page, name);
}

test('an admin adjusts points, suspends and reinstates', async ({ app }) => {
  const member = await app.member('Quillon Märkt', { city: 'Lisbon' });
  const page = await (await app.admin()).open('/admin/members');
  await page.getByRole('searchbox', { name: 'Search members' }).fill('quillon markt');
  const card = page.getByRole('group', { name: 'Quillon Märkt' });
  async function choose(action) {
    await card.getByRole('button', { name: /^Actions for/ }).click();
    await inDialog(page, action).click();
  }

  await choose('Adjust points');
  const points = page.getByRole('textbox', { name: 'Points to add' });
  await points.fill('1e3');
  await inDialog(page, 'Adjust points').click();
  await expect(page.getByText('Use a whole number')).toBeVisible();
  await points.fill(' +1.000 ');
  await review(page, 'admin-adjust');
  await inDialog(page, 'Adjust points').click();
  await expect(card).toContainText('1,000 points');
  await choose('Adjust points');
  await points.fill('−985');
  await inDialog(page, 'Adjust points').click();
  await expect(card).toContainText('15 points');

  await choose('Suspend member');
  await expect(page.getByText('They are signed out and hidden')).toBeVisible();
  await inDialog(page, 'Suspend member').click();
  await expect(card).toContainText('Suspended');
  await expect(member.api('getMe')).rejects.toThrow();
  await choose('Reinstate');
  await expect(card).not.toContainText('Suspended');

  await page.goto('/admin/log');
  await button(page, 'View profile').first().click();
  await expect(page).toHaveURL(`/people/${member.id}`);
  await expect(page.getByText('Quillon Märkt').filter({ visible: true }).first()).toBeVisible();
});

async function askForDeletion(page) {
  await button(page, 'Delete my data').click();
  await inDialog(page, 'Request deletion').click();
}

test('acceptance check 11: deletion is refused with a reason while an escrow is funded', async ({ app }) => {
  const [seller, buyer] = [await app.member('Sol Seller'), await app.member('Bo Buyer')];
  const listing = await seller.api('createListing', { body: { ...LAMP, title: 'Held lamp' } });
  const chat = await buyer.api('openConversation', { body: { memberId: seller.id } });
  const { id } = await seller.api('requestPayment', {
    body: { conversationId: chat.id, listingId: listing.id, amount: 5000 },
  });
  await buyer.api('payEscrow', { params: { id }, body: {} });
  await expect.poll(async () => (await buyer.api('getEscrow', { params: { id } })).state).toBe('funded');

  const page = await buyer.open();
  await openTab(page, 'Me');
  await button(page, 'Request data deletion').click();
  await askForDeletion(page);
  await expect(page.getByRole('alert')).toContainText('escrow');
  await review(page, 'deletion-refused');
  expect((await buyer.api('getMe')).deletionRequestedAt).toBeNull();
});

test('the public page leads to a request, which can be withdrawn or purged', async ({ app }) => {
  const member = await app.member('Lena Leaving');
  const page = await member.open('/data-deletion');
  await review(page, 'deletion-page');
  await page.getByRole('link', { name: 'Sign in and request deletion' }).click();
  await askForDeletion(page);
  await expect(page.getByText('Your account is hidden', { exact: true })).toBeVisible();
  await review(page, 'restore');
  await button(page, 'Restore my account').click();
  await expect(page.getByRole('tab', { name: /^Me\b/ })).toBeVisible();

  await member.api('requestDeletion');
  const queue = await (await app.admin()).open('/admin/deletions');
  await expect(queue.getByText('Lena Leaving')).toBeVisible();
  await review(queue, 'admin-deletions');
  await button(queue, 'Purge now').last().click();
  await expect(queue.getByText(/^Purge .Lena Leaving. now/)).toBeVisible();
  await inDialog(queue, 'Purge now').click();
  await expect(queue.getByText('Lena Leaving')).toHaveCount(0);
  await page.reload();
  await expect(button(page, 'Continue with Google')).toBeVisible();
});
