import countBy from 'lodash/countBy';
import { isCorrectResponse } from '../../../domain/answers';
import { getGameItems } from '../../defineGame';
import { LOCATE_HAZARDS_GAME } from './locateHazards';

const DANGER_PICTURE = /^hazard_(?!.*_fixed$)/;

/* A second key: every hazard that each remedy could reasonably be said to fix. */
const HAZARD_IDS_BY_REMEDY = {
  window_grille: ['window'],
  socket_cover: ['socket'],
  cabinet: ['medicine'],
  mop: ['spill'],
  toy_box: ['toys'],
  knife_block: ['knife'],
  green_man: ['red_light', 'railing'],
  footbridge: ['red_light', 'railing'],
  ball_net: ['ball_chase'],
  helmet: ['helmet'],
  phone_bag: ['phone'],
  barrier: ['manhole'],
};

const getQuestions = classLevel =>
  getGameItems(LOCATE_HAZARDS_GAME, classLevel).flatMap(item =>
    item.getQuestions(),
  );
const getSpots = ({ scene, choices }) => scene.spots ?? choices;
const getDangerIds = question =>
  getSpots(question)
    .filter(({ illustration }) => DANGER_PICTURE.test(illustration))
    .map(({ id }) => id);

describe.each(['N', 'K1', 'K2'])('%s', classLevel => {
  const questions = getQuestions(classLevel);

  test('the answer is every danger that is drawn', () => {
    expect(
      questions.filter(
        question => !isCorrectResponse(question, getDangerIds(question)),
      ),
    ).toEqual([]);
  });

  test('every scene has something safe in it', () => {
    expect(
      questions.filter(
        question => getDangerIds(question).length === question.choices.length,
      ),
    ).toEqual([]);
  });
});

test('each K3 remedy fits exactly one danger in its scene, which is the answer', () => {
  getQuestions('K3').forEach(question => {
    const pairs = question.choices.flatMap(({ id }) =>
      HAZARD_IDS_BY_REMEDY[id]
        .filter(hazardId => getDangerIds(question).includes(hazardId))
        .map(hazardId => [id, hazardId]),
    );

    expect(pairs).toHaveLength(4);
    expect(isCorrectResponse(question, Object.fromEntries(pairs))).toBe(true);
  });
});

test.each([
  ['N', [1, 2]],
  ['K1', [2]],
  ['K2', [3]],
  ['K3', [4]],
])('%s scenes have %j dangers', (classLevel, expected) => {
  const counts = getQuestions(classLevel).map(
    question => getDangerIds(question).length,
  );

  expect(new Set(counts)).toEqual(new Set(expected));
});

test('no row of a scene holds more than three spots', () => {
  const rowLengths = LOCATE_HAZARDS_GAME.items
    .flatMap(item => item.getQuestions())
    .flatMap(question => Object.values(countBy(getSpots(question), 'row')));

  expect(Math.max(...rowLengths)).toBe(3);
});
