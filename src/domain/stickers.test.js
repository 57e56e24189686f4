import range from 'lodash/range';
import { STICKER_SCENES } from '../content/stickers';
import { STICKER_IDS } from '../content/stickers/stickerIds';
import {
  EMPTY_ALBUM,
  MAXIMUM_SCENE_PLACEMENT_COUNT,
  applyPlacement,
  awardSticker,
  countSpareCopies,
} from './stickers';

const earnStickers = count => range(count).reduce(awardSticker, EMPTY_ALBUM);

const placeFerry = (album, id, x = 100) =>
  applyPlacement(album, {
    id,
    stickerId: 'ferry',
    sceneId: 'harbour',
    x,
    y: 100,
  });

test('every scene has a sheet of ten stickers', () => {
  expect(
    STICKER_SCENES.filter(({ stickers }) => stickers.length !== 10),
  ).toEqual([]);
});

test('no sticker repeats until every one is earned', () => {
  const { counts } = earnStickers(STICKER_IDS.length);
  expect(Object.keys(counts)).toEqual(STICKER_IDS);
});

test('a round after the last new sticker earns a second copy of the first', () => {
  const album = earnStickers(STICKER_IDS.length + 1);
  expect(countSpareCopies(album, STICKER_IDS[0])).toBe(2);
});

test('an album of ten thousand stickers is stored in under 2 kB', () => {
  expect(JSON.stringify(earnStickers(10_000)).length).toBeLessThan(2000);
});

test('a sticker with no spare copy cannot be placed', () => {
  const album = placeFerry(earnStickers(1), 'first');
  expect(placeFerry(album, 'second')).toBe(album);
});

describe('a full scene', () => {
  const fullAlbum = range(MAXIMUM_SCENE_PLACEMENT_COUNT).reduce(
    (album, id) => placeFerry(album, id),
    { ...EMPTY_ALBUM, counts: { ferry: 100 } },
  );

  test('refuses another sticker', () => {
    expect(placeFerry(fullAlbum, 'extra')).toBe(fullAlbum);
  });

  test('still lets a sticker move, to the top', () => {
    expect(placeFerry(fullAlbum, 0, 250).placements.at(-1)).toMatchObject({
      id: 0,
      x: 250,
    });
  });
});
