import { expect, expectAccessible, openTab, screenshot, test } from './support';
import { openSetup, profileForm } from './support/profile';

const FAMILY = '👨‍👩‍👧‍👦';
const COMPLETE = { profession: 'Baker', city: 'Lisbon', interests: ['Yoga'] };

test('acceptance check 1: a first sign-in opens setup, a name opens Discover, and a complete profile earns 20 points', async ({
  freshApp,
}) => {
  const page = await (await freshApp()).visit('/');
  const form = profileForm(page);
  await form.button('Continue with Google').click();
  await expect(page.getByRole('heading', { name: 'Set up your profile' })).toBeVisible();
  await expect(form.button('Add Music')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'setup');

  await form.name.fill('Ana María');
  await form.save.click();
  await expect(page.getByRole('tab', { name: 'Discover' })).toHaveAttribute('aria-selected', 'true');

  await openTab(page, 'Me');
  await form.button('Finish my profile').click();
  await form.profession.fill('elec');
  await form.button('Electrician').click();
  await form.city.fill('sao paulo');
  await expect(form.cities.first()).toContainText('São Paulo');
  await expectAccessible(page);
  await screenshot(page, 'edit-city');
  await form.cities.first().click();
  await form.button('Add Music').click();
  await expect(page.getByText('All set: save to earn 20 points')).toBeVisible();
  await form.save.click();

  await expect(page.getByTestId('celebration')).toContainText('+20 points');
  await expect(page).toHaveURL('/me');
  await expect(page.getByTestId('celebration')).toHaveCount(0);
  await expect(page.getByRole('main').getByText('20 points').filter({ visible: true })).toBeVisible();
  await expect(form.button('Finish my profile')).toHaveCount(0);
});

test('Save pressed four times, then a field cleared and filled again, is one profile and one award', async ({
  app,
}) => {
  const { member, page, form } = await openSetup(app, { reducedMotion: 'reduce' });
  const saves = [];
  page.on('request', (request) => request.method() === 'PATCH' && saves.push(request));
  await form.name.fill('Four Taps');
  await form.profession.fill('Baker');
  await form.city.fill('Nowhereville');
  await expect(page.getByText("We don't know this place")).toBeVisible();
  await form.interests.fill('Left in the input');
  await form.save.evaluate((save: HTMLElement) => [1, 2, 3, 4].forEach(() => save.click()));

  await expect(page.getByTestId('celebration')).toContainText('+20 points');
  await expect(page).toHaveURL('/');
  expect(saves).toHaveLength(1);
  expect(await member.api('getMe')).toMatchObject({
    city: 'Nowhereville',
    geo: null,
    interests: ['Left in the input'],
    points: 20,
  });

  await openTab(page, 'Me');
  for (const profession of ['', 'Chef']) {
    await form.button('Edit profile').click();
    await form.profession.fill(profession);
    if (profession)
      await expect(
        page.getByText('Complete your profile', { exact: true }).filter({ visible: true }),
      ).toBeVisible();
    await form.save.click();
    await expect(page).toHaveURL('/me');
  }
  await expect(page.getByTestId('celebration')).toHaveCount(0);
  expect(await member.api('getMe')).toMatchObject({ profession: 'Chef', points: 20 });
});

test('a name is counted, refused and cleaned as the server does it', async ({ app }) => {
  const { member, page, form } = await openSetup(app);
  for (const [name, message] of [
    ['\u200b\u200b', 'Fill in this field'],
    ['\u2800\u2800', 'Fill in this field'],
    ['A', 'Use at least 2 characters'],
    [FAMILY.repeat(41), 'Use at most 40 characters'],
  ]) {
    await form.name.fill(name);
    await form.save.click();
    await expect(form.name).toHaveAccessibleDescription(message);
    await expect(form.name).toBeFocused();
    await expect(form.name).toHaveValue(name);
  }
  await expectAccessible(page);
  await screenshot(page, 'setup-refused');

  await form.name.fill(FAMILY.repeat(40));
  await expect(page.getByRole('img', { name: '40 of 40 characters' })).toBeVisible();
  await form.save.click();
  await expect(page).toHaveURL('/');
  expect((await member.api('getMe')).displayName).toBe(FAMILY.repeat(40));

  await openTab(page, 'Me');
  for (const [typed, saved = typed] of [
    ['O’Neil'],
    ['李明'],
    ['علی\u200cرضا'],
    ['  Ana   María ', 'Ana María'],
  ]) {
    await form.button('Edit profile').click();
    await form.name.fill(typed);
    await form.save.click();
    await expect(page).toHaveURL('/me');
    expect((await member.api('getMe')).displayName).toBe(saved);
  }
});

test('right-to-left text and direction overrides leave the words around them in order', async ({ app }) => {
  const { page, form } = await openSetup(app);
  await form.name.fill('Ann\u202e');
  await expect.poll(() => page.getByText(/^Ann/).textContent()).toBe('Ann');

  await form.name.fill('ليلى حداد');
  await form.interests.fill('طبخ,');
  await form.interests.fill('طبخ');
  const sentence = page.getByText('You already have');
  await expect(sentence).toHaveCSS('direction', 'ltr');
  expect(await sentence.textContent()).toBe('You already have \u2068طبخ\u2069');
  await screenshot(page, 'setup-rtl');
});

