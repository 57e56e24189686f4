import range from 'lodash/range';
import { sampleItems } from '../../../utils/random';
import { createCantoneseClip } from '../../clips';
import { createWordChoice } from '../../questionParts';
import { getNumberWord } from '../../vocabulary';
import {
  addDistractors,
  createCardQuestion,
  createListeningQuestions,
  definePrompt,
  getCyclicItem,
  splitIds,
} from '../cardQuestions';
import {
  drawImage,
  drawPanel,
  drawPosition,
  drawSingle,
  drawStimulus,
  placeGrid,
  placePart,
} from '../drawings';

const QUEUE_LENGTH = 5;
const ANIMAL_IDS = splitIds(
  'cat dog rabbit panda pig monkey penguin frog bear lion',
);
const ORDINAL_NAMES = ['first', 'second', 'third', 'fourth', 'fifth'];

// An object, its shape, and two shapes that it does not resemble.
const SHAPED_OBJECTS = [
  'biscuit circle triangle square',
  'door rectangle circle triangle',
  'egg oval square triangle',
  'sandwich triangle circle heart_shape',
  'kite diamond circle oval',
  'envelope rectangle oval star_shape',
];

// prettier-ignore
const POSITIONS = [
  { id: 'onTable', zhHant: '桌子上面', en: 'on the table', spoken: '枱上面' },
  { id: 'underTable', zhHant: '桌子下面', en: 'under the table', spoken: '枱下面' },
  { id: 'besideTable', zhHant: '桌子旁邊', en: 'beside the table', spoken: '枱隔籬' },
  { id: 'inBox', zhHant: '紙箱裏面', en: 'in the box', spoken: '紙箱入面' },
];

function createPositionQuestion(position, animalId, random) {
  return createCardQuestion({
    ...definePrompt(
      `哪一隻在${position.zhHant}？`,
      `Which one is ${position.en}?`,
      `邊一隻喺${position.spoken}呀？`,
    ),
    key: `${animalId}-${position.id}`,
    choices: addDistractors(position, POSITIONS, random).map(
      ({ id, zhHant, en, spoken }) => ({
        id,
        drawing: drawPosition(animalId, id),
        label: { zhHant, en },
        audio: createCantoneseClip(spoken),
      }),
    ),
  });
}

export function createShapeQuestions(random) {
  return [
    // A square is also a rectangle and a diamond, so those two are asked through objects.
    ...createListeningQuestions({
      wordIds: splitIds('circle square triangle star_shape heart_shape oval'),
      random,
    }),
    ...SHAPED_OBJECTS.map(splitIds).map(([objectId, ...shapeIds]) =>
      createCardQuestion({
        ...definePrompt(
          '它像甚麼形狀？',
          'What shape is it like?',
          '呢樣嘢似咩形狀呀？',
        ),
        key: objectId,
        stimulus: drawSingle(drawImage(objectId)),
        choices: shapeIds.map(createWordChoice),
      }),
    ),
    ...range(8).map(index =>
      createPositionQuestion(
        getCyclicItem(POSITIONS, index),
        ANIMAL_IDS[index],
        random,
      ),
    ),
  ];
}

export function createOrdinalQuestions(random) {
  return range(20).map(index => {
    const position = index % QUEUE_LENGTH;
    const numeral = getNumberWord(position + 1).chinese;
    const queue = sampleItems(ANIMAL_IDS, QUEUE_LENGTH, random);
    return createCardQuestion({
      ...definePrompt(
        `由旗子數起，誰排第${numeral}？`,
        `Count from the flag. Who is ${ORDINAL_NAMES[position]}?`,
        `由枝旗嗰邊數起，邊個排第${numeral}呀？`,
      ),
      key: `${position + 1}-${queue.join('-')}`,
      stimulus: drawStimulus(
        [
          placePart(drawPanel('green'), [8, 108, 272, 32]),
          placePart(drawImage('queue_flag'), [8, 22, 52, 104]),
          placeGrid(
            queue.map(id => drawImage(id)),
            [30, 76, 254, 52],
            { gap: 0 },
          ),
        ],
        160,
      ),
      choices: addDistractors(queue[position], queue, random, 4).map(
        createWordChoice,
      ),
    });
  });
}
