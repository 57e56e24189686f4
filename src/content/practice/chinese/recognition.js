import range from 'lodash/range';
import { getNumberWord, getWord } from '../../vocabulary';
import {
  addDistractors,
  createCardQuestion,
  createFallbackPrompt,
  definePrompt,
  getCyclicItem,
  splitIds,
} from '../cardQuestions';
import { drawCopies, drawImage, drawSingle } from '../drawings';
import { COUNTER_IDS } from '../mathematics/counting';
import {
  createReadingClip,
  createTextChoice,
  createTextItem,
  drawTaughtText,
} from './taughtText';

/* An entry is `{ text, drawing, label }`. Distractors come from the answer's own set of entries. */

/** Parses a set written as '日:sun 月:moon', where each word id gives the picture. */
function parseEntries(notation) {
  return splitIds(notation).map(token => {
    const [text, wordId] = token.split(':');
    const { illustration, english } = getWord(wordId);
    return {
      text,
      drawing: drawImage(illustration),
      label: { zhHant: text, en: english },
    };
  });
}

/** Read the text, and pick its picture. */
function createReadingQuestions(entries, random) {
  return entries.map(entry =>
    createCardQuestion({
      ...definePrompt(
        '認一認，是哪一幅圖？',
        'Read it. Which picture is it?',
        '認吓上面嘅字，係邊幅圖呀？',
      ),
      key: `read-${entry.text}`,
      stimulus: drawSingle(drawTaughtText(entry.text)),
      choices: addDistractors(entry, entries, random).map(
        ({ text, drawing, label }) => ({
          id: text,
          drawing,
          label,
          audio: createReadingClip(text),
        }),
      ),
      learningItem: createTextItem(entry.text),
    }),
  );
}

/** See the picture, hear its name, and pick the text. */
function createNamingQuestions(entries, random) {
  return entries.map(entry =>
    createCardQuestion({
      ...definePrompt(
        '聽一聽，是哪一張字卡？',
        'Listen. Which card says it?',
        '睇吓幅圖，聽吓，係邊張字卡呀？',
      ),
      key: `name-${entry.text}`,
      targetAudio: createReadingClip(entry.text),
      fallbackPrompt: createFallbackPrompt({
        zhHant: entry.text,
        en: entry.text,
      }),
      stimulus: drawSingle(entry.drawing),
      choices: addDistractors(entry, entries, random).map(({ text }) =>
        createTextChoice(text, { isHeard: true }),
      ),
      learningItem: createTextItem(entry.text),
    }),
  );
}

function createTwoWayQuestions(sets, random) {
  return sets.flatMap(entries => [
    ...createReadingQuestions(entries, random),
    ...createNamingQuestions(entries, random),
  ]);
}

export function createPictographQuestions(random) {
  return [
    '日:sun 月:moon 山:mountain 水:water 火:fire 木:tree 田:field 門:door 石:stone 雲:cloud',
    '魚:fish 鳥:bird 馬:horse 牛:cow 羊:sheep 象:elephant 雨:rain 車:car 瓜:watermelon 手:hand',
  ].flatMap(notation => createReadingQuestions(parseEntries(notation), random));
}

export function createNumeralQuestions(random) {
  const createEntry = (value, illustration) => {
    const { chinese, label } = getNumberWord(value);
    return {
      text: chinese,
      label,
      drawing: drawCopies(illustration, value, {
        capacity: Math.max(4, value),
      }),
    };
  };
  const sets = [range(1, 6), range(6, 11)].map((values, index) =>
    values.map(value => createEntry(value, getCyclicItem(COUNTER_IDS, index))),
  );
  return createTwoWayQuestions(sets, random);
}

// A mouth shows teeth and a face shows eyes, so such pictures are in different sets.
export function createBodyQuestions(random) {
  return createTwoWayQuestions(
    [
      '眼:eye 耳:ear 口:mouth 手:hand 腳:foot',
      '鼻:nose 牙:teeth 眉:eyebrow 肚:tummy 腿:leg',
    ].map(parseEntries),
    random,
  );
}

// Pictures of siblings, and of grandparents, that differ only in detail are in different sets.
export function createFamilyQuestions(random) {
  const sets = [
    '爸爸:father 媽媽:mother 哥哥:elder_brother 公公:grandfather 嬰兒:baby',
    '姐姐:elder_sister 婆婆:grandmother 爺爺:paternal_grandfather',
    '弟弟:younger_brother 叔叔:uncle 阿姨:aunt',
    '妹妹:younger_sister 祖母:paternal_grandmother 家人:family',
  ];
  return createTwoWayQuestions(sets.map(parseEntries), random);
}

export function createActionQuestions(random) {
  const sets = [
    '吃飯:eat 睡覺:sleep 跑步:run 看書:read 唱歌:sing 游泳:swim 洗手:wash_hands',
    '喝水:drink 寫字:write 跳舞:dance 拍手:clap 踢球:kick 刷牙:brush_teeth',
  ];
  return createTwoWayQuestions(sets.map(parseEntries), random);
}
