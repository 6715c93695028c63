const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const forbid = (files, group, message) => ({
  files: [`${files}/**/*.{ts,tsx}`],
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});
const ONE_WAY = 'Imports run one way: app → components → hooks → services → core.';
const above = ['@/app/**', '@/src/components/**', '@/src/hooks/**', '@/src/services/**'];

module.exports = defineConfig([
  expo,
  { ignores: ['dist*/**', 'android/**', 'ios/**', '.expo/**', 'test-results/**'] },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  forbid('src/components', above.slice(0, 1), ONE_WAY),
  forbid('src/hooks', above.slice(0, 2), ONE_WAY),
  forbid('src/services', above.slice(0, 3), ONE_WAY),
  forbid(
    'src/core',
    [...above, 'react*', '@react*/**', 'expo*', '@expo*/**', 'jotai*', 'nativewind'],
    'src/core is plain TypeScript, with no React or Expo in it.',
  ),
]);
