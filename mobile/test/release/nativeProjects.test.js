const { execFile } = require('node:child_process');
const fs = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { promisify } = require('node:util');
const plist = require('@expo/plist').default;
const { AndroidConfig } = require('expo/config-plugins');
const { dependencies } = require('../../package.json');

const APP = path.join(__dirname, '../..');
const MODULES = path.join(APP, '../node_modules');
const HOST = 'market.example.org';
const APP_ID = 'org.example.market';

// A copy, so that a developer's own ios and android folders are left alone.
const project = fs.mkdtempSync(path.join(tmpdir(), 'marketplace-native-'));
const read = (file) => fs.readFileSync(path.join(project, file), 'utf8');

const expo = (args, address) =>
  promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: project,
    env: {
      PATH: process.env.PATH,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: address,
      APP_ID,
    },
  });

beforeAll(async () => {
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    fs.cpSync(path.join(APP, name), path.join(project, name), { recursive: true });
  }
  fs.symlinkSync(MODULES, path.join(project, 'node_modules'));
  await expo(['prebuild', '--no-install'], `https://${HOST}`);
});

afterAll(() => fs.rmSync(project, { recursive: true }));

test('a release build refuses a plain-http server', async () => {
  await expect(expo(['config'], `http://${HOST}`)).rejects.toThrow('needs an https');
});

describe('iOS', () => {
  const FOLDER = 'ios/CommunityMarketplace';
  const info = () => plist.parse(read(`${FOLDER}/Info.plist`));
  const purposesIn = (language) =>
    Object.fromEntries(
      [...read(`${FOLDER}/Supporting/${language}.lproj/InfoPlist.strings`).matchAll(/(\w+) = "(.+)";/g)].map(
        ([, key, text]) => [key, text],
      ),
    );

  test('states a purpose for the camera, photos, location and motion, and for nothing else', () => {
    expect(Object.keys(info()).filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    expect(info().UIBackgroundModes).toBeUndefined();
  });

  test('states each purpose in English and in Spanish', () => {
    const purposes = Object.entries(info()).filter(([key]) => key.endsWith('UsageDescription'));
    expect(info().CFBundleLocalizations).toEqual(['en', 'es']);
    expect(purposesIn('en')).toEqual(Object.fromEntries(purposes));
    for (const [key, english] of purposes) {
      expect(purposesIn('es')[key]).toMatch(/\.$/);
      expect(purposesIn('es')[key]).not.toBe(english);
    }
  });

  test('adopts the scene life cycle', () => {
    const { UISceneConfigurations } = info().UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
    expect(read(`${FOLDER}/AppDelegate.swift`)).toContain('ExpoReactNativeFactoryProvider');
  });

  test("opens the server's links, and Google's answer under the bundle's scheme", () => {
    const entitlements = plist.parse(read(`${FOLDER}/CommunityMarketplace.entitlements`));
    expect(entitlements['com.apple.developer.associated-domains']).toEqual([`applinks:${HOST}`]);
    expect(info().CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(
      expect.arrayContaining(['communitymarketplace', APP_ID]),
    );
  });

  test('refuses plain http, on the local network too', () => {
    expect({ ...info().NSAppTransportSecurity }).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test('stays light', () => expect(info().UIUserInterfaceStyle).toBe('Light'));
});

describe('Android', () => {
  const MAIN = 'android/app/src/main';
  const manifestAt = async (file) => (await AndroidConfig.Manifest.readAndroidManifestAsync(file)).manifest;
  const manifest = () => manifestAt(path.join(project, MAIN, 'AndroidManifest.xml'));
  const attributes = (elements = []) => elements.map((element) => element.$);

  test("asks only for what the app uses, once its libraries' manifests are merged in", async () => {
    const ofLibraries = Object.keys(dependencies)
      .map((name) => path.join(MODULES, name, 'android/src/main/AndroidManifest.xml'))
      .filter(fs.existsSync);
    const manifests = await Promise.all([manifest(), ...ofLibraries.map(manifestAt)]);
    const entries = manifests.flatMap((each) => attributes(each['uses-permission']));
    const asked = new Set(entries.map((entry) => entry['android:name']));
    for (const entry of entries) if (entry['tools:node'] === 'remove') asked.delete(entry['android:name']);

    expect([...asked].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'INTERNET',
      'VIBRATE',
      // The camera needs it before Android 10.
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test("claims the app's paths on the server as verified links, and leaves the server's pages alone", async () => {
    const filters = (await manifest()).application[0].activity[0]['intent-filter'];
    const verified = attributes(filters.find(({ $ }) => $?.['android:autoVerify'] === 'true').data);
    const opens = (address) =>
      verified.some((link) =>
        address.startsWith(
          `${link['android:scheme']}://${link['android:host']}${link['android:pathPrefix']}`,
        ),
      );
    for (const page of ['/oauthredirect', '/listing/1', '/people/1', '/programme/1']) {
      expect(opens(`https://${HOST}${page}`)).toBe(true);
    }
    expect([`https://${HOST}/terms`, `http://${HOST}/listing/1`].filter(opens)).toEqual([]);
    expect(filters.flatMap(({ data }) => attributes(data))).toContainEqual({
      'android:scheme': 'communitymarketplace',
    });
  });

  test('refuses plain http', async () => {
    expect((await manifest()).application[0].$['android:usesCleartextTraffic']).toBe('false');
  });

  test('stays light, and offers English and Spanish', () => {
    expect(read(`${MAIN}/res/values/strings.xml`)).toMatch(/expo_system_ui_user_interface_style.*>light</);
    expect(read(`${MAIN}/res/xml/locales_config.xml`).match(/(?<=android:name=")\w+/g)).toEqual(['en', 'es']);
  });
});
