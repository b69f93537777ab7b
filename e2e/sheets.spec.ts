import { expect, screenshot, test } from './support';

test('a sheet follows a pull on its handle, and closes when pulled far enough', async ({ app }) => {
  const page = await (await app.member('Puller')).open('/market');
  await page.getByRole('button', { name: /^Filters/ }).click();
  const grip = page.getByTestId('sheet-grip');
  await grip.hover({ position: { x: 190, y: 10 } });
  await screenshot(page, 'sheet-handle');
  const { x, y } = await grip.boundingBox();
  const top = async () => Math.round((await grip.boundingBox()).y - y);

  await page.mouse.down();
  await page.mouse.move(x + 190, y + 30, { steps: 4 });
  await expect.poll(top).toBe(20);
  await page.mouse.up();
  await expect.poll(top).toBe(0);

  await grip.hover({ position: { x: 190, y: 10 } });
  await page.mouse.down();
  await page.mouse.move(x + 190, y + 160, { steps: 4 });
  await page.mouse.up();
  await expect(page.getByRole('dialog')).toBeHidden();
});
