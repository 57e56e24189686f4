import { createCantoneseClip } from '../../clips';
import { createWordItem } from '../../questionParts';
import { getWord } from '../../vocabulary';
import {
  createCardQuestion,
  createFallbackPrompt,
  definePrompt,
  getCyclicItem,
  splitIds,
} from '../cardQuestions';
import {
  GAP,
  SHORT_STIMULUS_HEIGHT,
  drawChinese,
  drawCopies,
  drawGroup,
  drawImage,
  drawPosition,
  drawRow,
  drawScaled,
  drawStimulus,
  placeGrid,
  placePart,
} from '../drawings';
import {
  createReadingClip,
  createTextChoice,
  createTextItem,
  drawTaughtText,
} from './taughtText';

function drawCaptioned(picture, caption) {
  return drawGroup(
    [placePart(picture, [22, 0, 56]), placePart(caption, [0, 52, 100, 76])],
    100,
    124,
  );
}

// Neighbouring pairs are unrelated in meaning, so they can supply each other's distractors.
// prettier-ignore
const OPPOSITES = [
  { 大: drawScaled('ball', 1), 小: drawScaled('ball', 0.4) },
  { 冷: drawImage('cold'), 熱: drawImage('hot') },
  { 哭: drawImage('sad'), 笑: drawImage('happy') },
  { 高: drawImage('giraffe'), 矮: drawScaled('turtle', 0.6) },
  { 快: drawImage('rocket'), 慢: drawImage('snail') },
  { 黑: drawImage('black'), 白: drawImage('white') },
  { 多: drawCopies('apple', 9), 少: drawCopies('apple', 2, { capacity: 9 }) },
  { 開: drawImage('door_ajar'), 關: drawImage('door') },
  { 上: drawPosition('cat', 'onTable'), 下: drawPosition('cat', 'underTable') },
  { 長: drawImage('pencil_long'), 短: drawImage('pencil_short') },
  { 日: drawImage('sun'), 夜: drawImage('moon') },
  { 重: drawImage('elephant'), 輕: drawImage('balloon') },
].map(Object.entries);

export function createOppositeQuestions() {
  return OPPOSITES.flatMap((pair, pairIndex) =>
    pair.map(([text, picture], side) => {
      const distractors = [1, 2].map(offset =>
        getCyclicItem(
          getCyclicItem(OPPOSITES, pairIndex + offset),
          side + offset,
        ),
      );
      const [answerText] = pair[1 - side];
      return createCardQuestion({
        ...definePrompt(
          '它的相反是甚麼？',
          'What is its opposite?',
          '邊個字同呢個字相反呀？',
        ),
        key: text,
        targetAudio: createReadingClip(text),
        stimulus: drawRow([picture, drawTaughtText(text)]),
        hasSpeakers: true,
        choices: [pair[1 - side], ...distractors].map(
          ([choiceText, choicePicture]) => ({
            ...createTextChoice(choiceText),
            drawing: drawCaptioned(choicePicture, drawTaughtText(choiceText)),
          }),
        ),
        successAudio: [text, answerText].map(createReadingClip),
        learningItem: createTextItem(answerText),
      });
    }),
  );
}

// A word whose second character is hidden, then two characters that make no word with its first.
// prettier-ignore
const COMPOUNDS = [
  'train 手耳', 'raincoat 門羊', 'aeroplane 瓜牙', 'watermelon 車耳', 'ice_cream 門手', 'milk 門雨', 'schoolbag 雨牙',
  'toothbrush 山羊', 'umbrella 牛口', 'gloves 雨羊', 'computer 羊瓜', 'telephone 牛瓜', 'towel 月車', 'egg 山月',
  'balloon 羊牙', 'kite 牛耳', 'panda 車月', 'pencil 耳雨', 'glasses 山牛', 'mooncake 手羊',
].map(splitIds);

