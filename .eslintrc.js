const sharedDirectories = [
  'api',
  'components',
  'forms',
  'hooks',
  'i18n',
  'services',
  'state',
  'theme',
  'utils',
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  // The import plugin cannot parse React Native's Flow source.
  settings: {'import/ignore': ['node_modules']},
  ignorePatterns: ['android/', 'ios/', 'build/', 'dist/', 'server/', 'src/api/schema.ts'],
  rules: {
    'no-void': ['error', {allowAsStatement: true}],
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          {
            target: ['./index.js', './src/**/!(*.test).{ts,tsx}', './web/**/!(*.test).{ts,tsx}'],
            from: ['./dev', './test'],
            message: 'Production code must not import dev/ or test/.',
          },
          {
            target: sharedDirectories.map(name => `./src/${name}/**/!(*.test).{ts,tsx}`),
            from: './src/features',
            message: 'Shared modules must not import a feature.',
          },
          {
            target: ['./src/!(services)/**/!(*.test).{ts,tsx}', './web/**'],
            from: './src/services/native',
            message: 'Only a phone entry point constructs native services.',
          },
        ],
      },
    ],
    'no-restricted-imports': [
      'error',
      {name: 'date-fns', message: 'Metro does not tree-shake: import date-fns/<function>.'},
      {name: '@mdi/js', message: 'Import theme/icons.generated, then run npm run generate:icons.'},
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {'@typescript-eslint/no-explicit-any': 'error', 'no-undef': 'off'},
    },
    {
      files: ['*.mts'],
      rules: {'no-unused-vars': 'off', '@typescript-eslint/no-unused-vars': 'error'},
    },
  ],
};
