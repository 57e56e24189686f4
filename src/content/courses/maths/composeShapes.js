import max from 'lodash/max';
import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';
import uniq from 'lodash/uniq';
import {
  pickInteger,
  pickItem,
  sampleItems,
  shuffleItems,
} from '../../../utils/random';
import {
  listPositions,
  listSectors,
  measurePolygon,
  solveTiling,
} from '../../../utils/tiling';
import { createCantoneseClip } from '../../clips';
import { defineGame } from '../../defineGame';
import { defineSkill } from '../../questionParts';
import { SHAPES } from './composeShapesParts';

// prettier-ignore
const SKILLS = {
  match: defineSkill({
    id: 'match-shapes-to-outlines',
    name: { zhHant: '按輪廓配對圖形', en: 'Matching shapes to outlines' },
    homeTip: { zhHant: '在紙上描出杯蓋和積木的輪廓，請孩子把它們放回去。', en: 'Draw round lids and blocks, then let your child put each on its outline.' },
  }),
  turn: defineSkill({
    id: 'turn-shapes-to-fit',
    name: { zhHant: '轉動圖形來配合', en: 'Turning shapes to fit' },
    homeTip: { zhHant: '砌圖時先別幫忙，問孩子「轉一轉會怎樣？」', en: 'When a jigsaw piece will not fit, ask “What if you turn it?”' },
  }),
  compose: defineSkill({
    id: 'build-shapes-from-shapes',
    name: { zhHant: '用小圖形拼大圖形', en: 'Building big shapes from small ones' },
    homeTip: { zhHant: '把正方形紙剪成幾個三角形，一起拼出不同的房子。', en: 'Cut a paper square into triangles and make different houses from them.' },
  }),
};

/** A skyline lists its buildings, separated by '|', each from the ground up. */
// prettier-ignore
const SKYLINES = {
  N: [
    ['square roof', 'square dome', 'square spire', 'square mansard', 'slab spire', 'slab globe', 'tower roof', 'tower dome'],
    ['podium dome', 'podium spire', 'podium roof', 'podium globe', 'square globe', 'square ramp', 'tower mansard', 'slab ramp'],
    ['tower spire', 'tower globe', 'tower ramp', 'podium ramp', 'podium mansard', 'slab roof', 'slab dome', 'slab mansard'],
  ],
  K1: [
    ['square roof|tower dome', 'tower roof|slab globe', 'square dome|tower spire', 'slab spire|square globe', 'tower dome|slab roof', 'square globe|tower roof', 'slab dome|tower spire', 'square spire|slab dome'],
    ['square roof|square spire', 'tower mansard|square dome', 'square slab roof|dome', 'tower spire|square ramp', 'roof|square slab dome', 'slab mansard|tower roof', 'square dome|square globe', 'podium slab mansard|spire'],
    ['tower ramp|square roof', 'podium slab roof|dome', 'square mansard|tower spire', 'slab slab spire|mansard', 'tower slab dome|ramp', 'slab roof|square ramp', 'spire|square square dome', 'tower globe|slab mansard'],
  ],
  K2: [
    ['square roof|tower dome|slab spire', 'slab dome|tower spire|square roof', 'tower roof|square globe|slab mansard', 'square spire|slab dome|tower ramp', 'slab roof|tower globe|square dome', 'tower mansard|slab spire|square ramp', 'square dome|tower roof|square ramp', 'slab globe|square mansard|tower spire'],
    ['square roof|tower spire|square roof', 'slab dome|square slab spire|ramp', 'tower ramp|square mansard|slab roof', 'roof|tower slab dome|square ramp', 'slab spire|tower mansard|slab spire', 'square dome|tower ramp|slab mansard', 'tower roof|square slab mansard|dome', 'slab mansard|tower dome|square spire'],
    ['tower slab roof|square dome|ramp', 'square spire|tower dome|square spire', 'slab roof|square slab globe|ramp', 'tower dome|slab slab spire|roof', 'square mansard|tower roof|slab ramp', 'dome|square square roof|tower ramp', 'slab spire|tower slab mansard|roof', 'tower spire|square ramp|slab dome'],
  ],
};

/** An outline lists its columns, each as the heights of its left and right edges. */
// prettier-ignore
const TANGRAM_STAGES = [
  {
    shapeIds: ['ramp', 'roof', 'smallRamp', 'smallRamp'],
    turnedCount: 0,
    outlines: ['01 12 21 10', '01 21 12 10', '01 33 10', '21 11 12', '22 22', '11 12 21', '12 23', '33 11', '01 22 21', '23 21'],
  },
  {
    shapeIds: ['ramp', 'roof', 'smallSquare', 'smallRamp', 'smallRamp'],
    turnedCount: 2,
    outlines: ['01 22 22 10', '01 44 10', '11 12 21 11', '11 33 11', '21 22 12', '22 11 22', '23 32', '11 23 21', '22 12 21', '33 22'],
  },
  {
    shapeIds: ['ramp', 'ramp', 'roof', 'smallSquare', 'smallRamp', 'smallRamp', 'parallelogram'],
    turnedCount: 2,
    outlines: ['01 22 33 22 10', '01 23 22 32 10', '11 12 33 21 11', '12 23 32 21', '21 23 32 12', '23 33 32', '32 12 21 23', '32 33 23', '33 22 33', '22 23 34'],
  },
];

const SPARE_SHAPE_IDS = ['roof', 'spire', 'dome', 'globe', 'mansard', 'ramp'];

