const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A feature may import only features in later rows. */
const FEATURE_ROWS = [
  ['today', 'forecast', 'horse-management', 'settings', 'onboarding'],
  ['log'],
  ['verdict'],
  ['wardrobe', 'reminders'],
  ['horses'],
  ['weather', 'billing'],
  ['preferences'],
];
const FEATURES = FEATURE_ROWS.flat();

const featureZones = FEATURE_ROWS.flatMap((row, rowIndex) =>
  row.flatMap((feature) => {
    const target = `./src/features/${feature}`;
    const lowerFeatures = FEATURE_ROWS.slice(rowIndex + 1).flat();
    return [
      {
        target,
        from: './src/features',
        except: [feature, ...lowerFeatures].map((name) => `./${name}`),
        message: 'A feature may import only features in later rows of FEATURE_ROWS.',
      },
      ...lowerFeatures.map((name) => ({
        target,
        from: `./src/features/${name}/data`,
        message: "A feature may not import another feature's data layer.",
      })),
    ];
  }),
);

const layerZones = [
  {
    target: ['components', 'illustrations', 'infrastructure', 'localization', 'theme'].map(
      (directory) => `./src/${directory}`,
    ),
    from: './src/features',
    message: 'Shared modules may not import a feature.',
  },
  {
    target: './src/services',
    from: './src/features',
    except: FEATURES.map((name) => `./${name}/domain`),
    message: 'src/services may import only domain types.',
  },
  {
    target: './src/features/*/domain/**',
    from: './src/features/*/{application,data,presentation}/**',
    message: 'A domain module may not import another layer.',
  },
];

const toolingZone = {
  target: ['./src', './index.ts'],
  from: ['./dev', './test', './e2e', './benchmarks', './scripts'],
  message: 'Production code may not import development or test code.',
};

module.exports = defineConfig([
  globalIgnores(['**/build', 'coverage', '**/.expo', '**/expo-env.d.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: { eqeqeq: 'error' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...featureZones, ...layerZones, toolingZone] },
      ],
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Import a subpath; the index adds 190 KB to the bundle.' },
      ],
    },
  },
]);
