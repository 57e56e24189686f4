import sortBy from 'lodash/sortBy';
import { findQuestion } from '../../../src/content/catalog';
import { getWord } from '../../../src/content/vocabulary';
import {
  listIllustrations,
  listImages,
  listLeaves,
  listTexts,
  pickById,
  pickCard,
  solveByListening,
  testAnswerKeys,
} from '../../support/practiceSolving';

const NUMERALS = '一二三四五六七八九十';
// Characters that are not part of the vocabulary's own name for their picture.
const SYNONYMS = { sun: '日', tree: '木', mouth: '口' };
const OPPOSITE_PAIRS = [
  '大小',
  '多少',
  '上下',
  '高矮',
  '長短',
  '輕重',
  '快慢',
  '冷熱',
  '哭笑',
  '黑白',
  '開關',
  '日夜',
];
const CHARACTERS_BY_RADICAL = {
  氵: '汁汗池沙泳洗海',
  木: '杯板枝桃梳桶椰',
  口: '叫吃吹咬哨唱喝',
};
// Every noun that each measure word may count, in writing or in speech.
// prettier-ignore
const NOUNS_BY_MEASURE_WORD = {
  隻: '貓 小鳥 兔子 魚 蛇 鞋子 筷子', 條: '魚 蛇 毛巾 筷子', 本: '書', 枝: '鉛筆 蠟筆 花 筷子', 張: '紙 牀 毛巾', 朵: '花 雲',
  件: '外套 雨衣', 把: '雨傘 剪刀', 輛: '汽車', 棵: '樹 花', 雙: '鞋子 筷子',
};
const WORD_ORDER = [
  '我 弟弟 媽媽 爸爸 妹妹 哥哥 姐姐 婆婆 公公 牛 貓 老師',
  '愛 想',
  '吃 喝 看 坐 唱 踢 寫 買 洗 開 放',
];
// For each question, the text around its answer in the passage.
// prettier-ignore
const ANSWER_CONTEXTS = {
  '妹妹吃甚麼？': '妹妹吃_', '媽媽喝甚麼？': '媽媽喝_', '爸爸坐甚麼車？': '爸爸坐_', '誰吃草？': '_吃草', '誰在牀上？': '_在牀上', '姐姐有甚麼？': '姐姐有_',
  '公公在做甚麼？': '公公在_', '姐姐去做甚麼？': '姐姐去_', '花是甚麼顏色？': '花是_', '弟弟有多少本書？': '弟弟有_本', '媽媽拿出甚麼？': '媽媽拿出_',
  '爸爸買了甚麼？': '爸爸買_', '誰在樹下？': '樹下有小_', '天上有甚麼？': '天上有_', '弟弟愛吃甚麼？': '他愛吃_', '媽媽做甚麼工作？': '媽媽是_',
  '我先做甚麼？': '先_', '今天天氣怎樣？': '今天是_', '誰走得慢？': '_走得慢', '哥哥想去哪裏？': '哥哥想看_',
};

const readText = drawing => listTexts(drawing).join('');

function isPictureOf(picture, text) {
  if (NUMERALS.includes(text)) {
    return listImages(picture).length === NUMERALS.indexOf(text) + 1;
  }
  const [wordId] = listIllustrations(picture);
  return getWord(wordId).chinese.includes(text) || SYNONYMS[wordId] === text;
}

function solveRecognition(question) {
  const { stimulus } = question.scene;
  const text = readText(stimulus);
  if (text) {
    return pickCard(question, ({ drawing }) => isPictureOf(drawing, text));
  }
  const response = pickCard(question, ({ drawing }) =>
    isPictureOf(stimulus, readText(drawing)),
  );
  return response === solveByListening(question) && response;
}

function solveOpposite(question) {
  const text = readText(question.scene.stimulus);
  return pickById(
    question,
    OPPOSITE_PAIRS.find(pair => pair.includes(text)).replace(text, ''),
  );
}

function solveCompound(question) {
  const { stimulus } = question.scene;
  const { chinese } = getWord(listIllustrations(stimulus)[0]);
  return pickCard(
    question,
    ({ drawing }) =>
      readText(stimulus).replace('?', readText(drawing)) === chinese,
  );
}

function solveMeasureWord(question) {
  const noun = listTexts(question.scene.stimulus).at(-1);
  return pickCard(question, ({ id }) =>
    NOUNS_BY_MEASURE_WORD[id].split(' ').includes(noun),
  );
}

function solveSentenceOrder({ choices }) {
  const getRank = ({ chinese }) =>
    [...WORD_ORDER, chinese].findIndex(words =>
      words.split(' ').includes(chinese),
    );
  return (
    new Set(choices.map(getRank)).size === choices.length &&
    sortBy(choices, getRank).map(({ id }) => id)
  );
}

function solvePassage(question) {
  const context = ANSWER_CONTEXTS[question.prompt.zhHant];
  const passage = readText(question.scene.stimulus);
  return pickCard(question, ({ label }) =>
    passage.includes(context.replace('_', label.zhHant.replace(/^[綿小]/, ''))),
  );
}

testAnswerKeys('chinese', {
  1: solveByListening,
  2: solveRecognition,
  3: solveRecognition,
  4: solveRecognition,
  5: solveRecognition,
  6: solveOpposite,
  7: solveRecognition,
  8: solveCompound,
  9: solveMeasureWord,
  10: question =>
    pickCard(question, ({ id }) =>
      CHARACTERS_BY_RADICAL[id].includes(readText(question.scene.stimulus)),
    ),
  11: solveSentenceOrder,
  12: solvePassage,
});

test('a passage reads 上 as a verb in 上山', () => {
  const { scene } = findQuestion('practice-chinese.12/妹妹想上山');

  const syllables = listLeaves(scene.stimulus).flatMap(
    ({ jyutping }) => jyutping ?? [],
  );

  expect(syllables.join(' ')).toContain('soeng5 saan1');
});
