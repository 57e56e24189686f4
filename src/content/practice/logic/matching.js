import range from 'lodash/range';
import { sampleItems } from '../../../utils/random';
import { createWordChoice } from '../../questionParts';
import { getWord } from '../../vocabulary';
import {
  addDistractors,
  createCardQuestion,
  definePrompt,
  getCyclicItem,
  splitIds,
} from '../cardQuestions';
import {
  GAP,
  drawGroup,
  drawImage,
  drawRow,
  drawStimulus,
  placePart,
} from '../drawings';

// prettier-ignore
const LOOKALIKE_SETS = [
  'apple tomato peach', 'cat tiger fox', 'bus minibus tram', 'duck chick rubber_duck',
  'shoes slippers sandals', 'horse zebra cow', 'taxi car police_car',
].map(splitIds);

export function createIdenticalQuestions() {
  return LOOKALIKE_SETS.flatMap(wordIds =>
    wordIds.map(answerId =>
      createCardQuestion({
        ...definePrompt(
          '哪一個和它一模一樣？',
          'Which one is exactly the same?',
          '邊個同上面嗰個一模一樣呀？',
        ),
        interaction: 'chooseCard',
        stimulus: { illustration: answerId },
        answerId,
        choices: wordIds.map(createWordChoice),
      }),
    ),
  );
}

// prettier-ignore
const SILHOUETTE_SETS = [
  'giraffe elephant rabbit snail crab butterfly turtle',
  'banana pear pineapple carrot cherry ice_cream mushroom',
  'umbrella scissors key chair aeroplane kettle bicycle',
].map(splitIds);

export function createSilhouetteQuestions(random) {
  return SILHOUETTE_SETS.flatMap(wordIds =>
    wordIds.map(wordId =>
      createCardQuestion({
        ...definePrompt(
          '這是誰的影子？',
          'Whose shadow is this?',
          '呢個係邊個嘅影子呀？',
        ),
        interaction: 'chooseCard',
        stimulus: { illustration: wordId, isSilhouette: true },
        choices: addDistractors(wordId, wordIds, random).map(createWordChoice),
      }),
    ),
  );
}

// prettier-ignore
const KINDS = [
  'dog cow lion panda rabbit pig', 'apple banana grapes pear strawberry watermelon', 'bus taxi tram lorry ship aeroplane',
  'coat dress trousers socks jumper skirt', 'bed chair table sofa', 'pencil rubber ruler crayon scissors',
].map(splitIds);

export function createOddOneOutQuestions(random) {
  return range(24).map(index => {
    const commonIds = sampleItems(getCyclicItem(KINDS, index), 3, random);
    const oddKind = getCyclicItem(
      KINDS,
      index + 1 + Math.floor(index / KINDS.length),
    );
    const wordIds = [...sampleItems(oddKind, 1, random), ...commonIds];
    return createCardQuestion({
      ...definePrompt(
        '哪一個不是同類？',
        'Which one does not belong?',
        '邊個同其他三個唔同類呀？',
      ),
      key: wordIds.join('-'),
      interaction: 'chooseCard',
      choices: wordIds.map(createWordChoice),
    });
  });
}

// An object, its partner, and two unrelated objects.
// prettier-ignore
const PARTNERS = [
  'socks shoes cup kite', 'key door banana pencil', 'pencil rubber spoon socks', 'bowl chopsticks ruler cap',
  'table chair umbrella toothbrush', 'raincoat wellies lamp fork', 'soap towel drum crayon', 'toothbrush cup hammer ball',
  'paper scissors slippers kettle', 'fork plate comb balloon', 'comb hairdryer wok blocks', 'pyjamas bed bicycle saucepan',
  'book schoolbag soap kettle', 'hammer wood towel ice_cream', 'scarf gloves sandals spoon', 'sofa television hoe swimsuit',
  'envelope letter_bag bowl toothbrush', 'kettle cup shoes jigsaw', 'steering_wheel car bed piano', 'sunglasses sun_hat chopsticks broom',
].map(splitIds);

export function createPartnerQuestions() {
  return PARTNERS.map(([wordId, ...choiceIds]) =>
    createCardQuestion({
      ...definePrompt(
        '哪一樣常常和它一起用？',
        'Which one is used with it?',
        '邊樣嘢成日同佢一齊用㗎？',
      ),
      key: wordId,
      targetAudio: getWord(wordId).spokenAudio,
      stimulus: drawRow([drawImage(wordId), GAP]),
      choices: choiceIds.map(createWordChoice),
    }),
  );
}

