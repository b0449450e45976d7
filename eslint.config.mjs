import { readdirSync } from 'node:fs';
import path from 'node:path';

import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';
import typescript from 'typescript-eslint';

const [MOBILE, SERVER, DOMAIN] = ['apps/mobile', 'apps/server/src', 'packages/domain/src'];
const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const NODE_IN_MOBILE = [`${MOBILE}/*.{js,ts}`, `${MOBILE}/assets/**`];

const inRoot = (pattern) => path.join(import.meta.dirname, pattern);

/** Imports run from the first layer to the last, and never back. */
function layers(root, names) {
  return names.flatMap((lower, index) =>
    names.slice(0, index).map((higher) => ({
      target: inRoot(`${root}/${lower}`),
      from: inRoot(`${root}/${higher}`),
      message: `Imports run one way: ${names.join(' → ')}.`,
    })),
  );
}

const never = (target, from, message) => ({ target: inRoot(target), from: inRoot(from), message });

const SERVER_MODULES = [
  'system',
  'moderation',
  'changes',
  'profiles',
  'reports',
  'blocks',
  'orders',
  'offers',
  'notifications',
  'outcomes',
  'accounts',
  'idempotency',
  'marks',
  'events',
];

// A module with no place in the order could import, and be imported by, any other.
for (const entry of readdirSync(inRoot(`${SERVER}/modules`), { withFileTypes: true })) {
  if (entry.isDirectory() && !SERVER_MODULES.includes(entry.name)) {
    throw new Error(`Give the server's module "${entry.name}" its place in SERVER_MODULES.`);
  }
}

const ZONES = [
  ...layers(MOBILE, ['app', 'components', 'hooks', 'context', 'lib']),
  ...layers(SERVER, ['modules/*/*routes.ts', 'modules/*/*service.ts', 'modules/*/*queries.ts', 'db/**']),
  ...layers(`${SERVER}/modules`, SERVER_MODULES),
  never(`${SERVER}/modules/*.ts`, `${SERVER}/modules/*/*.ts`, 'What all modules share knows none of them.'),
  ...layers(SERVER, ['cli', 'app.ts', 'modules', 'db']),
  never(`${MOBILE}/components/ui/**`, `${MOBILE}/components/!(ui)/**`, 'Primitives know no feature.'),
  never(
    `${MOBILE}/{app,components}/**`,
    `${MOBILE}/lib/api/{index,transport}.ts`,
    'Only hooks and context call the API.',
  ),
  never(`${MOBILE}/**`, 'apps/server/**', 'The apps share only the domain package.'),
  never('apps/server/**', `${MOBILE}/**`, 'The apps share only the domain package.'),
  never('packages/**', 'apps/**', 'The domain depends on no app.'),
];

const NOT_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'toReversed' },
  { property: 'toSpliced' },
  ...Object.entries({
    Object: ['groupBy'],
    Map: ['groupBy'],
    crypto: ['randomUUID', 'getRandomValues', 'subtle'],
    AbortSignal: ['timeout', 'any'],
    Intl: ['RelativeTimeFormat', 'ListFormat', 'Locale', 'Segmenter', 'DisplayNames'],
  }).flatMap(([object, properties]) => properties.map((property) => ({ object, property }))),
].map((entry) => ({ ...entry, message: "Hermes, the phones' engine, does not have it." }));

const inStrings = (pattern, message) =>
  [`Literal[value=${pattern}]`, `TemplateElement[value.raw=${pattern}]`].map((selector) => ({
    selector,
    message,
  }));

const ONE_FAMILY = 'Android drops a custom font when it is given a weight. Use the family of that weight.';
const MIRRORED = 'Use start and end, which Arabic mirrors.';
const STYLE_TRAPS = [
  { selector: "Property[key.name='fontWeight']", message: ONE_FAMILY },
  { selector: 'Property[key.name=/^(margin|padding|border\\w*)(Left|Right)/]', message: MIRRORED },
  ...inStrings(/(^|[ :])-?([mp][lr]|left|right)-(\d|\[|px|auto|full)/, MIRRORED),
  ...inStrings(/(^|[ :])(border-[lr]|rounded-[tb]?[lr])($|[ -])/, MIRRORED),
  ...inStrings(/(^|[ :])(rtl|ltr):\w/, 'On phones these variants apply in both directions.'),
];

const FOR_AWAIT = {
  selector: 'ForOfStatement[await=true]',
  message: 'The types let any stream be iterated, but not every engine does. Use getReader().',
};

const STRAY_WRITE = {
  selector: "MemberExpression[object.name='api'][property.name='send']",
  message: 'Add it to lib/writes/kinds.ts, which settles it when no answer comes.',
};
/** The write path itself, and what the app sends by itself and may safely repeat. */
const MAY_SEND = ['lib/writes/index.ts', 'lib/push/index.ts', 'hooks/notifications/use-notifications.ts'];

const CLOCK = [
  "NewExpression[callee.name='Date'][arguments.length=0]",
  "[object.name='Date'][property.name='now']",
];

export default defineConfig(
  globalIgnores(['**/{dist,.cache,.expo,test-results,playwright-report}/', `${MOBILE}/{android,ios}/`]),
  expo,
  { files: ['**/*.{ts,tsx,mts}'], extends: [typescript.configs.recommended] },
  {
    languageOptions: { globals: globals.node },
    settings: {
      react: { version: '19.2' },
      'import/ignore': ['node_modules'],
      'import/resolver': { typescript: { project: inRoot(`${MOBILE}/tsconfig.json`) } },
    },
    rules: {
      // The type checker does these, and faster.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      // Metro takes assets by require(), and Jest's mocks need it.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: ZONES }],
    },
  },
  { files: [`${MOBILE}/test/**`], languageOptions: { globals: globals.jest } },
  { ignores: [`${MOBILE}/**`], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  {
    files: [`${MOBILE}/**/*.{ts,tsx}`],
    ignores: [...TESTS, ...NODE_IN_MOBILE],
    rules: {
      'no-restricted-properties': ['error', ...NOT_IN_HERMES],
      'no-restricted-syntax': ['error', ...STYLE_TRAPS, FOR_AWAIT, STRAY_WRITE],
    },
  },
  {
    files: MAY_SEND.map((file) => `${MOBILE}/${file}`),
    rules: { 'no-restricted-syntax': ['error', ...STYLE_TRAPS, FOR_AWAIT] },
  },
  {
    files: [`${DOMAIN}/**/*.ts`],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': ['error', ...NOT_IN_HERMES],
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(?!\\.|zod)', message: 'The domain needs only zod.' }] },
      ],
      'no-restricted-syntax': [
        'error',
        ...CLOCK.map((selector) => ({ selector, message: 'Take the time as an argument.' })),
      ],
    },
  },
);
