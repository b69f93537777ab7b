import { readFile } from 'node:fs/promises';
import { inviteProblems } from '@marketplace/contract';
import { require as requireTs } from 'tsx/cjs/api';
import {
  doubleTap,
  expect,
  expectAccessible,
  loseAnswer,
  picture,
  screenshot,
  slowNetwork,
  test,
} from './support';
import { startProduction } from './support/production';

// The app's package is not an ES module, so Playwright cannot import its words.
const [en, es] = ['en', 'es'].map((language) =>
  requireTs(`../mobile/src/shared/translations/${language}/index.ts`, import.meta.url),
);
const [SMALL, USUAL] = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
// The admin and the newcomers hold different phones, so two runs meet both sizes in both languages.
const RUNS = [
  { language: 'en', locale: 'en-GB', words: en, adminSize: USUAL, memberSize: SMALL },
  { language: 'es', locale: 'es-ES', words: es, adminSize: SMALL, memberSize: USUAL },
];
const NAME = 'Mercado de la Ribera';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const input = (page, name) => page.getByRole('textbox', { name, exact: true });
const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

for (const { language, locale, words, adminSize, memberSize } of RUNS) {
  test(`an operator takes an empty production server to a community (${language})`, async ({ openPage }) => {
    test.setTimeout(480_000);
    const { joining, common, profile, me, signIn } = words;
    const production = await startProduction(openPage);
    const visit = (name, path = '/', viewport = memberSize) =>
      production.visit(name, path, { locale, viewport });
    const enter = (page) => button(page, signIn.google).click();
    const save = (page) => button(page, common.save).click();
    const expectInside = (page) => expect(page.getByRole('tab', { name: me.tabs.market })).toBeVisible();
    async function look(page, name) {
      await expectAccessible(page);
      await screenshot(page, `${name}-${language}`);
    }

    try {
      await production.start();
      const admin = await visit('Olga Operator', '/', adminSize);
      let link;

      await test.step('the first admin follows the checklist', async () => {
        await enter(admin);
        await save(admin);
        await expectInside(admin);
        production.command('admin', 'grant', production.command('admin', 'find', 'Olga').split(' ')[0]);
        await admin.reload();
        await expect(button(admin, joining.steps.name)).toBeVisible();
        await look(admin, 'checklist');
        await button(admin, joining.steps.name).click();
        await input(admin, joining.settings.name).fill(NAME);
        const chooser = admin.waitForEvent('filechooser');
        await button(admin, joining.settings.chooseLogo).click();
        await (await chooser).setFiles(await picture());
        await input(admin, joining.settings.welcome).fill('Vecinos de la Ribera, bienvenidos.');
        await input(admin, joining.settings.contact).fill('hola@example.org');
        await input(admin, joining.settings.homeTown).fill('Zaragoza');
        await button(admin, /^Zaragoza/)
          .first()
          .click();
        await admin.getByRole('radio', { name: joining.settings.modes.approval }).click();
        await look(admin, 'settings');
        await loseAnswer(admin, 'updateCommunity');
        await doubleTap(button(admin, common.save));
        await expect(admin).toHaveTitle(NAME);

        await expect(button(admin, joining.steps.name)).toHaveCount(0);
        await button(admin, joining.steps.invite).click();
        await button(admin, joining.invites.new).click();
        await input(admin, joining.invites.maxUses).fill('1');
        await look(admin, 'new-invite');
        await doubleTap(button(admin, joining.invites.create));
        link = await admin.getByText(/^https:.*\/invite\//).innerText();
        await look(admin, 'invite');
      });

      await test.step('an invite survives the trip through Google and a lost answer', async () => {
        const page = await visit('Iván Invitado', link);
        await expect(page.getByRole('heading', { name: NAME })).toBeVisible();
        await expect(page).toHaveTitle(NAME);
        await expect(shown(page, joining.invite.valid)).toBeVisible();
        await look(page, 'sign-in');
        const opened = page.waitForEvent('popup');
        await page.getByRole('link', { name: signIn.terms }).click();
        const terms = await opened;
        await expect(terms.locator('body')).toContainText(language === 'es' ? 'Sé amable' : 'Be kind');
        await expect(terms.locator('body')).toContainText(new RegExp(`${NAME}[^]*hola@example.org`));
        await look(terms, 'terms');
        await terms.close();

        await page.reload();
        await loseAnswer(page, 'acceptInvite');
        await enter(page);
        await save(page);
        await expectInside(page);
        await expect(button(page, joining.steps.listing)).toBeVisible();
        await look(page, 'next-steps');
        await page.close();
        await admin.reload();
        await expect(shown(admin, 'Iván Invitado')).toBeVisible();
        await expect(shown(admin, joining.invites.states.used_up)).toBeVisible();
      });

      const [bakery, stranger] = [await visit('Panadería Sol', link), await visit('Rex Refused')];

      await test.step('a used-up invite says so, and two people apply', async () => {
        await expect(bakery.getByText(inviteProblems.used_up[language])).toBeVisible();
        await slowNetwork(bakery);
        await enter(bakery);
        await input(bakery, profile.note.label).fill('The bakery on the square');
        await bakery.getByRole('switch', { name: profile.business.label }).click();
        await input(bakery, profile.business.website).fill('www.example.org/pan');
        await input(bakery, profile.business.phone).fill('+34 976 00 00 00');
        await input(bakery, profile.business.openingHours).fill('L–S 7:00–14:00');
        await look(bakery, 'setup-business');
        await button(bakery, profile.note.send).click();
        await expect(shown(bakery, joining.waiting.title)).toBeVisible();
        await look(bakery, 'waiting');

        await enter(stranger);
        await button(stranger, profile.note.send).click();
        await expect(shown(stranger, joining.waiting.title)).toBeVisible();
        await stranger.goto('/market');
        await expect(stranger).toHaveURL('/waiting');
      });

      await test.step('one is approved and one refused, and neither reloads', async () => {
        await admin.goto('/admin/applications');
        const card = (name) => admin.getByRole('group', { name });
        await expect(card('Panadería Sol')).toContainText('The bakery on the square');
        await look(admin, 'applications');
        await doubleTap(button(card('Panadería Sol'), joining.applications.approve));
        await expectInside(bakery);

        await button(card('Rex Refused'), joining.applications.refuse).click();
        await input(admin, joining.applications.reason).fill('Neighbours only');
        await loseAnswer(admin, 'refuseApplication');
        await doubleTap(button(admin.getByRole('dialog'), joining.applications.refuse));
        await expect(shown(admin, joining.applications.empty.waiting)).toBeVisible();
        await expect(shown(stranger, 'Neighbours only')).toBeVisible();
        await look(stranger, 'refused');
        const download = stranger.waitForEvent('download');
        await button(stranger, joining.download.action).click();
        expect(await readFile(await (await download).path(), 'latin1')).toMatch(/^PK[^]*profile\.json/);
      });

      await test.step('the business is verified, and loses the badge by renaming', async () => {
        await admin.goto('/admin/members');
        const card = admin.getByRole('group', { name: 'Panadería Sol' });
        await button(card, /Panadería Sol/).click();
        await button(admin, words.admin.members.verify).click();
        await expect(shown(card, joining.badges.verified)).toBeVisible();

        await admin.goto('/');
        await button(admin, /Panadería Sol/).click();
        await expect(shown(admin, joining.badges.verified)).toBeVisible();
        await expect(button(admin, /example\.org\/pan/)).toBeVisible();
        await look(admin, 'business');

        await bakery.getByRole('tab', { name: me.tabs.me, exact: true }).click();
        await expect(shown(bakery, joining.badges.verified)).toBeVisible();
        await button(bakery, profile.editTitle).click();
        await expect(bakery.getByText(profile.name.verifiedHint)).toBeVisible();
        const longName = 'Hornodeleñaypasteleríaartesanadelaribera';
        await input(bakery, profile.name.label).fill(longName);
        await save(bakery);
        await expect(bakery).toHaveURL('/me');
        await expect(shown(bakery, joining.badges.verified)).toHaveCount(0);
        const { x, width } = await shown(bakery, longName).boundingBox();
        expect(x, 'a long name wraps').toBeGreaterThan(0);
        expect(x + width).toBeLessThan(memberSize.width);
        await look(bakery, 'me');
      });
    } finally {
      await production.remove();
    }
  });
}
