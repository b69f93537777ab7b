import type { BrowserContextOptions, Page } from '@playwright/test';
import type { App } from '.';

/** The parts of the profile form, on setup and on Edit profile alike. */
export function profileForm(page: Page) {
  const input = (name: string) => page.getByRole('textbox', { name, exact: true });
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const portrait = button(/^(Add a|Change) photo$/);

  async function pickFile(file: { name: string; mimeType: string; buffer: Buffer }) {
    const hasMenu = (await portrait.getAttribute('aria-label')) === 'Change photo';
    const chooser = page.waitForEvent('filechooser');
    await portrait.click();
    if (hasMenu) await button('Choose from library').click();
    await (await chooser).setFiles(file);
  }

  return {
    name: input('Display name'),
    profession: input('Profession'),
    city: input('City'),
    interests: input('Interests'),
    bio: input('Bio'),
    save: button('Save'),
    cities: page.getByRole('group', { name: 'Suggested cities' }).getByRole('button'),
    tags: page.getByRole('group', { name: 'Your interests' }).getByRole('button'),
    portrait,
    button,
    pickFile,
  };
}

export async function openSetup(app: App, options?: BrowserContextOptions) {
  const member = await app.newcomer();
  const page = await member.open('/setup', options);
  return { member, page, form: profileForm(page) };
}
