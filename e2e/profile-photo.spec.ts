import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { expect, expectAccessible, openTab, picture, screenshot, test } from './support';
import { openSetup } from './support/profile';

const uploaded = (page) =>
  page.waitForResponse((answer) => answer.url().endsWith('/api/photos') && answer.ok());

/** Red on the left and blue on the right once upright, but stored on its side as phones do. */
async function sidewaysPhoto(width, height) {
  const half = { create: { width: height, height: width / 2, channels: 3, background: 'red' } } as const;
  const buffer = await sharp({ create: { width: height, height: width, channels: 3, background: 'blue' } })
    .composite([{ input: half, gravity: 'south' }])
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  return { name: 'sideways.jpg', mimeType: 'image/jpeg', buffer };
}

async function savedPortrait(app, member) {
  const { photo } = await member.api('getMe');
  const bytes = Buffer.from(await (await fetch(app.server.url + photo.url)).arrayBuffer());
  const [red, , blue] = (await sharp(bytes).stats()).channels.map(({ mean }) => mean);
  return { width: photo.width, height: photo.height, red, blue };
}

test('a 48-megapixel photo is turned upright, framed with the buttons and sent small', async ({ app }) => {
  const { member, page, form } = await openSetup(app);
  await form.pickFile(await sidewaysPhoto(9800, 4900));
  await expect(page.getByRole('dialog', { name: 'Position your photo' })).toBeVisible({ timeout: 60_000 });
  await expectAccessible(page);
  await screenshot(page, 'crop');
  for (let press = 0; press < 6; press++) await form.button('Move right').click();
  await form.button('Use photo').click();
  await form.name.fill('Big Photo');
  await form.save.click();
  await expect(page).toHaveURL('/');

  const portrait = await savedPortrait(app, member);
  expect(portrait).toMatchObject({ width: 640, height: 640 });
  expect(portrait.red).toBeGreaterThan(240);
});

test('dragging frames the photo, and Edit profile can remove it', async ({ app }) => {
  const { member, page, form } = await openSetup(app);
  await form.pickFile(await sidewaysPhoto(1200, 600));
  await page.getByRole('img', { name: 'The part of the photo that will be kept' }).hover();
  await page.mouse.down();
  await page.mouse.move(0, 500, { steps: 10 });
  await page.mouse.up();
  await form.button('Use photo').click();
  await form.name.fill('Dragged');
  await form.save.click();
  await expect(page).toHaveURL('/');
  expect((await savedPortrait(app, member)).blue).toBeGreaterThan(240);

  await page.goto('/profile/edit');
  await form.portrait.click();
  await form.button('Remove photo').click();
  await form.save.click();
  await expect.poll(async () => (await member.api('getMe')).photo).toBeNull();
});

test('killed in the cropper, during the upload or after it, setup resumes with text and photo', async ({
  app,
}) => {
  const { member, page, form } = await openSetup(app);
  await form.name.fill('Interrupted');
  await form.interests.fill('Yoga, half typ');
  await form.pickFile(await picture());
  await expect(form.button('Use photo')).toBeVisible();
  await page.reload();

  await page.route('**/api/photos', () => undefined);
  await form.button('Use photo').click();
  await expect(page.getByRole('progressbar', { name: 'Uploading photo' })).toBeVisible();
  await screenshot(page, 'setup-uploading');
  await page.goto('about:blank');
  await page.unrouteAll();
  await Promise.all([uploaded(page), page.goto('/')]);
  await expect(page.getByRole('progressbar', { name: 'Uploading photo' })).toHaveCount(0);

  await page.reload();
  await expect(form.name).toHaveValue('Interrupted');
  await expect(form.tags).toHaveCount(1);
  await expect(form.interests).toHaveValue('half typ');
  await expect(form.portrait).toHaveAccessibleName('Change photo');
  await form.save.click();
  await expect(page).toHaveURL('/');
  expect((await member.api('getMe')).photo).toMatchObject({ width: 600, height: 600 });
});

test("a photo too large for the browser's storage is still in the cropper after a reload", async ({
  app,
}) => {
  const { member, page, form } = await openSetup(app);
  const raw = { width: 1400, height: 1400, channels: 3 } as const;
  const buffer = await sharp(randomBytes(raw.width * raw.height * raw.channels), { raw })
    .png()
    .toBuffer();
  await form.pickFile({ name: 'grain.png', mimeType: 'image/png', buffer });
  await expect(form.button('Use photo')).toBeVisible();
  await page.reload();

  await Promise.all([uploaded(page), form.button('Use photo').click()]);
  await form.save.click();
  await expect(page).toHaveURL('/');
  expect((await member.api('getMe')).photo?.width).toBeGreaterThan(500);
});

