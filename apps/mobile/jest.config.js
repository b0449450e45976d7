// Morocco's offset in the zone data of older phones. Half an hour after midnight there, UTC is still on yesterday.
process.env.TZ = 'Etc/GMT-1';

const NEEDS_COMPILING = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'lucide-react-native',
  'nativewind',
];

/** These reach no code that differs between the two phones, so one platform runs them. */
const SAME_ON_BOTH = [
  'browser-tabs',
  'lists',
  'live-updates',
  'random-trading',
  'sizes',
  'transport',
  'wording',
];

const FLOW = { syntax: 'flow', jsx: true, all: true, components: true, enums: true };

/** Native specs need Babel's codegen, and these two folders mock in ways that rely on its output. */
const BABEL_ONLY = 'NativeComponent\\.|/react-native/jest/|/datetimepicker/';

/** SWC compiles the other libraries, on which Babel would spend longer than the tests take. */
function swc(platform, parser) {
  const transform = {
    react: { runtime: 'automatic', importSource: 'nativewind' },
    optimizer: { simplify: false, globals: { envs: { EXPO_OS: JSON.stringify(platform) } } },
  };
  // React Native's lists rely on fields being assigned, not defined.
  const jsc = { parser, transform, assumptions: { setPublicClassFields: true } };
  const include = ['transform-arrow-functions', 'transform-class-properties', 'transform-class-static-block'];
  return ['@swc/jest', { swcrc: false, jsc, env: { targets: { node: '20' }, include } }];
}

function nativeProject(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [, { caller }] = preset.transform['\\.[jt]sx?$'];
  // Compiled for Hermes, as on a phone, except that React Native's mocks cannot wrap an arrow function.
  const babel = [
    'babel-jest',
    { caller: { ...caller, engine: 'hermes' }, plugins: ['@babel/plugin-transform-arrow-functions'] },
  ];
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/test'],
    testMatch: ['<rootDir>/test/{layer,screens}/*.test.{ts,tsx}'],
    transform: {
      [BABEL_ONLY]: babel,
      '/node_modules/.*\\.m?js$': swc(platform, FLOW),
      '/node_modules/.*\\.tsx?$': swc(platform, { syntax: 'typescript' }),
      ...preset.transform,
      '\\.[jt]sx?$': babel,
    },
    transformIgnorePatterns: [`/node_modules/(?!${NEEDS_COMPILING.join('|')})`],
    moduleNameMapper: {
      // Nothing under test uses Reanimated, yet expo-router's test helper would compile all of it.
      '\\.css$|^react-native-reanimated(/mock)?$': '<rootDir>/test/support/native/nothing.ts',
      '^(expo-sqlite|expo-secure-store|expo-network|expo-notifications|expo-background-task|expo-task-manager)$':
        '<rootDir>/test/support/native/$1.ts',
      ...preset.moduleNameMapper,
    },
    setupFiles: [
      ...preset.setupFiles,
      '<rootDir>/test/support/load-sqlite.js',
      '<rootDir>/test/support/hermes.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    // expo-router's test helper turns fake timers on, but the screens talk to a real server in real time.
    // Only hrtime is left to fake, because an empty list would mean all of them.
    fakeTimers: {
      doNotFake: ['Date', 'performance', 'nextTick', 'queueMicrotask'].concat(
        ...['Timeout', 'Interval', 'Immediate'].map((timer) => [`set${timer}`, `clear${timer}`]),
        ['requestAnimationFrame', 'cancelAnimationFrame'],
      ),
    },
  };
}

module.exports = {
  globalSetup: '<rootDir>/test/support/start-server.js',
  globalTeardown: '<rootDir>/test/support/stop-server.js',
  // It only ends a test that hangs: the first test of a file also compiles the app.
  testTimeout: 120_000,
  maxWorkers: 2,
  projects: [
    nativeProject('android'),
    { ...nativeProject('ios'), testPathIgnorePatterns: SAME_ON_BOTH.map((name) => `/layer/${name}\\.test`) },
    { displayName: 'build', roots: ['<rootDir>/test/build'], transform: { '\\.ts$': 'babel-jest' } },
  ],
};
