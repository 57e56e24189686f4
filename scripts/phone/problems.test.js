const { findAutolinkingProblems, findBundleProblems } = require('./problems');

const VALID_BUNDLE = {
  modulePaths: ['index.js', 'src/App.js', 'node_modules/react/index.js'],
  bytecodeBytes: 10e6,
  assetBytes: 110e6,
};

describe('findBundleProblems', () => {
  test('accepts a bundle at both size limits', () => {
    expect(findBundleProblems(VALID_BUNDLE)).toEqual([]);
  });

  test.each(['dev/index.js', 'node_modules/react-native-web/dist/index.js'])(
    'reports %s',
    modulePath => {
      expect(
        findBundleProblems({ ...VALID_BUNDLE, modulePaths: [modulePath] }),
      ).toEqual([expect.stringContaining(modulePath)]);
    },
  );

  test('reports oversized bytecode', () => {
    expect(
      findBundleProblems({ ...VALID_BUNDLE, bytecodeBytes: 11e6 }),
    ).toEqual(['bytecode size 11.0 MB exceeds 10.0 MB']);
  });

  test('reports oversized assets', () => {
    expect(findBundleProblems({ ...VALID_BUNDLE, assetBytes: 111e6 })).toEqual([
      'asset size 111.0 MB exceeds 110.0 MB',
    ]);
  });
});

test('findAutolinkingProblems reports a package linked only on the other platform', () => {
  const cliConfig = {
    dependencies: {
      linked: { platforms: { android: {}, ios: {} } },
      unlinked: { platforms: { android: {}, ios: null } },
    },
  };
  expect(
    findAutolinkingProblems(cliConfig, ['linked', 'unlinked'], 'ios'),
  ).toEqual(['unlinked has native code and is not autolinked']);
});