test('half a HEIC file is refused with the cause and the form is kept; the whole file is shown', async ({
  app,
}) => {
  const { member, page, form } = await openSetup(app);
  const buffer = await readFile('server/test/photos/corner.heic');
  const heic = { name: 'phone.heic', mimeType: 'application/octet-stream', buffer };
  await form.name.fill('Heic Owner');
  await form.pickFile({ ...heic, buffer: buffer.subarray(0, buffer.length / 2) });
  await expect(page.getByRole('alert')).toContainText('damaged or incomplete');
  await expect(form.name).toHaveValue('Heic Owner');
  await expectAccessible(page);
  await screenshot(page, 'setup-photo-refused');

  await form.pickFile(heic);
  await expect(form.portrait.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  await form.save.click();
  await expect(page).toHaveURL('/');
  expect((await member.api('getMe')).photo).not.toBeNull();
});

test('a failed upload never blocks saving, and Edit profile takes the photo up again', async ({ app }) => {
  const { member, page, form } = await openSetup(app);
  await page.route('**/api/photos', (route) => route.abort());
  await form.pickFile(await picture());
  await form.button('Use photo').click();
  await Promise.all([page.waitForRequest('**/api/photos'), form.button('Retry').click()]);
  await form.name.fill('No Photo Yet');
  await form.save.click();
  await expect(page.getByText("the photo didn't upload")).toBeVisible();
  expect(await member.api('getMe')).toMatchObject({ displayName: 'No Photo Yet', photo: null });

  await page.unrouteAll();
  await openTab(page, 'Me');
  await form.button('Edit profile').click();
  await form.save.click();
  await expect.poll(async () => (await member.api('getMe')).photo).not.toBeNull();
});

test('going offline keeps the form, and the photo goes up when the connection returns', async ({ app }) => {
  const { member, page, form } = await openSetup(app);
  await form.pickFile(await picture());
  await expect(form.button('Use photo')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText('Reconnecting…').first()).toBeVisible();
  await form.button('Use photo').click();
  await form.name.fill('Was Offline');
  await expect(page.getByText("The photo wasn't added")).toBeVisible();

  await Promise.all([uploaded(page), page.context().setOffline(false)]);
  await form.save.click();
  await expect(page).toHaveURL('/');
  expect(await member.api('getMe')).toMatchObject({ displayName: 'Was Offline', photo: { width: 600 } });
});

test('a cropper that cannot be fetched says so, and opens with the photo after a reload', async ({ app }) => {
  const { page, form } = await openSetup(app);
  await page.route('**/CropSheet-*.js', (route) => route.abort());
  await form.pickFile(await picture());
  await expect(page.getByRole('alert').filter({ hasText: "can't be framed right now" })).toBeVisible();

  await page.unrouteAll();
  await page.reload();
  await expect(page.getByRole('dialog', { name: 'Position your photo' })).toBeVisible();
});

test('a dark logo on a transparent ground stays legible through the cropper, in every format', async ({
  app,
}) => {
  const { page, form } = await openSetup(app);
  const mark = { create: { width: 100, height: 100, channels: 3, background: '#111' } } as const;
  const clear = { create: { width: 400, height: 400, channels: 4, background: '#0000' } } as const;
  for (const format of ['png', 'webp', 'gif', 'avif'] as const) {
    const buffer = await sharp(clear)
      .composite([{ input: mark }])
      .toFormat(format)
      .toBuffer();
    await form.pickFile({ name: `logo.${format}`, mimeType: `image/${format}`, buffer });
    await expect(form.button('Use photo')).toBeVisible();
    if (format === 'webp') await screenshot(page, 'crop-logo');
    const [answer] = await Promise.all([uploaded(page), form.button('Use photo').click()]);
    const stored = await page.request.get(app.server.url + (await answer.json()).url, {
      headers: { authorization: (await answer.request().allHeaders()).authorization },
    });
    const [{ min, mean }] = (await sharp(await stored.body()).stats()).channels;
    expect([format, min < 40, mean > 200]).toEqual([format, true, true]);
  }
});
