import {
  doubleTap,
  expect,
  expectAccessible,
  loseAnswer,
  openTab,
  picture,
  screenshot,
  slowNetwork,
  test,
} from './support';
import { button, fill, inDialog, listLamp, press, shown } from './support/actions';

async function review(page, name) {
  await expectAccessible(page);
  await screenshot(page, name);
}

async function say(page, text) {
  await page.getByRole('textbox').fill(text);
  await press(page, 'Send');
  await expect(shown(page, text)).toBeVisible();
}

const expectLoaded = (picture) =>
  expect
    .poll(() =>
      picture
        .locator('img')
        .last()
        .evaluate((image) => image.naturalWidth),
    )
    .toBeGreaterThan(100);

async function pictured(seller, title, description) {
  const params = { id: (await listLamp(seller, title)).id };
  const photoIds = [(await seller.upload(await picture())).id];
  await seller.api('updateListing', { params, body: { description, photoIds } });
  return params;
}

test('a dispute, with the buyer, the seller and the admin each on their own device', async ({ app }) => {
  test.slow();
  const [seller, buyer] = [await app.member('Sela Vendor'), await app.member('Bayo Customer')];
  const listing = await pictured(seller, 'Brass lamp', 'Solid brass, newly wired');
  const chat = await buyer.api('openConversation', { body: { memberId: seller.id, listingId: listing.id } });
  const selling = await seller.open(`/chat/${chat.id}`);
  await say(selling, 'It has no dents at all');
  const { id, reference } = await seller.api('requestPayment', {
    body: { conversationId: chat.id, listingId: listing.id, amount: 5000 },
  });
  await buyer.api('payEscrow', { params: { id }, body: {} });
  await seller.api('updateListing', { params: listing, body: { description: 'Sold as seen', photoIds: [] } });
  await selling.goto(`/escrow/${id}`);

  const buying = await buyer.open(`/escrow/${id}`);
  await press(buying, 'Dispute');
  await expect(shown(buying, 'The admin also reads your chat')).toBeVisible();
  await fill(buying, { 'What went wrong?': 'It is dented' });
  await press(buying, 'Open dispute');
  for (const page of [buying, selling])
    await expect(shown(page, new RegExp(`${reference}.*your chat up to the dispute`))).toBeVisible();

  await fill(buying, { 'Your statement': 'The base is crushed' });
  const chooser = buying.waitForEvent('filechooser');
  const uploaded = buying.waitForResponse('**/api/photos');
  await press(buying, 'Add pictures');
  await (await chooser).setFiles(await picture({ color: '#C2703D' }));
  await uploaded;
  await expect(buying.getByRole('progressbar')).toHaveCount(0);
  await review(buying, 'dispute-statement');
  await buying.reload();
  await expect(buying.getByRole('textbox', { name: 'Your statement' })).toHaveValue('The base is crushed');
  await loseAnswer(buying, 'addStatement');
  await doubleTap(button(buying, 'Send statement'));
  await expect(shown(buying, 'Statement added')).toBeVisible();
  await expect(selling.getByText('The base is crushed')).toHaveCount(1);
  await expectLoaded(button(selling, 'Picture 1'));

  await slowNetwork(selling, 'crawling');
  await fill(selling, { 'Your statement': 'It left my shop whole' });
  await press(selling, 'Send statement');
  await expect(shown(buying, 'It left my shop whole')).toBeVisible();

  const desk = await (await app.admin()).open('/admin');
  await expect(desk.getByRole('button', { name: /^Disputes\s*\d/ })).toBeVisible();
  await review(desk, 'admin-menu');
  await press(desk, /^Disputes/);
  await desk.getByRole('link', { name: reference }).click();
  for (const text of [
    'The base is crushed',
    'It left my shop whole',
    'Solid brass, newly wired',
    'It has no dents at all',
  ])
    await expect(shown(desk, text)).toBeVisible();
  await review(desk, 'dispute-admin');
  await shown(desk, 'It has no dents at all').scrollIntoViewIfNeeded();
  await expectLoaded(button(desk, 'Picture 1'));
  await review(desk, 'dispute-copies');
  await press(desk, 'Refund');
  await fill(desk, { 'Note to both members': 'The picture shows the dent' });
  await press(desk, 'Refund the buyer');
  for (const page of [buying, selling]) {
    await expect(shown(page, 'The picture shows the dent')).toBeVisible();
    await expect(button(page, 'Send statement')).toBeHidden();
  }
  await desk.goto('/admin/log');
  await expect(shown(desk, 'Refunded to the buyer · $50.00')).toBeVisible();
  await review(desk, 'admin-log');
});

