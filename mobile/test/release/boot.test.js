const fs = require('node:fs');
const path = require('node:path');
const { setTimeout: pause } = require('node:timers/promises');
const vm = require('node:vm');

/** Written by `npm run build:native:plain`: the release bundles as JavaScript, before Hermes compiles them. */
const BUNDLES = path.join(__dirname, '../../../.cache/native-plain/_expo/static/js');
const EMPTY_MODULE = /\)\s*\{\s*("use strict";)?\s*\}$/;

function bundleOf(platform) {
  const [file] = fs.readdirSync(path.join(BUNDLES, platform));
  return fs.readFileSync(path.join(BUNDLES, platform, file), 'utf8');
}

/** Metro puts an empty module in the place of each that is left out. This reports every use of one. */
function watchEmptyModules(phone, onError) {
  const watched = (_global, _require, _default, _all, module) => {
    module.exports = new Proxy(
      {},
      {
        get: (_, name) => name === '__esModule' || void onError(`${String(name)} is left out of the bundle`),
      },
    );
  };
  let define;
  Object.defineProperty(phone, '__d', {
    set(given) {
      define = given;
    },
    get: () =>
      define &&
      ((factory, ...rest) =>
        define(EMPTY_MODULE.test(String(factory).slice(0, 300)) ? watched : factory, ...rest)),
  });
}

/** Like `require`, but the file sees the phone's globals, and the objects that it makes are the phone's own. */
function loadInto(phone, name) {
  const loaded = {};
  vm.compileFunction(fs.readFileSync(require.resolve(name), 'utf8'), ['exports'], { parsingContext: phone })(
    loaded,
  );
  return loaded;
}

const wordsIn = (views) => views.flatMap(({ props, children }) => props.text ?? wordsIn(children));

/** Runs a bundle as a phone would, until it shows `awaited` or reports an error. */
async function launch(source, { platform, language, awaited }) {
  const errors = [];
  const timers = [];
  let views = [];
  const onError = (message) => errors.push(String(message));
  const timer = (start) => (step, ms) => timers.push(start(step, ms));
  const stop = (id) => clearTimeout(timers[id - 1]);
  const phone = vm.createContext({
    TextEncoder,
    queueMicrotask,
    setTimeout: timer(setTimeout),
    setInterval: timer(setInterval),
    requestAnimationFrame: timer(setTimeout),
    clearTimeout: stop,
    clearInterval: stop,
    cancelAnimationFrame: stop,
  });
  const onCommit = (committed) => (views = committed);
  Object.assign(
    phone,
    loadInto(phone, './nativeStandIns').nativeGlobals({ platform, language, onError, onCommit }),
  );
  loadInto(phone, '../hermes').removeWhatHermesLacks();
  watchEmptyModules(phone, onError);
  try {
    vm.runInContext(source, phone, { filename: `${platform}.bundle.js` });
    if (!errors.length)
      phone.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });
    const deadline = Date.now() + 30_000;
    while (!errors.length && !wordsIn(views).includes(awaited) && Date.now() < deadline) await pause(20);
    // Whatever the first screen starts has its turn too.
    await pause(300);
    return { words: wordsIn(views), errors };
  } finally {
    timers.forEach(clearTimeout);
  }
}

describe.each(['ios', 'android'])('the %s release bundle', (platform) => {
  test.each([
    ['en', 'Continue with Google'],
    ['es', 'Continuar con Google'],
  ])('boots to the sign-in screen on a phone set to %s', async (language, awaited) => {
    const { words, errors } = await launch(bundleOf(platform), { platform, language, awaited });
    expect(errors).toEqual([]);
    expect(words).toContain(awaited);
  });

  test('would fail here if it reached a module that is left out', async () => {
    const reaching = `${bundleOf(platform)}\n__d(function () {}, 'empty', []); __r('empty').SymbolView;`;
    const { errors } = await launch(reaching, { platform, language: 'en' });
    expect(errors).toEqual(['SymbolView is left out of the bundle']);
  });
});