const JIGSAW_IDS = splitIds(
  'tsing_ma_bridge clock_tower big_buddha observation_wheel airport summer lion_dance fire_engine train rocking_horse',
);
// prettier-ignore
const QUADRANTS = [
  { column: 0, row: 0, label: { zhHant: '左上角', en: 'Top left' } },
  { column: 1, row: 0, label: { zhHant: '右上角', en: 'Top right' } },
  { column: 0, row: 1, label: { zhHant: '左下角', en: 'Bottom left' } },
  { column: 1, row: 1, label: { zhHant: '右下角', en: 'Bottom right' } },
];

function createMissingPieceQuestion(illustration, quadrant, random) {
  const drawPiece = ({ column, row }) => ({
    type: 'crop',
    illustration,
    column,
    row,
  });
  const pieces = QUADRANTS.map(piece =>
    placePart(piece === quadrant ? GAP : drawPiece(piece), [
      44 + piece.column * 100,
      12 + piece.row * 100,
      100,
    ]),
  );
  return createCardQuestion({
    ...definePrompt(
      '少了哪一塊？',
      'Which piece is missing?',
      '幅圖唔見咗一塊，係邊一塊呀？',
    ),
    key: `${illustration}-${quadrant.column}-${quadrant.row}`,
    stimulus: drawStimulus(pieces),
    choices: addDistractors(quadrant, QUADRANTS, random).map(piece => ({
      id: `${piece.column}-${piece.row}`,
      label: piece.label,
      drawing: drawPiece(piece),
    })),
    successAudio: getWord(illustration).spokenAudio,
  });
}

export function createMissingPieceQuestions(random) {
  return JIGSAW_IDS.flatMap((illustration, index) =>
    [index, index + 3].map(offset =>
      createMissingPieceQuestion(
        illustration,
        getCyclicItem(QUADRANTS, offset),
        random,
      ),
    ),
  );
}

// Each picture clearly faces one side.
const ASYMMETRIC_IDS = splitIds(
  'fish duck snail giraffe whale turtle kettle cup lorry helicopter horse bird slide key',
);

function drawPair([first, second], effects) {
  return drawGroup([
    placePart(drawImage(first, effects), [0, 25, 50]),
    placePart(drawImage(second, effects), [50, 25, 50]),
  ]);
}

function createMirrorQuestion(wordIds) {
  const isPair = wordIds.length === 2;
  const drawWords = (ids, effects) =>
    isPair ? drawPair(ids, effects) : drawImage(ids[0], effects);
  const distractor = isPair
    ? {
        label: { zhHant: '位置沒有對調', en: 'Not swapped over' },
        drawing: drawWords(wordIds, { isMirrored: true }),
      }
    : {
        label: { zhHant: '上下倒轉', en: 'Upside down' },
        drawing: drawWords(wordIds, { isUpsideDown: true }),
      };
  return createCardQuestion({
    ...definePrompt(
      '照鏡子時，鏡裏是甚麼樣子？',
      'What does it look like in the mirror?',
      '中間有塊鏡。鏡入面會係點樣嘅呢？',
    ),
    key: wordIds.join('-'),
    stimulus: drawStimulus([
      placePart(drawWords(wordIds), [8, 52, 120]),
      placePart(drawImage('standing_mirror'), [124, 14, 40, 196]),
      placePart(GAP, [162, 54, 116]),
    ]),
    choices: [
      {
        id: 'mirrored',
        label: { zhHant: '左右相反', en: 'Turned round' },
        drawing: drawWords([...wordIds].reverse(), { isMirrored: true }),
      },
      {
        id: 'unchanged',
        label: { zhHant: '沒有改變', en: 'Just the same' },
        drawing: drawWords(wordIds),
      },
      { id: 'other', ...distractor },
    ],
  });
}

export function createMirrorQuestions() {
  const pairs = range(6).map(index => [
    ASYMMETRIC_IDS[index],
    ASYMMETRIC_IDS[index + 6],
  ]);
  return [...ASYMMETRIC_IDS.map(id => [id]), ...pairs].map(
    createMirrorQuestion,
  );
}
