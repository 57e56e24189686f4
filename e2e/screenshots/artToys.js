const {
  createToyQuery,
  dragPiecesToBoard,
  findTrayPieceId,
} = require('../support/artToys');
const { tapTestId, tapTestIds } = require('../support/gestures');

const SCENE_DELAY_MS = 2500;
const FIRST_DRAWING = { drawingId: 1 };

/** A screenshot of `query` after tapping each of `testIds`. */
const showState = (name, query, testIds = []) => ({
  name: `art-${name}`,
  query,
  prepare: page => tapTestIds(page, testIds),
});

const getGalleryQuery = sample =>
  createToyQuery('DrawingGallery', {}, { sample });
const getDrawingQuery = sample =>
  createToyQuery('Drawing', FIRST_DRAWING, { sample });
const getColouringQuery = pageId =>
  createToyQuery('Colouring', { pageId }, { sample: 'artist' });
const getJigsawQuery = (pictureId, classLevel) =>
  createToyQuery('Jigsaw', { pictureId }, { classLevel });

module.exports = [
  showState('gallery-empty', getGalleryQuery('free')),
  showState('gallery', getGalleryQuery('artist')),
  showState('gallery-full', getGalleryQuery('fullGallery')),
  showState('gallery-pick-discard', getGalleryQuery('artist'), [
    'pick-discard',
  ]),
  showState('gallery-discard', getGalleryQuery('artist'), [
    'pick-discard',
    'drawing-3',
  ]),
  showState('drawing-read-error', getDrawingQuery('damagedDrawing')),
  showState('drawing-blank', getDrawingQuery('free')),
  showState('drawing-stamps', getDrawingQuery('artist'), ['tool-stamp']),
  showState('drawing-nearly-full', getDrawingQuery('nearlyFullPaper')),
  showState('drawing-full', getDrawingQuery('fullPaper'), ['tool-eraser']),
  showState('drawing-finished', getDrawingQuery('artist'), ['finish-picture']),
  showState(
    'colouring-pages',
    createToyQuery('ColouringPages', {}, { sample: 'artist' }),
  ),
  showState('colouring-blank', getColouringQuery('dim-sum')),
  showState('colouring-started', getColouringQuery('tram'), [
    'tool-lightGreen',
  ]),
  showState('colouring-finished', getColouringQuery('tram'), [
    'finish-picture',
  ]),
  showState('jigsaw-pictures', createToyQuery('JigsawPictures')),
  showState('jigsaw-6', getJigsawQuery('story_dim_sum_2', 'K1')),
  {
    name: 'art-jigsaw-20',
    query: getJigsawQuery('story_buns_2', 'K3'),
    prepare: async page => {
      await dragPiecesToBoard(page, 5);
      await tapTestId(page, `piece-${await findTrayPieceId(page)}`);
    },
  },
  {
    name: 'art-jigsaw-finished',
    query: getJigsawQuery('story_umbrella_6', 'N'),
    prepare: async page => {
      await dragPiecesToBoard(page, 4);
      await page.waitForTimeout(SCENE_DELAY_MS);
    },
  },
];
