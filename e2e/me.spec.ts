import { expect, expectAccessible, screenshot, test } from './support';

test('preferences reach the server or stay on the device, and outlive a restart', async ({ app }) => {
  const member = await app.member('Prefers Things');
  const page = await member.open('/me');
  await page.getByRole('button', { name: 'Preferences' }).click();
  await expectAccessible(page);
  await screenshot(page, 'preferences');

  for (const name of ['Hide me from Discover', 'Personalised ads', 'Notifications']) {
    await page.getByRole('switch', { name }).click();
  }
  await expect.poll(() => member.api('getMe')).toMatchObject({ discoverable: false, personalisedAds: false });
  await page.getByRole('radio', { name: 'Miles' }).click();
  await page.getByRole('radio', { name: 'Español' }).click();

  await page.reload();
  await expect(page.getByRole('radio', { name: 'Millas' })).toBeChecked();
  await expect(page.getByRole('switch', { name: 'Notificaciones' })).not.toBeChecked();
  await expect(page.getByRole('switch', { name: 'Ocultarme en Descubrir' })).toBeChecked();
  await expect(page.getByRole('switch', { name: 'Anuncios personalizados' })).not.toBeChecked();
});

test('a preference that could not be saved says so and moves back', async ({ app }) => {
  const page = await (await app.member('Lost Request')).open('/preferences');
  await page.route('**/api/me/preferences', (route) => route.abort());
  await page.getByRole('switch', { name: 'Personalised ads' }).click();
  await expect(page.getByRole('alert')).toContainText("Can't reach the server");
  await expect(page.getByRole('switch', { name: 'Personalised ads' })).toBeChecked();
});

test('signing out another device ends its session at once', async ({ app }) => {
  const member = await app.member('Two Devices');
  const other = await (await app.signIn(member.handle)).open('/');
  await expect(other.getByRole('tab', { name: 'Discover' })).toBeVisible();

  const page = await member.open('/devices');
  await expect(page.getByText('This device')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'devices');
  await page.getByRole('button', { name: /^Sign out ./ }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: /^Sign out ./ })).toHaveCount(0);
  await expect(other.getByText('This device was signed out')).toBeVisible();
});

test('a blocked member is listed and can be unblocked', async ({ app }) => {
  const [member, pest] = await Promise.all([
    app.member('Blocker'),
    app.member('Maximiliana Featherstonehaugh'),
  ]);
  await member.api('blockMember', { params: { memberId: pest.id } });
  const page = await member.open('/blocked');
  await expect(page.getByText(pest.name)).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'blocked');
  await page.setViewportSize({ width: 320, height: 568 });
  await expect(page.getByRole('button', { name: /^Unblock/ })).toBeInViewport({ ratio: 1 });

  await page.getByRole('button', { name: /^Unblock/ }).click();
  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();
  expect((await member.api('listBlocked')).items).toEqual([]);
});
