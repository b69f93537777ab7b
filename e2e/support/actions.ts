import type { EndpointName } from '@marketplace/contract';
import type { Locator, Page } from '@playwright/test';
import type { App, Member } from '.';

/** Brings the app to the last tap of an action. Gives that control, and what shows once the action has worked. */
type Arrange = (app: App, freshApp: () => Promise<App>) => Promise<[tap: Locator, done: Locator]>;

/** A row for each endpoint, or the reason why it has none. `endpoint: note` tells apart two rows for one endpoint. */
export type Actions = Partial<Record<EndpointName | `${EndpointName}: ${string}`, Arrange | string>>;

export const button = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true }).last();
export const inDialog = (page: Page, name: string | RegExp) => button(page.getByRole('dialog').last(), name);
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();

export async function press(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await button(page, name).click();
}

export async function fill(page: Page, fields: Record<string, string>) {
  for (const [name, text] of Object.entries(fields))
    await page.getByRole('textbox', { name }).first().fill(text);
}

export const listLamp = (seller: Member, title = 'Lamp') =>
  seller.api('createListing', {
    body: { title, type: 'product', category: 'home', price: 5000, currency: 'USD' },
  });
