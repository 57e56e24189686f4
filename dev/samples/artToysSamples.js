import range from 'lodash/range';
import { DRAWING_CRAYONS, STAMPS } from '../../src/content/playZone/crayons';
import {
  MAXIMUM_DRAWING_COUNT,
  MAXIMUM_MARK_COUNT,
  NEARLY_FULL_MARK_COUNT,
} from '../../src/domain/drawing';
import { MARKS_PER_ROW } from '../../src/services/StorageService/createDrawingStorage';
import { saveColouring } from '../../src/state/artToysSlice';
import { getDrawingStorage } from '../../src/state/drawingStorage';
import { SAMPLE_PROFILE_ID, addSampleProfile } from './sampleActions';

const TRAM_FILLS = {
  sky: 'lightBlue',
  sun: 'yellow',
  roof: 'green',
  'upper-deck': 'lightGreen',
  band: 'red',
  'lower-deck': 'green',
  door: 'yellow',
  'left-building': 'pink',
};

function createArc([centerX, centerY], radius) {
  return range(21).map(step => [
    Math.round(centerX - radius * Math.cos((step * Math.PI) / 20)),
    Math.round(centerY - radius * Math.sin((step * Math.PI) / 20)),
  ]);
}

const getCrayonId = index => DRAWING_CRAYONS[index % DRAWING_CRAYONS.length].id;

/** A rainbow with two stamps; `variant` varies the colours and the stamps. */
function createRainbow(variant) {
  return [
    ...range(4).map(index => ({
      colorId: getCrayonId(3 * variant + index),
      width: 60,
      points: createArc([450, 680], 360 - 56 * index),
    })),
    ...[
      [170, 170],
      [620, 830],
    ].map((point, index) => ({
      stampId: STAMPS[(2 * variant + index) % STAMPS.length].id,
      points: [point],
    })),
  ];
}

/** `markCount` short strokes all over the paper, no two neighbours of one colour. */
export function createScribble(markCount) {
  return range(markCount).map(index => ({
    colorId: getCrayonId(index),
    width: 10,
    points: createArc(
      [80 + ((index * 137) % 740), 80 + ((index * 211) % 900)],
      70,
    ),
  }));
}

export function storeDrawing({
  profileId = SAMPLE_PROFILE_ID,
  drawingId,
  marks,
}) {
  return dispatch => {
    const { writeChange } = dispatch(getDrawingStorage());
    return Promise.all(
      range(0, marks.length, MARKS_PER_ROW).map(index =>
        writeChange({ profileId, drawingId }, marks, index),
      ),
    );
  };
}

const createGallerySample = drawingCount => options => [
  addSampleProfile(options),
  saveColouring({
    profileId: SAMPLE_PROFILE_ID,
    pageId: 'tram',
    fills: TRAM_FILLS,
  }),
  ...range(drawingCount).map(index =>
    storeDrawing({ drawingId: index + 1, marks: createRainbow(index) }),
  ),
];

const createScribbleSample = markCount => options => [
  addSampleProfile(options),
  storeDrawing({ drawingId: 1, marks: createScribble(markCount) }),
];

export const ART_TOYS_SAMPLES = {
  artist: createGallerySample(3),
  fullGallery: createGallerySample(MAXIMUM_DRAWING_COUNT),
  damagedDrawing: options => [
    addSampleProfile(options),
    (_dispatch, _getState, { storage }) =>
      storage.setItem(`drawings/${SAMPLE_PROFILE_ID}/1/0`, 'red,26,0a1'),
  ],
  strokes10: createScribbleSample(10),
  strokes2000: createScribbleSample(2000),
  nearlyFullPaper: createScribbleSample(NEARLY_FULL_MARK_COUNT),
  fullPaper: createScribbleSample(MAXIMUM_MARK_COUNT),
};
