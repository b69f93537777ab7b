import { expect, expectAccessible, screenshot, test } from './support';
import { openSetup } from './support/profile';

test('Save asks for a town instead of a country, and which of several is meant', async ({ app }) => {
  const { member, page, form } = await openSetup(app);
  await form.name.fill('Vera Valenciana');
  await form.city.fill('UK');
  await form.save.click();
  await expect(page.getByRole('dialog', { name: /Which town in .UK/ })).toBeVisible();
  await form.button('Type the town').click();
  await expect(page.getByText('Distances need the name of a town')).toBeVisible();

  await form.city.fill('Valencia');
  await form.save.click();
  const question = page.getByRole('dialog', { name: /Which .Valencia/ });
  await expect(question).toContainText('GeoNames');
  await expectAccessible(page);
  await screenshot(page, 'which-town');
  await question.getByRole('button', { name: /Spain/ }).first().click();
  await expect(page).toHaveURL('/');
  expect(await member.api('getMe')).toMatchObject({ city: 'Valencia', geo: { lat: 39.47, lng: -0.38 } });

  await page.goto(`${app.server.url}/profile/edit`);
  await expect(page.getByText('Spain', { exact: true })).toBeVisible();
  await form.city.fill('Goa');
  await form.save.click();
  await form.button('Save as typed, without distances').click();
  await expect.poll(() => member.api('getMe')).toMatchObject({ city: 'Goa', cityId: null, geo: null });
});

test('"Use my location" follows a member who has moved, and offers the neighbours', async ({ app }) => {
  const geolocation = { latitude: 42.317, longitude: -83.035 };
  const { member, page, form } = await openSetup(app, { geolocation, permissions: ['geolocation'] });
  await form.button('Use my location').click();
  await expect(form.city).toHaveValue('Windsor');
  await expect(page.getByText('Ontario, Canada')).toBeVisible();
  await form.button('Undo').click();

  await page.context().setGeolocation({ latitude: 54.32, longitude: 10.07 });
  await form.button('Use my location').click();
  await expect(form.city).toHaveValue('Kiel');
  await form.button('Kronshagen').click();
  await screenshot(page, 'town-neighbours');
  await form.name.fill('Karla Kieler');
  await form.save.click();
  await expect(page).toHaveURL('/');
  expect(await member.api('getMe')).toMatchObject({ city: 'Kronshagen', geoFromDevice: true });
});

test("a town, a starter profession and a starter interest read in the reader's language", async ({ app }) => {
  const writer = await app.newcomer();
  const body = {
    displayName: 'Lola Londoner',
    city: 'London, UK',
    profession: 'Baker',
    interests: ['Music', 'Kites'],
  };
  const { id } = await writer.api('updateMe', { body });
  const reader = await app.member('Rita Reader');
  const page = await reader.open(`/people/${id}`, { locale: 'es-ES' });
  for (const words of ['Londres', 'Panadería', 'Música', 'Kites'])
    await expect(page.getByText(words).first()).toBeVisible();
});
