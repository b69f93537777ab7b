import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { screen } from 'expo-router/testing-library';
import { closeApp, go, openApp, ROUTES, setLanguage, settle } from './device';
import { answers } from './network';
import { startServer } from './realServer';
import { setScene } from './scene';

const routes = readdirSync(ROUTES, { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => file.replace(/(\/index)?\.tsx$/, ''))
  // It only leads on to another screen, which joining.test.js follows.
  .filter((route) => route !== 'invite/[code]');

/** For routes that take what they show from the query. */
const QUERIES = { '(admin)/admin/advertiser': '?name=Corner Bakery' };

let server;
/** One for each stage of the session. A route is opened by the first whom the app lets in. */
let visitors;
/** What fills a dynamic segment, by the folder that holds it. Any other gets an id that the server does not know. */
let samples;

beforeAll(async () => {
  server = await startServer();
  const [admin, newcomer, leaver] = await Promise.all([
    server.signIn('admin'),
    server.signIn('newcomer'),
    server.signIn('leaver', { displayName: 'Leaver' }),
  ]);
  await leaver.api('requestDeletion');
  samples = await setScene(server, admin);
  await admin.api('updateCommunity', { body: { joining: 'approval' } });
  const applicant = await server.signIn('applicant', { displayName: 'Applicant' });
  visitors = [admin, undefined, newcomer, leaver, applicant];
});

afterAll(() => server.stop());
afterEach(closeApp);

function addressOf(route) {
  const segments = route.split('/').filter((segment) => !segment.startsWith('('));
  const filled = segments.map((segment, at) =>
    segment.startsWith('[') ? (samples[segments[at - 1]] ?? randomUUID()) : segment,
  );
  return `/${filled.join('/')}${QUERIES[route] ?? ''}`;
}

async function open(route) {
  for (const visitor of visitors) {
    const app = await openApp(addressOf(route), visitor);
    // A phone keeps some links from the router, such as Google's answer.
    if (app.getSegments().join('/') !== route) await go(addressOf(route));
    if (app.getSegments().join('/') === route) return;
    await closeApp();
  }
  throw new Error(`Nobody can open ${route}`);
}

const wordsShown = () =>
  screen.getAllByText(/\S/).flatMap(({ children }) => children.filter((child) => typeof child === 'string'));

test.each(routes)('%s renders in English and in Spanish', async (route) => {
  await setLanguage('en');
  await open(route);
  const english = wordsShown();
  await setLanguage('es');
  await settle();
  expect(wordsShown()).not.toEqual(english);

  const folder = /([\w-]+)\/\[/.exec(route)?.[1];
  const firstFault = folder && !samples[folder] ? 500 : 400;
  expect(answers.filter(({ status }) => status >= firstFault)).toEqual([]);
});