test('a reported listing is judged as it was, and its owner is told why it went', async ({ app }) => {
  test.slow();
  const [seller, reporter, admin] = [
    await app.member('Rita Vendor'),
    await app.member('Ravi Neighbour'),
    await app.admin(),
  ];
  await admin.api('updateCommunity', { body: { contact: 'help@example.org' } });
  const params = await pictured(seller, 'Suspicious chandelier', 'No questions asked');
  const reporting = await reporter.open(`/listing/${params.id}`);
  await press(reporting, /^Report/, 'Send report');
  await expect(shown(reporting, 'Fill in this field')).toBeVisible();
  await fill(reporting, { "What's wrong?": 'It hung in our lobby until Monday' });
  await review(reporting, 'report-sheet');
  await slowNetwork(reporting, 'crawling');
  await press(reporting, 'Send report');
  await expect(shown(reporting, 'An admin will look at it')).toBeVisible();
  await seller.api('updateListing', { params, body: { title: 'Lamp', description: '', photoIds: [] } });
  await seller.api('blockMember', { params: { memberId: admin.id } });
  const owning = await seller.open();

  const desk = await admin.open('/admin/reports');
  const card = desk.getByRole('link', { name: /Suspicious chandelier/ });
  await expect(card).toContainText('It hung in our lobby until Monday');
  await review(desk, 'admin-reports');
  await card.click();
  await expect(shown(desk, 'No questions asked')).toBeVisible();
  await expect(shown(desk, 'As it is now')).toBeVisible();
  await expectLoaded(button(desk, 'Picture 1'));
  await review(desk, 'admin-report');
  await press(desk, 'Remove listing');
  await fill(desk, { Reason: 'It was reported stolen' });
  await loseAnswer(desk, 'resolveReport');
  await doubleTap(inDialog(desk, 'Remove listing'));
  await expect(shown(desk, /^Decided by/)).toBeVisible();
  await press(desk, 'Back');
  await expect(card).toBeHidden();
  await desk.getByText('Decided', { exact: true }).click();
  await expect(card).toContainText('Listing removed');

  await expect(owning.getByRole('tab', { name: /^Me\b.*1/ })).toBeVisible();
  await openTab(owning, 'Me');
  await review(owning, 'me-notice');
  await press(owning, 'Read more');
  for (const text of [/^An admin removed your listing/, 'It was reported stolen', 'help@example.org'])
    await expect(shown(owning, text)).toBeVisible();
  await review(owning, 'notices');
  await expect
    .poll(async () => (await seller.api('listNotices', { query: {} })).items)
    .toMatchObject([{ read: true }]);
  await admin.api('updateCommunity', { body: { contact: '' } });
});

test('a message is reported and its sender blocked from the chat, and the suspension says why', async ({
  app,
}) => {
  test.slow();
  const [pest, member] = [await app.member('Percy Pest'), await app.member('Mina Member')];
  const { id } = await pest.api('openConversation', { body: { memberId: member.id } });
  const pestering = await pest.open(`/chat/${id}`);
  await say(pestering, 'Hello there');
  await say(pestering, 'Pay me outside the app');

  const page = await member.open(`/chat/${id}`);
  await expect(shown(page, 'Pay me outside the app')).toBeVisible();
  await press(page, 'More', 'Report');
  await review(page, 'chat-report');
  await inDialog(page, /^Pay me outside the app/).click();
  await fill(page, { "What's wrong?": 'He wants cash up front' });
  await press(page, 'Send report');
  await expect(shown(page, 'An admin will look at it')).toBeVisible();
  await press(page, 'More', 'Block');
  await page
    .getByRole('dialog', { name: /^Block/ })
    .getByRole('button', { name: 'Block' })
    .click();
  await expect(shown(page, 'is blocked')).toBeVisible();

  const desk = await (await app.admin()).open('/admin/reports');
  await desk.getByRole('link', { name: /He wants cash up front/ }).click();
  for (const text of ['Hello there', 'Reported message']) await expect(shown(desk, text)).toBeVisible();
  await review(desk, 'admin-report-message');
  await press(desk, 'Suspend member');
  await fill(desk, { Reason: 'Asking for payment outside escrow' });
  await inDialog(desk, 'Suspend member').click();
  await expect(shown(pestering, /suspended this account.*outside escrow.*contact/s)).toBeVisible();
  await review(pestering, 'suspended');
});

test('a listing with a listed word is held, its owner sees that, and the admin approves it', async ({
  app,
}) => {
  const [seller, admin] = [await app.member('Gia Crafter'), await app.admin()];
  const desk = await admin.open('/admin/words');
  await fill(desk, { 'Words and phrases': 'Trabuco\nfake ID' });
  await review(desk, 'word-filter');
  await press(desk, 'Save');
  await expect(shown(desk, 'Word filter saved')).toBeVisible();

  const owning = await seller.open(`/listing/${(await listLamp(seller, 'Toy TRABÚCO')).id}`);
  await expect(shown(owning, 'This listing is held for review')).toBeVisible();
  await review(owning, 'listing-held');
  await desk.goto('/admin/reports');
  await desk.getByRole('link', { name: /Toy TRABÚCO/ }).click();
  await press(desk, 'Approve');
  await expect(shown(owning, 'This listing is held for review')).toBeHidden();

  await seller.api('updateMe', { body: { bio: 'Ask me for a fake-id' } });
  await owning.goto('/me');
  await expect(shown(owning, 'Your profile was held for review')).toBeVisible();
  await admin.api('updateWordFilter', { body: { words: '' } });
});

test('Members shows eight members on one screen', async ({ app }) => {
  for (let count = 0; count < 8; count++) await app.member(`Compact ${count}`, { city: 'Lisbon' });
  const page = await (await app.admin()).open('/admin/members');
  await expect(page.getByRole('group', { name: 'Compact 0' })).toBeInViewport({ ratio: 1 });
  await review(page, 'admin-members');
});
