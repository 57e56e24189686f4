const difference = require('lodash/difference');
const map = require('lodash/map');
const {
  createNotices,
  listBundledPackages,
  readAssetNotices,
  readShippedNotices,
} = require('./notices');

test('listBundledPackages names the innermost package of each module once', () => {
  expect(
    listBundledPackages([
      'src/App.js',
      'node_modules/react/index.js',
      'node_modules/react/jsx-runtime.js',
      'node_modules/react/node_modules/@scope/inner/lib/index.js',
    ]),
  ).toEqual(['react', '@scope/inner']);
});

// Which packages reach the bundle is checked by `npm run check:phone`, which builds it.
test('the shipped notices match their sources (npm run build:licences)', () => {
  const shippedNotices = readShippedNotices();
  const packageNames = difference(
    map(shippedNotices, 'name'),
    map(readAssetNotices(), 'name'),
  );
  expect(shippedNotices).toEqual(createNotices(packageNames));
});
