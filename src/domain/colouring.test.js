import { findRegionId, getBlankRegionIds } from './colouring';

const PAGE = {
  shapes: [
    { id: 'sky', path: 'M0 0L100 0L100 100L0 100Z' },
    { id: 'hill', path: 'M0 100C0 20 100 20 100 100Z' },
    { id: 'stars', path: 'M0 0L10 0L10 10L0 10ZM90 0L100 0L100 10L90 10Z' },
    { style: 'ink', path: 'M40 70L60 70L60 90L40 90Z' },
  ],
};

test.each([
  ['the topmost region', { x: 50, y: 45 }, 'hill'],
  ['the region outside a curve', { x: 50, y: 35 }, 'sky'],
  ['a region by its second subpath', { x: 95, y: 5 }, 'stars'],
  ['the region beneath a detail', { x: 50, y: 80 }, 'hill'],
  ['nothing outside the page', { x: 120, y: 50 }, undefined],
])('a point finds %s', (_description, point, expectedId) => {
  expect(findRegionId(PAGE, point)).toBe(expectedId);
});

test('a region filled with white is not blank', () => {
  expect(getBlankRegionIds(PAGE, { sky: 'white' })).toEqual(['hill', 'stars']);
});
