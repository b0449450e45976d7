import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withMainApplication } from 'expo/config-plugins';
import { version } from '../../package.json';

/** The server takes the same setting, to name the app that may open its links. */
const IDENTIFIER = process.env.APP_ID || 'ma.poultrymarket.app';
/** Raise it for each upload to a store. */
const BUILD_NUMBER = 2;
const GREEN = '#117D39';
const NAMES = { ar: 'سوق الدواجن', fr: 'Marché Avicole', en: 'Poultry Market' };

/** Declared by the native template and by libraries for features that this app never calls. */
const UNUSED_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // WorkManager: work that shows a lasting notification.
  'android.permission.FOREGROUND_SERVICE',
  // expo-notifications: remote push and launcher badges.
  'com.google.android.c2dm.permission.RECEIVE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/**
 * Gradle and Xcode bundle a release through `expo export:embed --dev false`. A plain `expo export`
 * makes nothing that can be installed, so it may leave the address out, but not give an unsafe one.
 */
function needsSecureServer(command: string, address: string | undefined): boolean {
  if (/^export:embed .*--dev[ =]false|^run:\w+ .*release/i.test(command)) return true;
  const webOnly = /(-p|--platform)[ =]web\b/.test(command) && !/[ =](android|ios|all)( |$)/.test(command);
  return /^export( |$)/.test(command) && !webOnly && Boolean(address);
}

function checkServerAddress(): void {
  const address = process.env.EXPO_PUBLIC_API_URL;
  if (!needsSecureServer(process.argv.slice(2).join(' '), address)) return;
  if (address?.startsWith('https://') && URL.canParse(address) && !/\/api\/*$|[?#]/.test(address)) return;
  throw new Error(
    'A release for phones needs EXPO_PUBLIC_API_URL set to the https:// address of the server, without /api, ' +
      `such as https://market.example.org. It is ${address ? `"${address}"` : 'not set'}.`,
  );
}

checkServerAddress();

/** Phones hand a site's links to an app only over HTTPS. */
const LINKED_HOSTS = [process.env.EXPO_PUBLIC_API_URL ?? '']
  .filter((address) => address.startsWith('https://'))
  .map((address) => new URL(address).hostname);

/** OkHttp keeps a silenced HTTP/2 connection for every later request. Aborting an HTTP/1.1 request closes its own. */
const HTTP_1_ONLY = `
    com.facebook.react.modules.network.OkHttpClientProvider.setOkHttpClientFactory {
      com.facebook.react.modules.network.OkHttpClientProvider.createClientBuilder()
        .protocols(listOf(okhttp3.Protocol.HTTP_1_1))
        .build()
    }`;

const config: ExpoConfig = {
  name: NAMES.en,
  slug: 'poultry-market',
  scheme: 'poultry-market',
  version,
  orientation: 'portrait',
  // The app sets light or dark itself, which a fixed style here would forbid.
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    Object.entries(NAMES).map(([language, name]) => [
      language,
      { android: { app_name: name }, ios: { CFBundleDisplayName: name } },
    ]),
  ),
  android: {
    package: IDENTIFIER,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: GREEN,
    },
    // The last two let WorkManager finish a check for news, and take the checks up again after a reboot.
    permissions: [
      'INTERNET',
      'ACCESS_NETWORK_STATE',
      'POST_NOTIFICATIONS',
      'VIBRATE',
      'WAKE_LOCK',
      'RECEIVE_BOOT_COMPLETED',
    ],
    intentFilters: LINKED_HOSTS.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: ['/offer/', '/order/'].map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
    blockedPermissions: UNUSED_PERMISSIONS,
  },
  ios: {
    bundleIdentifier: IDENTIFIER,
    buildNumber: String(BUILD_NUMBER),
    associatedDomains: LINKED_HOSTS.length > 0 ? LINKED_HOSTS.map((host) => `applinks:${host}`) : undefined,
    config: { usesNonExemptEncryption: false },
  },
  web: { output: 'single', name: NAMES.ar, lang: 'ar', themeColor: GREEN, favicon: './assets/favicon.png' },
  plugins: [
    'expo-router',
    'expo-localization',
    'expo-background-task',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: GREEN }],
    ['expo-splash-screen', { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: GREEN }],
  ],
};

const withHttp1 = withMainApplication(config, (project) => {
  project.modResults.contents = project.modResults.contents
    .replace(HTTP_1_ONLY, '')
    .replace('super.onCreate()', `$&${HTTP_1_ONLY}`);
  return project;
});

// expo-notifications asks for remote push, which needs a paid certificate and is not used. Changes to
// the entitlements run in reverse order, so this one, added first, has the last word.
export default withEntitlementsPlist(withHttp1, (withEntitlements) => {
  delete withEntitlements.modResults['aps-environment'];
  return withEntitlements;
});
