import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** Layers from the top down. A layer imports only the layers after it. */
const LAYERS = ['screens', 'components', 'hooks', 'context', 'services', 'domain'];

const DEVICE_MODULES = [
  '@d11/*',
  '@invertase/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@react-native-firebase/*',
  '@sayem314/*',
  'react-native-bootsplash',
  'react-native-file-access',
  'react-native-haptic-feedback',
  'react-native-keychain',
  'react-native-nitro-*',
  'react-native-permissions',
  'react-native-quick-*',
  'react-native-share',
  'react-native-vision-camera*',
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const BARREL_IMPORTS = ['lodash-es', 'date-fns'].map(name => ({
  name,
  message: 'Metro does not tree-shake: import by subpath.',
}));

function restrictImports(...group) {
  return { 'no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns: [{ group }] }] };
}

export default defineConfig(
  globalIgnores([
    '.cache',
    'build',
    'android',
    'ios',
    'server/.venv',
    'src/services/api/generated',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-x': importX, 'react-hooks': reactHooks },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  {
    files: ['App.tsx', '{src,dev,bench}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['App.tsx', 'src/**'],
    rules: {
      ...restrictImports(...DEVICE_MODULES),
      'no-console': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['src', 'App.tsx'], from: ['dev', 'bench', 'e2e', '__tests__'] },
            { target: 'src/domain', from: 'src/platform' },
            ...LAYERS.slice(1).map((layer, index) => ({
              target: `src/${layer}`,
              from: [...LAYERS.slice(0, index + 1), 'platform/native'].map(name => `src/${name}`),
            })),
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...[
          'TextDecoder',
          'ReadableStream',
          'structuredClone',
          'crypto',
          'Buffer',
          'document',
          'window',
        ].map(name => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ['src/{domain,services}/**'],
    rules: restrictImports('react', 'react-native*', ...DEVICE_MODULES),
  },
  { files: ['src/platform/native/**'], rules: restrictImports('react-native-web') },
);
