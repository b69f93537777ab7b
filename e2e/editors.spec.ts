import { expect, expectAccessible, interruptions, picture, screenshot, test } from './support';
import { isCallTo } from './support/conditions';
import { EDITORS } from './support/editors';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const input = (page, name) => page.getByRole('textbox', { name, exact: true });
const RESTORED = 'Your unsaved changes are back.';

/** Keeps the next call to the endpoint from the server until the test continues or aborts it. */
async function holdNext(page, name) {
  let resolve;
  const held = new Promise((found) => (resolve = found));
  let taken = false;
  await page.route('**/api/**', (route) => {
    if (taken || !isCallTo(name, route.request().method(), route.request().url())) return route.fallback();
    taken = true;
    resolve(route);
  });
  return { held };
}

for (const row of EDITORS) {
  test.describe(`the ${row.name} editor`, () => {
    const { name } = row.field;
    const value = (n) => (row.numeric ? 100 + n : `Version ${n}`);
    let subject, page, field;
    const type = (n) => field.fill(String(value(n)));
    const saved = async () => (await subject.read())[name];

    /** Presses Save, and lets `meanwhile` happen before the server hears of it. */
    async function slowSave(meanwhile) {
      const { held } = await holdNext(page, row.saves);
      await button(page, 'Save').click();
      const route = await held;
      await meanwhile();
      await route.continue();
      return route.request().postDataJSON();
    }

    test.beforeEach(async ({ app }) => {
      subject = await row.arrange(app);
      page = await subject.editor.open(subject.path);
      field = input(page, row.field.label);
      await button(page, row.opener)
        .or(page.getByRole('link', { name: row.opener }))
        .click();
    });
    test.afterEach(() => subject.cleanUp?.());

    test('keeps a draft over a reload and Back, sends only it, and merges a change to another field', async () => {
      const before = await saved();
      await type(1);
      for (const interrupt of [interruptions.back, interruptions.reload]) {
        await interrupt(page);
        await expect(page.getByText(RESTORED)).toBeVisible();
        await expect(field).toHaveValue(String(value(1)));
      }
      await screenshot(page, `draft-${row.name}`);

      const sent = await slowSave(() => subject.change(row.elsewhere));
      expect(sent).toEqual({ [name]: value(1), ifUnchanged: { [name]: before } });
      await expect.poll(subject.read).toMatchObject({ [name]: value(1), ...row.elsewhere });
    });

    test('keeps what is typed during a slow Save, and asks before it replaces a change to the same field', async () => {
      await type(1);
      await slowSave(() => type(2));
      await expect(page.getByText("after pressing Save isn't saved yet")).toBeVisible();
      await expect(field).toHaveValue(String(value(2)));
      expect(await saved()).toBe(value(1));

      await slowSave(() => subject.change({ [name]: value(3) }));
      await expect(page.getByRole('dialog')).toContainText(String(value(3)));
      await expectAccessible(page);
      await screenshot(page, `clash-${row.name}`);
      await button(page, 'Keep editing').click();

      // The clash is still there after a reload, although the app has read their change by then.
      await page.reload();
      await button(page, 'Save').click();
      await expect(page.getByRole('dialog')).toContainText(String(value(3)));
      expect(await saved()).toBe(value(3));
      await button(page, 'Replace it with mine').click();
      await expect.poll(saved).toBe(value(2));
    });

    if (!row.picture) return;
    test('says that a picture failed, and waits for one that is on its way', async () => {
      const before = await subject.read();
      await type(1);
      const first = await holdNext(page, 'uploadPhoto');
      await row.picture.choose(page);
      const failing = await first.held;
      await button(page, 'Save').click();
      await failing.fulfill({ status: 500 });
      await expect(page.getByText("Not saved: a picture didn't upload")).toBeVisible();
      await screenshot(page, `picture-${row.name}`);
      expect(await saved()).toBe(before[name]);

      const second = await holdNext(page, 'uploadPhoto');
      await button(page, /^(Retry|Upload photo 1 again)$/).click();
      const slow = await second.held;
      await button(page, 'Save').click();
      await expect(page.getByRole('button', { name: 'Save' })).toHaveAttribute('aria-busy', 'true');
      await slow.continue();
      await expect.poll(saved).toBe(value(1));
      expect((await subject.read())[row.picture.name]).not.toEqual(before[row.picture.name]);
    });
  });
}

test('keeping the other version of one field still saves the rest', async ({ app }) => {
  const ana = await app.member('Ana', { interests: ['Chess'] });
  const page = await ana.open('/profile/edit');
  await input(page, 'Bio').fill('Mine');
  await input(page, 'Interests').fill('Baking,');
  await ana.api('updateMe', { body: { interests: ['Chess', 'Hiking'] } });
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('Chess, Hiking');
  await button(page, 'Keep the other version').click();
  await expect.poll(() => ana.api('getMe')).toMatchObject({ bio: 'Mine', interests: ['Chess', 'Hiking'] });
});

