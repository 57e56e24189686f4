// Directories of src/, from the top layer down. A layer imports only from itself
// and from the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['state'],
  ['services'],
  ['domain'],
  ['content'],
  ['config', 'utils', 'assets', 'translations'],
];
const TEST_FILES = ['*.test.js', '__tests__/**', 'jest/**'];

const getLayerPaths = layer => layer.map(name => `./src/${name}`);

const LAYER_ZONES = LAYERS.slice(0, -1).flatMap((layer, index) =>
  getLayerPaths(layer).map(layerPath => ({
    from: layerPath,
    target: getLayerPaths(LAYERS.slice(index + 1).flat()),
    message: 'A lower layer must not import a higher one.',
  })),
);
const DEV_ZONE = {
  target: './src',
  from: ['./dev', './e2e', './scripts'],
  message: 'The app must build without the development tools.',
};

const REACT_IMPORTS = {
  group: ['react', 'react-*', '@react-native*/**', '@react-navigation/**'],
  message: 'src/domain and src/content are plain JavaScript.',
};
const CLIP_FACTORY_IMPORTS = {
  group: ['**/content/clips'],
  importNamePattern: '^create.*Clip$',
  message: 'Define the clip in src/content, where the audio build finds it.',
};

const COLOUR_LITERAL_SELECTORS = [
  'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]',
  'TemplateElement[value.raw=/#[0-9a-f]{6}\\b|(rgb|hsl)a?\\(/i]',
  'CallExpression[callee.object.name="StyleSheet"] Property[key.name=/color$/i] > Literal.value[value!="transparent"]',
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['/android/', '/ios/', '/output/', '/coverage/', '/vendor/'],
  rules: {
    'max-lines': ['error', 500],
  },
  overrides: [
    {
      files: ['src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-console': 'error',
        'import/no-restricted-paths': [
          'error',
          { basePath: __dirname, zones: [...LAYER_ZONES, DEV_ZONE] },
        ],
        'no-restricted-imports': [
          'error',
          { patterns: [CLIP_FACTORY_IMPORTS] },
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/config/**', ...TEST_FILES],
      rules: {
        'no-restricted-syntax': [
          'error',
          ...COLOUR_LITERAL_SELECTORS.map(selector => ({
            selector,
            message: 'Take the colour from src/config.',
          })),
        ],
      },
    },
    {
      files: ['src/domain/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: [REACT_IMPORTS, CLIP_FACTORY_IMPORTS] },
        ],
      },
    },
    {
      files: ['src/content/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-imports': ['error', { patterns: [REACT_IMPORTS] }],
      },
    },
    {
      files: ['src/assets/*Manifest.js'],
      rules: { 'max-lines': 'off' },
    },
    {
      files: [
        './*.js',
        './.*.js',
        'scripts/**',
        'dev/**',
        'e2e/**',
        ...TEST_FILES,
      ],
      env: { node: true },
    },
    {
      files: ['dev/**', 'e2e/**'],
      env: { browser: true },
    },
    {
      files: ['e2e/**', 'jest/**'],
      env: { jest: true },
    },
  ],
};
