import { expect, expectAccessible, screenshot, test } from './support';

const DAY_MS = 86_400_000;
const inDays = (days: number) => new Date(Date.now() + days * DAY_MS).toISOString();

test('acceptance check 9: earnings appear once an admin makes the member eligible', async ({ app }) => {
  const [admin, member] = [await app.admin(), await app.member('Ines Creator')];
  await admin.api('createProgramme', {
    body: {
      title: 'Spring makers',
      description: 'Show the neighbourhood what you make.',
      rules: 'One post a week.',
      startsAt: inDays(-1),
      endsAt: inDays(30),
      status: 'open',
    },
  });

  const page = await member.open('/creators');
  await expect(page.getByRole('heading', { name: 'Spring makers' })).toBeVisible();
  await expect(page.getByText('Who is eligible')).toBeVisible();
  await expect(page.getByText(/Earnings|Earned|No records yet/)).toHaveCount(0);
  await expectAccessible(page);
  await screenshot(page, 'creators-member');

  const desk = await admin.open('/admin/members');
  await desk.getByRole('searchbox').fill('Ines Creator');
  await desk.getByRole('button', { name: /^Actions for .Ines Creator/ }).click();
  await desk.getByRole('button', { name: 'Make an eligible creator' }).click();
  await expect.poll(async () => (await member.api('getMe')).creatorEligible).toBe(true);

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Earnings' })).toBeVisible();
  await expect(page.getByText('No records yet')).toBeVisible();
});

test('an admin opens a programme, a creator joins, and sees the figures entered', async ({ app }) => {
  const [admin, creator] = [await app.admin(), await app.member('Noor Maker')];
  await admin.api('updateMemberStanding', { params: { id: creator.id }, body: { creatorEligible: true } });

  const desk = await admin.open('/admin/programmes');
  await desk.getByRole('button', { name: 'New programme' }).click();
  await desk.getByRole('textbox', { name: 'Title' }).fill('Repair stories');
  await desk.getByRole('textbox', { name: 'Description' }).fill('Film a repair from start to finish.');
  await desk.getByRole('textbox', { name: 'Terms' }).fill('Your own work only.');
  await desk.getByRole('radio', { name: 'Open' }).click();
  await desk.getByLabel('End', { exact: true }).fill('2020-01-01T09:00');
  await desk.getByRole('button', { name: 'Save' }).click();
  await expect(desk.getByText('Choose an end after the start')).toBeVisible();
  await expectAccessible(desk);
  await screenshot(desk, 'programme-editor');
  await desk.getByLabel('End', { exact: true }).fill(inDays(60).slice(0, 16));
  await desk.getByRole('button', { name: 'Save' }).click();
  await expect(desk.getByRole('link', { name: /Repair stories/ })).toBeVisible();
  await expectAccessible(desk);

  const page = await creator.open('/creators');
  const details = page.getByRole('button', { name: 'Details and terms' });
  await page.locator('div', { has: details, hasText: 'Repair stories' }).last().locator(details).click();
  await expect(page.getByText('Your own work only.')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'programme');
  await page.getByRole('button', { name: /^Join .Repair stories/ }).click();
  await expect(page.getByRole('heading', { name: 'Your record' })).toBeVisible();
  expect((await creator.api('getMe')).points).toBe(10);

  await desk.getByRole('link', { name: /Repair stories/ }).click();
  await desk.getByRole('button', { name: /Enter figures for .Noor Maker/ }).click();
  await desk.getByRole('textbox', { name: 'Views' }).fill('12.500');
  await desk.getByRole('textbox', { name: 'Sales' }).fill('1.5');
  await desk.getByRole('textbox', { name: 'Earned' }).fill('1.234,50');
  await desk.getByRole('button', { name: 'Save' }).click();
  await expect(desk.getByText('Use a whole number')).toBeVisible();
  await expectAccessible(desk);
  await screenshot(desk, 'programme-record');
  await desk.getByRole('textbox', { name: 'Sales' }).fill('15');
  await desk.getByRole('button', { name: 'Save' }).click();
  await expect(desk.getByText('12,500')).toBeVisible();
  await expectAccessible(desk);
  await screenshot(desk, 'programme-participants');

  await page.goto('/creators');
  await expect(page.getByText('$1,234.50')).toHaveCount(2);
  await expect(page.getByText('12,500')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'creators-eligible');
});