test('interests merge their variants, split a pasted list and stop at ten', async ({ app }) => {
  const { member, page, form } = await openSetup(app);
  for (const variant of ['Yoga', 'yoga ', '#yoga']) {
    await form.interests.fill(variant);
    await form.interests.press('Enter');
  }
  await expect(form.tags).toHaveCount(1);
  await expect(form.interests).toBeFocused();

  await form.interests.fill('b1, b2, b3, b4, b5, b6, b7, b8, b9, eleventh,');
  await expect(form.tags).toHaveCount(10);
  await expect(form.interests).toHaveValue('eleventh');
  await expect(form.interests).toHaveAccessibleDescription('Add at most 10');
  await screenshot(page, 'setup-interests');

  await form.button('Remove b1').click();
  await form.name.fill('Ten Tags');
  await form.save.click();
  await expect(page).toHaveURL('/');
  expect((await member.api('getMe')).interests).toEqual('Yoga b2 b3 b4 b5 b6 b7 b8 b9 eleventh'.split(' '));
});

test('cities are found in any script, and namesakes are told apart', async ({ app }) => {
  const { member, page, form } = await openSetup(app);
  for (const [typed, first] of [
    ['MÜNCHEN', /Munich|München/],
    ['Улаанбаатар', /Ulan Bator|Ulaanbaatar/],
    ['bombay', /Mumbai/],
    ['Springfield', /Springfield/],
  ] as const) {
    await form.city.fill(typed);
    await expect(form.cities.first()).toContainText(first);
  }
  await form.cities.filter({ hasText: 'Illinois' }).click();
  await form.name.fill('Homer');
  await form.save.click();
  await expect(page).toHaveURL('/');
  expect((await member.api('getMe')).geo).toEqual({ lat: 39.8, lng: -89.64 });
});

test('"Use my location" fills in the nearest city, sends only a rounded position and can be undone', async ({
  app,
}) => {
  const geolocation = { latitude: 41.157944, longitude: -8.629105 };
  const { member, page, form } = await openSetup(app, { geolocation, permissions: ['geolocation'] });
  await form.city.fill('Typed first');
  const asked = page.waitForRequest('**/cities/nearest');
  await form.button('Use my location').click();
  expect((await asked).headers()['x-near']).toBe('41.16,-8.63');
  await expect(form.city).toHaveValue('Porto');
  await screenshot(page, 'setup-located');
  await form.button('Undo').click();
  await expect(form.city).toHaveValue('Typed first');

  await form.button('Use my location').click();
  await expect(form.city).toHaveValue('Porto');
  await form.name.fill('Located');
  await form.save.click();
  await expect(page).toHaveURL('/');
  expect(await member.api('getMe')).toMatchObject({ geo: { lat: 41.16, lng: -8.63 }, geoFromDevice: true });

  await page.goto('/profile/edit');
  await form.button('Use only the city').click();
  await form.save.click();
  await expect.poll(() => member.api('getMe')).toMatchObject({ city: 'Porto', geoFromDevice: false });
});

test('A finishes setup and signs out; B gets setup with nothing of A', async ({ app }) => {
  const { page, form } = await openSetup(app);
  await form.name.fill('First Person');
  await form.save.click();
  await openTab(page, 'Me');
  await form.button('Edit profile').click();
  await form.bio.fill('A private draft');
  await page.goto('/me');
  await form.button('Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await form.button('New member').click();
  await expect(page).toHaveURL('/setup');
  await expect(form.bio).toHaveValue('');
  await expect(form.name).not.toHaveValue('First Person');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/First Person|private draft/);
});

test('at 320×568 less a keyboard, with doubled text and the bio focused, Save works on the first tap', async ({
  app,
}) => {
  const { member, page, form } = await openSetup(app, {
    viewport: { width: 320, height: 568 - 260 },
    hasTouch: true,
  });
  await form.name.fill('Small Phone');
  await expect(form.button('Add Music')).toBeAttached();
  await page.locator('[dir="auto"]:not([aria-hidden]), input, textarea').evaluateAll((texts) => {
    for (const text of texts.filter((node) => !node.closest('[aria-hidden]'))) {
      text.style.fontSize = `${parseFloat(getComputedStyle(text).fontSize) * 2}px`;
      text.style.lineHeight = '1.4';
    }
  });
  await screenshot(page, 'setup-large');
  await form.bio.fill('Typed with the keyboard open');

  await expect(form.bio).toBeInViewport();
  await expect(form.save).toBeInViewport({ ratio: 1 });
  await expect.poll(() => page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  await form.save.tap();
  await expect(page).toHaveURL('/');
  expect((await member.api('getMe')).bio).toBe('Typed with the keyboard open');
});

test('Edit profile keeps a draft until it is discarded, and saves only what changed', async ({ app }) => {
  const ana = await app.member('Ana', COMPLETE);
  const page = await ana.open('/me');
  const form = profileForm(page);
  await form.button('Edit profile').click();
  await form.bio.fill('Dropped');
  await form.button('Back').click();
  await form.button('Edit profile').click();
  await expect(form.bio).toHaveValue('Dropped');
  await form.button('Discard').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(form.bio).toHaveValue('');
  await page.getByRole('switch', { name: 'Show me in Discover' }).press(' ');
  await page.reload();
  await expect(page.getByText('Your unsaved changes are back.')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'edit');

  await ana.api('updateMe', { body: { profession: 'Changed elsewhere' } });
  await form.save.click();
  await expect(page.getByText('Profile saved')).toBeVisible();
  expect(await ana.api('getMe')).toMatchObject({ discoverable: false, profession: 'Changed elsewhere' });
});

test('a dismissed checklist stays away', async ({ app }) => {
  const page = await (await app.member('Unfinished')).open('/me');
  const form = profileForm(page);
  await form.button('Hide the profile checklist').click();
  await page.reload();
  await expect(form.button('Edit profile')).toBeVisible();
  await expect(form.button('Finish my profile')).toHaveCount(0);
});
