// `expo prebuild --no-install` only fills in Expo's text templates. It needs no SDK and no network.
import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const repository = path.resolve(__dirname, '../../../..');
const scratch = mkdtempSync(path.join(tmpdir(), 'poultry-prebuild-'));
const app = path.join(scratch, 'apps/mobile');
const read = (file: string) => readFileSync(path.join(app, file), 'utf8');
const captures = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map((match) => match[1]);

function expo(command: string, address = '') {
  const env = { PATH: process.env.PATH, HOME: scratch, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const cli = path.join(repository, 'node_modules/expo/bin/cli');
  const { status, stdout, stderr } = spawnSync(process.execPath, [cli, ...command.split(' ')], {
    cwd: app,
    env: { ...env, EXPO_PUBLIC_API_URL: address },
    encoding: 'utf8',
  });
  return { status, output: stdout + stderr };
}

beforeAll(() => {
  const inApp = ['app.config.ts', 'package.json', 'assets'].map((file) => `apps/mobile/${file}`);
  for (const file of ['package.json', ...inApp]) {
    cpSync(path.join(repository, file), path.join(scratch, file), { recursive: true });
  }
  symlinkSync(path.join(repository, 'node_modules'), path.join(scratch, 'node_modules'));
  expect(expo('prebuild --no-install', 'https://market.example.org')).toMatchObject({ status: 0 });
});

afterAll(() => rmSync(scratch, { recursive: true, force: true }));

describe('the Android project', () => {
  const manifest = () => read('android/app/src/main/AndroidManifest.xml');
  const USED = [
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WAKE_LOCK',
  ].map((name) => `android.permission.${name}`);

  it('asks for six permissions', () => {
    expect(captures(manifest(), /<uses-permission android:name="([^"]+)"(?![^>]*"remove")/g)).toEqual(USED);
  });

  it("removes every other permission that an installed module's manifest would merge in", () => {
    const { stdout } = spawnSync(
      'find',
      ['.', '-maxdepth', '6', '-path', '*/android/src/main/AndroidManifest.xml'],
      {
        cwd: path.join(repository, 'node_modules'),
        encoding: 'utf8',
      },
    );
    const merged = stdout
      .trim()
      .split('\n')
      .map((file) => readFileSync(path.join(repository, 'node_modules', file), 'utf8'))
      .flatMap((text) => captures(text, /<uses-permission\s+android:name="([^"]+)"/g));
    const removed = captures(manifest(), /<uses-permission android:name="([^"]+)"[^>]*"remove"/g);

    expect(merged).toContain('android.permission.RECEIVE_BOOT_COMPLETED');
    expect(merged.filter((name) => !USED.includes(name) && !removed.includes(name))).toEqual([]);
  });

  it('backs nothing up, and allows plain http in debug builds only', () => {
    expect(manifest()).toContain('android:allowBackup="false"');
    expect(manifest()).toContain('android:dataExtractionRules="@xml/secure_store_data_extraction_rules"');
    expect(manifest()).not.toContain('usesCleartextTraffic');
    expect(read('android/app/src/debug/AndroidManifest.xml')).toContain(
      'android:usesCleartextTraffic="true"',
    );
  });

  it("opens its server's links to offers and orders", () => {
    const [filter] = captures(manifest(), /<intent-filter android:autoVerify="true"(.*?)<\/intent-filter>/gs);
    expect(
      captures(filter, /scheme="https" android:host="market.example.org" android:pathPrefix="([^"]+)"/g),
    ).toEqual(['/offer/', '/order/']);
  });

  it('keeps to HTTP/1.1 from before React Native loads', () => {
    expect(read('android/app/src/main/java/ma/poultrymarket/app/MainApplication.kt')).toMatch(
      /super.onCreate\(\).*setOkHttpClientFactory.*listOf\(okhttp3.Protocol.HTTP_1_1\).*loadReactNative\(this\)/s,
    );
  });

  it('has our identifier and notification icon', () => {
    expect(read('android/app/build.gradle')).toContain("applicationId 'ma.poultrymarket.app'");
    expect(manifest()).toContain('@drawable/notification_icon');
  });
});

describe('the iOS project', () => {
  const plist = () => read('ios/PoultryMarket/Info.plist');

  it("asks for no permission, only for its server's links and the checks for news", () => {
    const entitlements = read('ios/PoultryMarket/PoultryMarket.entitlements');
    expect(plist()).not.toContain('UsageDescription');
    expect(captures(entitlements, /<(?:key|string)>([^<]+)/g)).toEqual([
      'com.apple.developer.associated-domains',
      'applinks:market.example.org',
    ]);
    expect(plist()).toContain('<string>processing</string>');
    expect(plist()).toContain('com.expo.modules.backgroundtask.processing');
  });

  it('refuses plain http and lets the app choose light or dark', () => {
    expect(plist()).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
    expect(plist()).toMatch(/UIUserInterfaceStyle<\/key>\s*<string>Automatic/);
  });
});

it('has the Gradle properties that the manual sets, and no scene life cycle while it names Xcode 26', () => {
  const manual = readFileSync(path.join(repository, 'docs/phones.md'), 'utf8');
  const properties = captures(manual, /-P(?!android\.injected)([\w.]+=)/g);
  expect(properties).toHaveLength(2);
  for (const property of properties) expect(read('android/gradle.properties')).toContain(property);
  expect(manual.includes('Xcode 26')).toBe(
    !read('ios/PoultryMarket/Info.plist').includes('UIApplicationSceneManifest'),
  );
});

it('leaves right-to-left to the app on both platforms', () => {
  expect(
    read('ios/PoultryMarket/Info.plist') + read('android/app/src/main/res/values/strings.xml'),
  ).not.toMatch(/RTL/);
});

it.each([
  ['ar', 'سوق الدواجن'],
  ['fr', 'Marché Avicole'],
  ['en', 'Poultry Market'],
])('names the app in %s', (language, name) => {
  expect(read(`android/app/src/main/res/values-b+${language}/strings.xml`)).toContain(name);
  expect(read(`ios/PoultryMarket/Supporting/${language}.lproj/InfoPlist.strings`)).toContain(name);
});

const GRADLE_RELEASE =
  'export:embed --platform android --dev false --entry-file index.js --bundle-output out.js';

it.each([
  [GRADLE_RELEASE, ''],
  [GRADLE_RELEASE, 'http://market.example.org'],
  ['export --platform ios', 'http://market.example.org'],
  ['export --platform android', 'https://market.example.org/api'],
])('refuses `expo %s` with the address "%s"', (command, address) => {
  const { status, output } = expo(command, address);
  expect(output).toContain('needs EXPO_PUBLIC_API_URL set to the https:// address');
  expect(status).not.toBe(0);
});