test("a new listing's draft holds Promote, and typing during Publish edits that listing", async ({ app }) => {
  const ana = await app.member('Ana');
  const page = await ana.open('/listing/new');
  await input(page, 'Title').fill('Oak table');
  await input(page, 'Price').fill('30');
  await page.getByRole('radio', { name: 'Home' }).click();
  await page.getByRole('switch', { name: /^Promote/ }).click();
  await page.reload();
  await expect(page.getByRole('switch', { name: /^Promote/ })).toBeChecked();

  const { held } = await holdNext(page, 'createListing');
  await button(page, 'Publish').click();
  const publishing = await held;
  await input(page, 'Description').fill('Seats six');
  await publishing.continue();
  await button(page, 'Save').click();
  await expect(page).toHaveURL(/listing\/[\da-f-]{36}$/);
  const mine = async () => (await ana.api('listMyListings', { query: {} })).items;
  await expect.poll(mine).toMatchObject([{ title: 'Oak table', promotedUntil: expect.any(String) }]);
  const params = { id: (await mine())[0].id };
  expect((await ana.api('getListing', { params })).description).toBe('Seats six');
  await ana.api('deleteListing', { params });
});

test("a creator's figures outlast a reload, merge with another admin's, and ask about a clash", async ({
  app,
}) => {
  const [admin, maker] = [await app.admin(), await app.member('Maker')];
  const dates = { startsAt: '2020-01-01T00:00:00Z', endsAt: '2099-01-01T00:00:00Z' };
  const { id } = await admin.api('createProgramme', {
    body: { title: 'Menders', description: '', rules: '', status: 'open', ...dates },
  });
  await maker.api('joinProgramme', { params: { id } });
  const page = await admin.open(`/admin/programmes/${id}`);
  await button(page, /^Enter figures/).click();
  await input(page, 'Views').fill('1200');
  await page.reload();
  await button(page, /^Enter figures/).click();
  await expect(input(page, 'Views')).toHaveValue('1200');

  await admin.api('setCreatorRecord', {
    params: { id, memberId: maker.id },
    body: { metrics: { views: 7, sales: 3, referrals: 0 }, earnings: 0, currency: 'USD' },
  });
  await button(page, 'Save').click();
  await button(page, 'Replace it with mine').click();
  await expect(page.getByText('Figures saved')).toBeVisible();
  const { items } = await admin.api('listProgrammeParticipants', { params: { id }, query: {} });
  expect(items[0].record.metrics).toEqual({ views: 1200, sales: 3, referrals: 0 });
});

test('a proposed ad outlasts a reload and Back', async ({ app }) => {
  const page = await (await app.member('Ana')).open('/advertise');
  await button(page, 'Propose a banner').click();
  await input(page, 'Text').fill('Old lamps');
  for (const interrupt of [interruptions.back, interruptions.reload]) {
    await interrupt(page);
    await expect(input(page, 'Text')).toHaveValue('Old lamps');
  }
});

test('drafts that the first release left on a device open whole', async ({ app }) => {
  const ana = await app.member('Ana');
  const [portrait, cover] = [await ana.upload(await picture()), await ana.upload(await picture())];
  const photoIds = [{ key: 'a', id: cover.id, uri: cover.thumbUrl }];
  const draft = {
    title: 'Old lamp',
    type: 'product',
    category: 'home',
    price: '12',
    currency: 'GBP',
    description: 'Brass',
    photoIds,
  };
  const stores = {
    profileDraft: { edits: { bio: 'Typed before the upgrade', interests: ['Chess'] } },
    profilePhotoDraft: { picking: false, chosen: { photo: portrait } },
    listingDraft: { draft, lastCurrency: 'EUR' },
  };
  const localStorage = [
    { name: 'session.token', value: ana.token },
    { name: 'session.me', value: JSON.stringify(ana.me) },
    ...Object.entries(stores).map(([name, state]) => ({
      name: `account.${ana.id}.${name}`,
      value: JSON.stringify({ state, version: 0 }),
    })),
  ];
  const page = await app.visit('/profile/edit', {
    storageState: { cookies: [], origins: [{ origin: app.server.url, localStorage }] },
  });
  await button(page, 'Save').click();
  await expect.poll(() => ana.api('getMe')).toMatchObject({ ...stores.profileDraft.edits, photo: portrait });

  await page.goto('/listing/new');
  await button(page, 'Publish').click();
  await expect(page).toHaveURL(/listing\/[\da-f-]{36}$/);
  const params = { id: page.url().split('/').at(-1) };
  expect(await ana.api('getListing', { params })).toMatchObject({
    title: 'Old lamp',
    price: 1200,
    currency: 'GBP',
    photos: [cover.url],
  });
  await page.goto('/listing/new');
  await expect(input(page, 'Title')).toHaveValue('');
  await ana.api('deleteListing', { params });
});
