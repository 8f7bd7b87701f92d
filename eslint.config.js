const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer may import only the layers after it.
const layers = [
  ['app'],
  ['src/features'],
  ['src/components'],
  ['src/hooks'],
  ['src/sync'],
  ['src/db', 'src/api'],
  ['src/services', 'src/lib'],
];

const features = readdirSync(join(__dirname, 'src/features'));

const importZones = [
  ...layers.slice(1).map((layer, index) => ({
    target: layer,
    from: layers.slice(0, index + 1).flat(),
  })),
  ...features.map((name) => ({
    target: `src/features/${name}`,
    from: 'src/features',
    except: [name],
  })),
  { target: ['app', 'src'], from: ['dev', 'e2e', 'bench', 'src/testing'] },
];

const testFiles = ['**/*.test.{ts,tsx}', '**/testing/**', 'jest.setup.js'];

module.exports = defineConfig([
  expoConfig,
  {
    ignores: ['**/dist/', '**/.expo/', 'server/', 'dev/public/sqlite/', 'src/api/schema.d.ts'],
  },
  { linterOptions: { reportUnusedDisableDirectives: 'error' } },
  { files: ['*.js', 'dev/*.js'], languageOptions: { globals: globals.node } },
  { files: testFiles, languageOptions: { globals: globals.jest } },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['{app,src}/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: "CallExpression[callee.name='scheduleOnRN'] > :function:first-child",
          message: 'An inline function is created on the UI runtime; pass a reference instead.',
        },
        {
          selector: 'Literal[value=/—/], JSXText[value=/—/], TemplateElement[value.raw=/—/]',
          message: 'Copy uses no em dashes.',
        },
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Product code does not detect the browser; pass a stand-in from dev/ instead.',
        },
      ],
    },
  },
]);
