const SCREEN = { width: 390, height: 844, scale: 3, fontScale: 1 };
const SAFE_AREA = { insets: { top: 47, right: 0, bottom: 34, left: 0 }, frame: { x: 0, y: 0, ...SCREEN } };

/** Optional modules that libraries look for, and that this app is built without. */
const ABSENT = [
  'ExpoGo',
  'ExpoUpdates',
  'ExpoObserve',
  'ExpoAppMetrics',
  'EXDevLauncher',
  'NativePerformanceCxx',
  'PlatformLocalStorage',
  'RNC_AsyncSQLiteDBStorage',
];

/** A native object that has the given members, and does nothing when any other is called. */
const inert = (members = {}) =>
  new Proxy(members, {
    get: (known, name) => {
      if (name in known || typeof name === 'symbol' || name === 'then') return known[name];
      return name.endsWith('Async') ? async () => null : () => undefined;
    },
  });

const withConstants = (constants, members) => inert({ getConstants: () => constants, ...members });

/** React Native's own modules, and those of libraries that are written against it. */
function turboModules(platform, onError) {
  const modules = {
    PlatformConstants: withConstants({
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
      ...(platform === 'ios' ? { osVersion: '27.0', systemName: 'iOS' } : { Version: 36, Model: 'Pixel' }),
    }),
    DeviceInfo: withConstants({ Dimensions: { window: SCREEN, screen: SCREEN } }),
    SourceCode: withConstants({ scriptURL: 'file:///app/main.jsbundle' }),
    AppState: withConstants({ initialAppState: 'active' }),
    ExceptionsManager: inert({
      reportException: ({ message, stack }) =>
        onError([message, ...stack.map((call) => `${call.methodName}:${call.lineNumber}`)].join('\n')),
    }),
    NativeMicrotasksCxx: { queueMicrotask },
    IntentAndroid: inert({ getInitialURL: async () => null }),
    RNCSafeAreaContext: withConstants({ initialWindowMetrics: SAFE_AREA }),
    RNCNetInfo: inert({ getCurrentState: async () => ({ type: 'wifi', isConnected: true }) }),
    RNCAsyncStorage: inert({
      multiGet: (keys, done) =>
        done(
          null,
          keys.map((key) => [key, null]),
        ),
      multiSet: (_, done) => done(null),
      multiRemove: (_, done) => done(null),
    }),
  };
  return new Proxy(
    {},
    { get: (_, name) => (ABSENT.includes(name) ? null : (modules[name] ?? withConstants({}))) },
  );
}

function expoModules(language) {
  class EventEmitter {
    addListener = () => ({ remove() {} });
  }
  class SharedObject extends EventEmitter {}
  const modules = {
    ExponentConstants: { executionEnvironment: 'bare', manifest: { scheme: 'communitymarketplace' } },
    ExpoLocalization: { getLocales: () => [{ languageTag: language, languageCode: language }] },
    ExpoFontLoader: { getLoadedFonts: () => [] },
    ExpoAsset: { downloadAsync: async (uri) => uri },
    ExpoFetchModule: { NativeRequest: SharedObject, NativeResponse: SharedObject },
  };
  const find = (_, name) => {
    if (ABSENT.includes(name)) return undefined;
    return inert({ addListener: new EventEmitter().addListener, ...modules[name] });
  };
  return {
    EventEmitter,
    SharedObject,
    SharedRef: SharedObject,
    NativeModule: EventEmitter,
    modules: new Proxy({}, { get: find }),
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
  };
}

/** The renderer's native half. It keeps the tree of views that React commits. */
function fabric(onCommit) {
  const clone = (node, props, children) => ({
    ...node,
    props: { ...node.props, ...props },
    children: [...children],
  });
  let dispatch;
  return inert({
    registerEventHandler: (handler) => (dispatch = handler),
    createNode(_tag, type, _root, props, instance) {
      // Nothing is drawn until this view has been measured.
      if (type === 'RNCSafeAreaProvider') setTimeout(() => dispatch(instance, 'topInsetsChange', SAFE_AREA));
      return { type, props: { ...props }, children: [] };
    },
    cloneNodeWithNewProps: (node, props) => clone(node, props, node.children),
    cloneNodeWithNewChildren: (node, children = []) => clone(node, {}, children),
    cloneNodeWithNewChildrenAndProps: (node, props) => clone(node, props, []),
    appendChild: (parent, child) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set, child) => set.push(child),
    completeRoot: (_root, children) => onCommit(children),
  });
}

/** The globals that a phone's native side installs before the bundle runs. Nothing here reaches a network. */
exports.nativeGlobals = ({ platform, language, onCommit, onError }) => ({
  RN$Bridgeless: true,
  RN$LegacyInterop_UIManager_getConstants: () => ({}),
  RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
  RN$registerCallableModule() {},
  nativeModuleProxy: turboModules(platform, onError),
  nativeFabricUIManager: fabric(onCommit),
  __nativeComponentRegistry__hasComponent: () => true,
  expo: expoModules(language),
  // There is no UI thread, so what is sent to it only gets a handle.
  __workletsModuleProxy: new Proxy(
    {},
    { get: (_, name) => () => (name.startsWith('create') ? {} : undefined) },
  ),
  __reanimatedModuleProxy: inert({
    getStaticFeatureFlag: (name) => name === 'USE_SYNCHRONIZABLE_FOR_MUTABLES',
  }),
  nativePerformanceNow: () => Date.now(),
  nativeLoggingHook: (message, level) => level >= 3 && onError(message),
});
