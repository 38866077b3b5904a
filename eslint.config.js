const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** The layers of src/ that each layer may import, besides itself. */
const LAYER_DEPENDENCIES = {
  domain: [],
  data: ['domain'],
  theme: ['domain'],
  localization: ['domain'],
  hooks: ['domain', 'localization'],
  components: ['domain', 'hooks', 'localization', 'theme'],
  screens: ['components', 'domain', 'hooks', 'localization', 'navigation/routeParams.ts', 'theme'],
  navigation: ['components', 'domain', 'hooks', 'localization', 'screens', 'theme'],
};

const layerZones = Object.entries(LAYER_DEPENDENCIES).map(([layer, dependencies]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...dependencies].map((name) => `./${name}`),
  message: `The ${layer} layer may import only: ${[layer, ...dependencies].join(', ')}.`,
}));

const PLATFORM_PACKAGES = '^(react|expo|@expo|@react-native|@react-navigation|node:)';
const TEST_FILES = ['**/__tests__/**', 'test/**'];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'coverage', 'dev/.data', 'server', 'src/data/api/schema.ts'] },
  expoConfig,
  {
    rules: {
      // TypeScript checks these, and much faster.
      'import/namespace': 'off',
      'import/export': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['./src', './index.ts'], from: ['./dev', './scripts', './test'] }] },
      ],
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Hand fakes in from the dev entry.' }],
    },
  },
  {
    files: ['src/domain/**', 'src/data/**'],
    ignores: [...TEST_FILES, 'src/data/platform/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: PLATFORM_PACKAGES, message: 'Reach the platform through an adapter.' }] },
      ],
    },
  },
  {
    files: ['src/screens/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Alert', 'Button', 'Pressable', 'Text', 'TextInput', 'TouchableOpacity'],
          message: 'Screens take text and touch from src/components.',
        },
      ],
    },
  },
]);
