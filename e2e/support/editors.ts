import type { EndpointName } from '@marketplace/contract';
import type { Page } from '@playwright/test';
import type { App } from '.';
import type { Member } from './members';
import { picture } from './pictures';
import { profileForm } from './profile';

type Fields = Record<string, unknown>;

/** A record to edit, who edits it, and the screen that leads to its editor. */
interface Subject {
  editor: Member;
  path: string;
  read: () => Promise<Fields>;
  /** Changes it as a second device would. */
  change: (body: Fields) => Promise<unknown>;
  cleanUp?: () => Promise<unknown>;
}

export interface EditorRow {
  name: string;
  arrange: (app: App) => Promise<Subject>;
  /** The control on `path` that opens the editor. */
  opener: string;
  saves: EndpointName;
  /** A text input, and its name in the API. */
  field: { label: string; name: string };
  /** What the second device changes when it leaves that field alone. */
  elsewhere: Fields;
  /** The field holds a number. */
  numeric?: true;
  picture?: { choose: (page: Page) => Promise<void>; name: string };
}

async function pickWith(page: Page, button: string) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button, exact: true }).click();
  await (await chooser).setFiles(await picture());
}

const crop = (page: Page) => page.getByRole('button', { name: 'Use photo' }).click();

/** Every editor of the app. `editors.spec.ts` puts each through the same trials. */
export const EDITORS: EditorRow[] = [
  {
    name: 'profile',
    opener: 'Edit profile',
    saves: 'updateMe',
    field: { label: 'Bio', name: 'bio' },
    elsewhere: { interests: ['Chess', 'Hiking'] },
    picture: {
      name: 'photo',
      choose: async (page) =>
        profileForm(page)
          .pickFile(await picture())
          .then(() => crop(page)),
    },
    async arrange(app) {
      const editor = await app.member('Ana', { interests: ['Chess'] });
      return {
        editor,
        path: '/me',
        read: () => editor.api('getMe'),
        change: (body) => editor.api('updateMe', { body }),
      };
    },
  },
  {
    name: 'listing',
    opener: 'Edit listing',
    saves: 'updateListing',
    field: { label: 'Title', name: 'title' },
    elsewhere: { price: 900, currency: 'GBP' },
    picture: { name: 'photos', choose: (page) => pickWith(page, 'Add photos') },
    async arrange(app) {
      const editor = await app.member('Ana');
      const { id } = await editor.api('createListing', {
        body: { title: 'Desk', type: 'product', category: 'home', price: 2500, currency: 'EUR' },
      });
      const params = { id };
      return {
        editor,
        path: `/listing/${id}`,
        read: () => editor.api('getListing', { params }),
        change: (body) => editor.api('updateListing', { params, body }),
        cleanUp: () => editor.api('deleteListing', { params }),
      };
    },
  },
  {
    name: 'ad',
    opener: 'Edit',
    saves: 'updateAd',
    field: { label: 'Text', name: 'text' },
    elsewhere: { weight: 7 },
    picture: { name: 'photoId', choose: (page) => pickWith(page, 'Replace picture').then(() => crop(page)) },
    async arrange(app) {
      const editor = await app.admin();
      const { id: photoId } = await editor.upload(await picture({ width: 1200, height: 400 }));
      const words = { advertiser: 'Corner Bakery', text: 'Warm bread', altText: 'Loaves' };
      const { id } = await editor.api('createAd', {
        body: { ...words, link: 'example.com', photoId, state: 'draft' },
      });
      const params = { id };
      return {
        editor,
        path: `/admin/ads/${id}`,
        read: () => editor.api('getAdminAd', { params }),
        change: (body) => editor.api('updateAd', { params, body }),
        cleanUp: () => editor.api('setAdState', { params, body: { state: 'archived' } }),
      };
    },
  },
  {
    name: 'programme',
    opener: 'Edit programme',
    saves: 'editProgramme',
    field: { label: 'Title', name: 'title' },
    elsewhere: { status: 'closed' },
    async arrange(app) {
      const editor = await app.admin();
      const dates = { startsAt: '2030-01-01T09:00:30Z', endsAt: '2030-02-01T09:00:30Z' };
      const { id } = await editor.api('createProgramme', {
        body: { title: 'Spring makers', description: '', rules: '', status: 'open', ...dates },
      });
      const params = { id };
      const change = (body: Fields) => editor.api('editProgramme', { params, body });
      return {
        editor,
        path: `/admin/programmes/${id}`,
        read: () => editor.api('getAdminProgramme', { params }),
        change,
        cleanUp: () => change({ status: 'draft' }),
      };
    },
  },
  {
    name: 'community',
    opener: 'Community settings',
    saves: 'updateCommunity',
    field: { label: 'Welcome', name: 'welcome' },
    elsewhere: { name: 'Renamed elsewhere' },
    picture: { name: 'logo', choose: (page) => pickWith(page, 'Choose a logo') },
    async arrange(app) {
      const editor = await app.admin();
      const read = () => editor.api('getCommunity');
      const change = (body: Fields) => editor.api('updateCommunity', { body });
      await change({ currency: 'USD' });
      const cleanUp = () => change({ name: '', welcome: '', logoId: null, currency: null });
      return { editor, path: '/admin', read, change, cleanUp };
    },
  },
  {
    name: 'word filter',
    opener: 'Word filter',
    saves: 'updateWordFilter',
    field: { label: 'Words and phrases', name: 'words' },
    elsewhere: {},
    async arrange(app) {
      const editor = await app.admin();
      const change = (body: Fields) => editor.api('updateWordFilter', { body });
      return {
        editor,
        path: '/admin',
        read: () => editor.api('getWordFilter'),
        change,
        cleanUp: () => change({ words: '' }),
      };
    },
  },
  {
    name: 'point values',
    opener: 'Point values',
    saves: 'updatePointValues',
    field: { label: 'Joining a programme', name: 'programmeJoined' },
    numeric: true,
    elsewhere: { saleBuyer: 11 },
    async arrange(app) {
      const editor = await app.admin();
      const read = () => editor.api('getPointValues');
      const change = (body: Fields) => editor.api('updatePointValues', { body });
      const before = await read();
      return { editor, path: '/admin', read, change, cleanUp: () => change(before) };
    },
  },
];
