import range from 'lodash/range';
import uniq from 'lodash/uniq';
import { ILLUSTRATION_LOADERS } from '../../src/assets/illustrationManifest';
import { CRAYON_COLORS } from '../../src/config/crayonColors';
import { COLOURING_PAGES } from '../../src/content/playZone/colouringPages';
import {
  COLOURING_CRAYONS,
  DRAWING_CRAYONS,
  STAMPS,
} from '../../src/content/playZone/crayons';
import { JIGSAW_PICTURES } from '../../src/content/playZone/jigsawPictures';
import {
  PAGE_SIZE,
  findRegionId,
  getRegions,
} from '../../src/domain/colouring';

const GRID_STEP = 4;
const FINGERTIP_DIAMETER = 24;
const GRID_INDEXES = range(PAGE_SIZE / GRID_STEP);
const RADIUS = FINGERTIP_DIAMETER / 2 / GRID_STEP;
const FINGERTIP_OFFSETS = range(-RADIUS, RADIUS + 1).flatMap(row =>
  range(-RADIUS, RADIUS + 1)
    .filter(column => Math.hypot(row, column) <= RADIUS)
    .map(column => [row, column]),
);

/** Returns the ids of the regions whose visible part holds a whole fingertip. */
function findTouchableIds(page) {
  const grid = GRID_INDEXES.map(row =>
    GRID_INDEXES.map(column =>
      findRegionId(page, { x: column * GRID_STEP, y: row * GRID_STEP }),
    ),
  );
  return grid.flatMap((ids, row) =>
    ids.filter((id, column) =>
      FINGERTIP_OFFSETS.every(
        ([down, right]) => grid[row + down]?.[column + right] === id,
      ),
    ),
  );
}

test('there are 12 colouring pages and at least 12 jigsaw pictures', () => {
  expect(COLOURING_PAGES).toHaveLength(12);
  expect(JIGSAW_PICTURES.length).toBeGreaterThanOrEqual(12);
});

test('every jigsaw picture, visitor and stamp has an illustration', () => {
  const ids = [
    ...JIGSAW_PICTURES.flatMap(picture => [
      picture.illustration,
      picture.visitorIllustration,
    ]),
    ...STAMPS.map(({ id }) => id),
  ];

  expect(ids.filter(id => !ILLUSTRATION_LOADERS[id])).toEqual([]);
});

test.each([[DRAWING_CRAYONS], [COLOURING_CRAYONS]])(
  'palette %# has 12 distinct colours',
  crayons => {
    expect(
      uniq(crayons.map(({ id }) => CRAYON_COLORS[id])).filter(Boolean),
    ).toHaveLength(12);
  },
);

describe.each(COLOURING_PAGES)('colouring page $id', page => {
  const regionIds = getRegions(page).map(({ id }) => id);

  test('has unique region ids', () => {
    expect(uniq(regionIds)).toEqual(regionIds);
  });

  test('uses only the path commands that hit testing reads', () => {
    expect(
      getRegions(page).filter(({ path }) => /[^MLCZ\d .-]/.test(path)),
    ).toEqual([]);
  });

  test('has room for a fingertip in every region', () => {
    const touchableIds = findTouchableIds(page);

    expect(regionIds.filter(id => !touchableIds.includes(id))).toEqual([]);
  });
});
