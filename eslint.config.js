const reactNativeConfig = require('@react-native/eslint-config/flat');

/** From the top layer to the bottom layer. A layer imports only from layers below it. */
const LAYERS = [
  'screens',
  'components',
  'hooks',
  'store',
  'services',
  'domain',
];
const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];
const HERMES_MESSAGE = 'Hermes does not implement this built-in.';

function restrictImports(files, patterns) {
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import lucide-react-native/icons/<name>.',
            },
            { name: 'date-fns', message: 'Import date-fns/<function>.' },
          ],
          patterns: ['**/dev/**', ...patterns],
        },
      ],
    },
  };
}

function restrictLayerImports(layer, layerIndex) {
  const higherLayers = LAYERS.slice(0, layerIndex).flatMap(name => [
    `../**/${name}`,
    `../**/${name}/**`,
  ]);
  const frameworks = layer === 'domain' ? ['react', 'react-native*'] : [];
  return restrictImports(`src/${layer}/**`, [...higherLayers, ...frameworks]);
}

module.exports = [
  { ignores: ['android', 'ios', 'server', 'build', 'test-results'] },
  ...reactNativeConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['src/**/*.ts', 'src/**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      'no-restricted-globals': [
        'error',
        { name: 'structuredClone', message: HERMES_MESSAGE },
        { name: 'TextDecoder', message: HERMES_MESSAGE },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { property: 'groupBy', message: HERMES_MESSAGE },
        ...['RelativeTimeFormat', 'ListFormat', 'Segmenter'].map(property => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
    },
  },
  restrictImports('src/**', []),
  ...LAYERS.map(restrictLayerImports),
];