export function createCompoundQuestions() {
  return COMPOUNDS.map(([wordId, distractors]) => {
    const { chinese, illustration, chineseAudio } = getWord(wordId);
    const [first, second] = chinese;
    return createCardQuestion({
      ...definePrompt(
        '加上哪個字，才能組成這個詞語？',
        'Which character finishes the word?',
        '加上邊個字，先砌到呢個詞語呀？',
      ),
      key: wordId,
      targetAudio: chineseAudio,
      fallbackPrompt: createFallbackPrompt({ zhHant: chinese, en: chinese }),
      stimulus: drawStimulus([
        placePart(drawImage(illustration), [84, 8, 120]),
        placeGrid([drawTaughtText(first), GAP], [56, 128, 176, 86]),
      ]),
      choices: [second, ...distractors].map(text =>
        createTextChoice(text, { isHeard: true }),
      ),
      successAudio: chineseAudio,
      learningItem: createWordItem(wordId),
    });
  });
}

// A noun, its written measure word, then two that are wrong in both writing and speech.
// prettier-ignore
const MEASURE_WORDS = [
  'cat 隻本張', 'bird 隻件朵', 'rabbit 隻枝把', 'fish 條本朵', 'snake 條張輛', 'towel 條本棵', 'book 本條朵', 'pencil 枝件輛', 'crayon 枝朵雙', 'paper 張隻棵', 'bed 張條枝',
  'flower 朵本輛', 'cloud 朵把本', 'coat 件本枝', 'raincoat 件朵棵', 'umbrella 把本條', 'scissors 把棵朵', 'car 輛本枝', 'tree 棵件本', 'shoes 雙本朵', 'chopsticks 雙輛張',
].map(splitIds);

export function createMeasureWordQuestions() {
  return MEASURE_WORDS.map(([wordId, measureWords]) => {
    const { chinese, illustration, chineseAudio } = getWord(wordId);
    return createCardQuestion({
      ...definePrompt(
        '應該用哪一個量詞？',
        'Which measure word goes with it?',
        '呢樣嘢應該用邊個量詞呀？',
        { 量: 'loeng6' },
      ),
      key: wordId,
      targetAudio: chineseAudio,
      stimulus: drawStimulus(
        [
          placePart(drawImage(illustration), [102, 4, 84]),
          placeGrid(
            [drawTaughtText('一'), GAP, drawTaughtText(chinese)],
            [28, 90, 232, 66],
          ),
        ],
        SHORT_STIMULUS_HEIGHT,
      ),
      hasSpeakers: true,
      choices: [...measureWords].map(text => createTextChoice(text)),
      successAudio: [createReadingClip(`一${measureWords[0]}`), chineseAudio],
      learningItem: createTextItem(measureWords[0]),
    });
  });
}

// No character here contains either of the other two radicals.
// prettier-ignore
const RADICALS = [
  { radical: '氵', name: '三點水', en: 'water', illustration: 'water', examples: '海:sea 洗:wash_hands 汗:hot 沙:beach 池:scenery_pond 泳:swim 汁:juice' },
  { radical: '木', name: '木字旁', en: 'tree', illustration: 'tree', examples: '枝:scenery_blossom_tree 桃:peach 杯:cup 梳:comb 板:blackboard 椰:coconut 桶:plastic_bucket' },
  { radical: '口', name: '口字旁', en: 'mouth', illustration: 'mouth', examples: '吃:eat 喝:drink 唱:sing 叫:rooster 吹:wind 咬:teeth 哨:whistle' },
];

export function createRadicalQuestions() {
  const choices = RADICALS.map(({ radical, name, en, illustration }) => ({
    id: radical,
    drawing: drawGroup(
      [
        placePart(drawImage(illustration), [26, 0, 48]),
        placePart(drawChinese(radical), [0, 30, 100, 110]),
      ],
      100,
      124,
    ),
    label: { zhHant: name, en: `The ${en} radical` },
    audio: createCantoneseClip(name),
  }));
  return RADICALS.flatMap(({ radical, examples }) =>
    splitIds(examples).map(example => {
      const [text, illustration] = example.split(':');
      return createCardQuestion({
        ...definePrompt(
          '這個字的部首是甚麼？',
          'Which radical does it have?',
          '睇吓呢個字嘅左邊，佢係咩部首呀？',
        ),
        key: text,
        targetAudio: createReadingClip(text),
        stimulus: drawStimulus([
          placePart(drawImage(illustration), [14, 52, 120]),
          placePart(drawTaughtText(text), [140, 10, 134, 204]),
        ]),
        choices,
        answerId: radical,
        learningItem: createTextItem(text),
      });
    }),
  );
}
