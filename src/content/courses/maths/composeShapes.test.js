import countBy from 'lodash/countBy';
import sumBy from 'lodash/sumBy';
import { getGameItems } from '../../defineGame';
import { COMPOSE_SHAPES_GAME } from './composeShapes';
import { SHAPES } from './composeShapesParts';

const SECTORS_PER_CELL = 4;

const listQuestions = (...classLevels) =>
  classLevels
    .flatMap(classLevel => getGameItems(COMPOSE_SHAPES_GAME, classLevel))
    .flatMap(item => item.getQuestions());

/** The shoelace formula. */
function measureArea(points) {
  const crossProducts = points.map(([x1, y1], index) => {
    const [x2, y2] = points[(index + 1) % points.length];
    return x1 * y2 - x2 * y1;
  });
  return Math.abs(sumBy(crossProducts)) / 2;
}

test.each([
  ['N', 2],
  ['K1', 4],
  ['K2', 6],
])('%s builds with %i shapes', (classLevel, slotCount) => {
  listQuestions(classLevel).forEach(({ scene }) => {
    expect(scene.slots).toHaveLength(slotCount);
  });
});

test('the tray has a piece for every slot', () => {
  listQuestions('N', 'K1', 'K2').forEach(({ scene }) => {
    expect(countBy(scene.pieces, 'shapeId')).toMatchObject(
      countBy(scene.slots, 'shapeId'),
    );
  });
});

test('no two slots overlap', () => {
  listQuestions('N', 'K1', 'K2').forEach(({ answer }) => {
    expect(new Set(answer.value).size).toBe(answer.value.length);
  });
});

test('pieces start upright where they cannot be turned', () => {
  listQuestions('N', 'K1').forEach(({ scene }) => {
    expect(scene.pieces.filter(({ turn }) => turn !== 0)).toEqual([]);
  });
});

test('every K2 question has a piece to turn', () => {
  listQuestions('K2').forEach(({ scene }) => {
    expect(scene.pieces.some(({ turn }) => turn !== 0)).toBe(true);
  });
});

test('a tangram’s pieces, outline and key have the same area', () => {
  listQuestions('K3').forEach(({ scene, answer }) => {
    const area = measureArea(scene.outline);
    expect(
      sumBy(scene.pieces, ({ shapeId }) => measureArea(SHAPES[shapeId].points)),
    ).toBe(area);
    expect(answer.value).toHaveLength(area * SECTORS_PER_CELL);
  });
});