function createSlots(skyline) {
  const buildings = skyline.split('|').map(building =>
    building.split(' ').map(shapeId => ({
      shapeId,
      ...measurePolygon(SHAPES[shapeId].points),
    })),
  );
  const sumHeights = parts => sum(parts.map(part => part.height));
  const widths = buildings.map(parts => max(parts.map(part => part.width)));
  const height = max(buildings.map(sumHeights));
  const slots = buildings.flatMap((parts, buildingIndex) =>
    parts.map(({ shapeId, width }, partIndex) => {
      const x =
        sum(widths.slice(0, buildingIndex)) +
        (widths[buildingIndex] - width) / 2;
      const y = height - sumHeights(parts.slice(0, partIndex + 1));
      return {
        shapeId,
        turn: 0,
        x,
        y,
        sectors: listSectors(SHAPES[shapeId].points, x, y),
      };
    }),
  );
  return { slots, width: sum(widths), height };
}

/** Returns a shuffled piece for each of `positions`, of which up to `turnedCount` start turned. */
function createPieces(positions, turnedCount, random) {
  const turnablePositions = positions.filter(
    ({ shapeId }) => SHAPES[shapeId].turnCount > 1,
  );
  const turnedPositions = sampleItems(turnablePositions, turnedCount, random);
  return shuffleItems(positions, random).map((position, id) => {
    const { shapeId, turn } = position;
    const { turnCount } = SHAPES[shapeId];
    const extraTurn = turnedPositions.includes(position)
      ? pickInteger(1, turnCount - 1, random)
      : 0;
    return { id, shapeId, turn: (turn + extraTurn) % turnCount };
  });
}

function createSkylineQuestions({ classLevel, stage, random }) {
  const canTurn = classLevel === 'K2';
  return SKYLINES[classLevel][stage - 1].map(skyline => {
    const { slots, width, height } = createSlots(skyline);
    const spareIds = SPARE_SHAPE_IDS.filter(id => !skyline.includes(id));
    const spares =
      stage === 3 ? [{ shapeId: pickItem(spareIds, random), turn: 0 }] : [];
    return {
      key: skyline.replace(/ /g, '.').replace(/\|/g, '-'),
      prompt: canTurn
        ? {
            zhHant: '轉一轉圖形，砌好高樓。',
            en: 'Tap a shape to turn it. Build the towers.',
          }
        : {
            zhHant: '把圖形放進虛線框裏。',
            en: 'Fit the shapes into the outlines.',
          },
      promptAudio: createCantoneseClip(
        canTurn
          ? '將圖形放入虛線度。方向唔啱，就撳吓佢，轉一轉。'
          : '將圖形放入虛線度，砌好就撳綠色掣啦。',
        canTurn ? { 轉: 'zyun3' } : undefined,
      ),
      scene: {
        width,
        height,
        slots,
        canTurn,
        requiredCount: slots.length,
        pieces: createPieces(
          [...slots, ...spares],
          canTurn ? 2 * stage : 0,
          random,
        ),
      },
      answer: {
        rule: 'sameItems',
        value: sortBy(slots.flatMap(slot => slot.sectors)),
      },
      learningItem: canTurn ? SKILLS.turn : SKILLS.match,
    };
  });
}

function parseOutline(notation) {
  const columns = notation.split(' ').map(column => [...column].map(Number));
  const height = max(columns.flat());
  const roofPoints = columns.flatMap(([left, right], x) => [
    [x, height - left],
    [x + 1, height - right],
  ]);
  return [[0, height], ...roofPoints, [columns.length, height]];
}

function createTangramQuestions({ stage, random }) {
  const { shapeIds, turnedCount, outlines } = TANGRAM_STAGES[stage - 1];
  return outlines.map(notation => {
    const outline = parseOutline(notation);
    const sectors = listSectors(outline);
    const solution = solveTiling({
      sectors,
      pieces: shapeIds.map((shapeId, id) => ({ id, shapeId })),
      positions: uniq(shapeIds).flatMap(id =>
        listPositions(id, SHAPES[id], outline),
      ),
    });
    return {
      key: notation.replace(/ /g, '-'),
      prompt: {
        zhHant: '用七巧板的圖形填滿輪廓。',
        en: 'Fill the outline with the tangram shapes.',
      },
      promptAudio: createCantoneseClip(
        '用晒啲圖形，填滿座大廈。撳吓圖形，就可以轉一轉。',
        { 轉: 'zyun3' },
      ),
      scene: {
        ...measurePolygon(outline),
        outline,
        canTurn: true,
        // A child who is stuck can confirm an unfinished tangram, which leads to the hint.
        requiredCount: 1,
        pieces: createPieces(
          solution.map(({ position }) => position),
          turnedCount,
          random,
        ),
      },
      answer: { rule: 'sameItems', value: sectors },
      learningItem: SKILLS.compose,
    };
  });
}

function createQuestions(options) {
  const createStage =
    options.classLevel === 'K3'
      ? createTangramQuestions
      : createSkylineQuestions;
  return createStage(options).map(question => ({
    ...question,
    successAudio: createCantoneseClip('起好喇，着燈！', { 着: 'zoek6' }),
    celebrationMs: 2200,
  }));
}

export const COMPOSE_SHAPES_GAME = defineGame({
  id: 'compose-shapes',
  subject: 'maths',
  title: { zhHant: '砌高樓', en: 'Skyline Builder' },
  illustration: 'tile_compose_shapes',
  backdrop: 'backdrop_building_site',
  interaction: 'composeShapes',
  createQuestions,
});
