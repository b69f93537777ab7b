import { randomUUID } from 'node:crypto';
import { expect, expectAccessible, screenshot, test } from './support';

const DEAD_ENDS = [
  { route: 'chat', title: "This chat isn't available", action: 'Go to Chats', leadsTo: '/chats' },
  {
    route: 'escrow',
    title: "This transaction isn't available",
    action: 'My transactions',
    leadsTo: '/transactions',
  },
  {
    route: 'programme',
    title: "This programme isn't available",
    action: 'See all programmes',
    leadsTo: '/creators',
  },
];

for (const { route, title, action, leadsTo } of DEAD_ENDS) {
  test(`a link to a missing ${route} says so and offers a way on`, async ({ app }) => {
    const member = await app.member('Link Follower');
    const page = await member.open(`/${route}/${randomUUID()}`);
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await expectAccessible(page);
    await screenshot(page, `missing-${route}`);
    await page.getByRole('button', { name: action }).click();
    await expect(page).toHaveURL(leadsTo);
  });
}
