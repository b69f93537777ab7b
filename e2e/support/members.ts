import { randomUUID } from 'node:crypto';
import type { Endpoints, RequestOf } from '@marketplace/contract';
import type { BrowserContextOptions, Page } from '@playwright/test';
import { apiCaller } from './api';
import type { TestServer } from './server';

type Profile = RequestOf<Endpoints['updateMe']>['body'];
export type OpenPage = (path: string, options: BrowserContextOptions) => Promise<Page>;
export type Member = Awaited<ReturnType<ReturnType<typeof membersOf>['signIn']>>;

/** Ways to get a signed-in account on one server, through the sign-in stand-in. */
export function membersOf(server: TestServer, openPage: OpenPage) {
  /** With no profile, the account is left where a first sign-in leaves it. */
  async function signIn(handle: string, profile?: Profile) {
    const { token, user } = await apiCaller(server.url).api('signIn', {
      body: { idToken: `local:${handle}` },
    });
    const { api, upload } = apiCaller(server.url, token);
    const me = profile ? await api('updateMe', { body: profile }) : user;

    /** Opens the app on a device of its own, already signed in. */
    async function open(path = '/', options: BrowserContextOptions = {}) {
      const localStorage = [
        { name: 'session.token', value: token },
        { name: 'session.me', value: JSON.stringify(await api('getMe')) },
      ];
      const storageState = { cookies: [], origins: [{ origin: server.url, localStorage }] };
      return openPage(path, { baseURL: server.url, storageState, ...options });
    }

    return { id: me.id, name: me.displayName, handle, token, me, api, upload, open };
  }

  const newHandle = () => randomUUID().slice(0, 8);

  return {
    signIn,
    member: (displayName: string, profile: Profile = {}) => signIn(newHandle(), { displayName, ...profile }),
    newcomer: () => signIn(newHandle()),
    /** The same account with a session of its own, to call the API or open the app with. */
    secondDevice: ({ handle }: { handle: string }) => signIn(handle),
    admin: () => signIn('admin', { displayName: 'Admin' }),
    /** Opens the app on a device where nobody is signed in. */
    visit: (path = '/', options: BrowserContextOptions = {}) =>
      openPage(path, { baseURL: server.url, ...options }),
  };
}
