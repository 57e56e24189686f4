import { ILLUSTRATION_LOADERS } from '../../../assets/illustrationManifest';
import { isCorrectResponse } from '../../../domain/answers';
import { SELECT_WEATHER_ITEMS_GAME } from './selectWeatherItems';

const QUESTIONS = SELECT_WEATHER_ITEMS_GAME.items.flatMap(item =>
  item.getQuestions(),
);

/* A second key: everything that a sensible grown-up would allow for each caption, doubtful items included. */
// prettier-ignore
const ACCEPTABLE_ITEMS = [
  [/is sunny/, 'sun_hat cap sunglasses umbrella t_shirt shorts sandals'],
  [/is raining/, 'umbrella raincoat wellies cap coat sandals'],
  [/is hot/, 't_shirt shorts sandals sun_hat cap sunglasses swim_ring'],
  [/is cold/, 'coat jumper scarf gloves woolly_hat shoes'],
  [/beach/, 'swim_ring towel sunglasses sun_hat cap sandals slippers water_bottle umbrella'],
  [/hiking/, 'shoes cap sun_hat water_bottle sandwich apple schoolbag torch gloves'],
  [/going to school/, 'schoolbag water_bottle book pencil_case shoes towel sandwich crayon'],
  [/picnic/, 'sandwich apple juice sun_hat cap water_bottle kite book shoes'],
  [/Amber/, 'raincoat wellies umbrella schoolbag towel'],
  [/Signal 3/, 'book jigsaw crayon blocks television computer radio'],
  [/Signal 8/, 'torch water food_tin bread radio batteries towel'],
  [/power/, 'torch batteries radio water food_tin'],
  [/Black/, 'radio television computer telephone'],
];

function getAcceptableIds({ prompt, choices }) {
  const [, itemIds] = ACCEPTABLE_ITEMS.find(([pattern]) =>
    pattern.test(prompt.en),
  );
  return choices
    .map(({ id }) => id)
    .filter(id => itemIds.split(' ').includes(id));
}

const findQuestionIds = predicate =>
  QUESTIONS.filter(predicate).map(({ id }) => id);

test('the answer is every acceptable item on offer, so no distractor is also right', () => {
  expect(
    findQuestionIds(
      question => !isCorrectResponse(question, getAcceptableIds(question)),
    ),
  ).toEqual([]);
});

test('choosing everything is never right', () => {
  expect(
    findQuestionIds(question =>
      isCorrectResponse(
        question,
        question.choices.map(({ id }) => id),
      ),
    ),
  ).toEqual([]);
});

test('the number of items asked for is the number in the answer', () => {
  expect(
    findQuestionIds(
      ({ scene, answer }) => scene.itemCount !== answer.value.length,
    ),
  ).toEqual([]);
});

test('Dino can wear the whole answer at once', () => {
  const hasSlotConflict = ({ choices, answer }) => {
    const slots = choices
      .filter(({ id, slot }) => slot && answer.value.includes(id))
      .map(({ slot }) => slot);
    return new Set(slots).size < slots.length;
  };

  expect(findQuestionIds(hasSlotConflict)).toEqual([]);
});

test('everything offered to N and K1 has a picture of Dino wearing it', () => {
  const isUnwearable = ({ wornIllustration }) =>
    !ILLUSTRATION_LOADERS[wornIllustration];

  expect(
    findQuestionIds(
      ({ id, choices }) => /\.(N|K1)\./.test(id) && choices.some(isUnwearable),
    ),
  ).toEqual([]);
});
