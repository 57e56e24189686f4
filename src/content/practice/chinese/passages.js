import { createWordChoice } from '../../questionParts';
import { createCardQuestion, definePrompt, splitIds } from '../cardQuestions';
import {
  JYUTPING_HEIGHT,
  STIMULUS_WIDTH,
  drawChinese,
  drawImage,
  drawJyutping,
  drawStimulus,
  placePart,
} from '../drawings';
import { getJyutping } from './taughtText';

const CHARACTER_WIDTH = 42;
const FULL_STOP_WIDTH = 26;
// Keeps a six-letter syllable from wrapping where a font size is rounded up.
const JYUTPING_OVERHANG = 4;
const LINE_HEIGHT = 66;

// Two sentences; the question, written, in English and spoken; then the answer and two distractors.
// prettier-ignore
const PASSAGES = [
  ['哥哥吃蘋果。妹妹吃西瓜。', '妹妹吃甚麼？', 'What does the little sister eat?', '妹妹食咩呀？', 'watermelon apple banana'],
  ['媽媽喝水。弟弟喝牛奶。', '媽媽喝甚麼？', 'What does Mum drink?', '媽媽飲咩呀？', 'water milk juice'],
  ['爸爸坐巴士。媽媽坐電車。', '爸爸坐甚麼車？', 'What does Dad ride?', '爸爸搭咩車呀？', 'bus tram taxi'],
  ['小貓吃魚。小馬吃草。', '誰吃草？', 'Who eats grass?', '邊個食草呀？', 'horse cat dog'],
  ['小狗在門外。小貓在牀上。', '誰在牀上？', 'Who is on the bed?', '邊個喺牀上面呀？', 'cat dog rabbit'],
  ['我有氣球。姐姐有風箏。', '姐姐有甚麼？', 'What does the big sister have?', '家姐有咩呀？', 'kite balloon ball'],
  ['公公在看書。婆婆在唱歌。', '公公在做甚麼？', 'What is Grandpa doing?', '公公做緊咩呀？', 'read sing sleep'],
  ['哥哥去游泳。姐姐去跑步。', '姐姐去做甚麼？', 'What does the big sister do?', '家姐去做咩呀？', 'run swim dance'],
  ['花是紅色的。草是綠色的。', '花是甚麼顏色？', 'What colour is the flower?', '啲花係咩顏色呀？', 'red green yellow'],
  ['我有三本書。弟弟有五本。', '弟弟有多少本書？', 'How many books does the little brother have?', '細佬有幾多本書呀？', 'five three eight'],
  ['下雨了。媽媽拿出雨衣。', '媽媽拿出甚麼？', 'What does Mum take out?', '媽媽攞咩出嚟呀？', 'raincoat umbrella wellies'],
  ['今天我生日。爸爸買蛋糕。', '爸爸買了甚麼？', 'What did Dad buy?', '爸爸買咗咩呀？', 'cake egg bread'],
  ['樹上有小鳥。樹下有小羊。', '誰在樹下？', 'Who is under the tree?', '邊個喺樹下面呀？', 'sheep bird monkey'],
  ['天黑了。天上有月亮。', '天上有甚麼？', 'What is in the sky?', '天上面有咩呀？', 'moon sun aeroplane'],
  ['弟弟不吃魚。他愛吃雞蛋。', '弟弟愛吃甚麼？', 'What does the little brother like to eat?', '細佬鍾意食咩呀？', 'egg fish cake'],
  ['媽媽是醫生。爸爸是老師。', '媽媽做甚麼工作？', 'What is Mum’s job?', '媽媽做咩工作㗎？', 'doctor teacher chef'],
  ['我先洗手。然後吃飯。', '我先做甚麼？', 'What do I do first?', '句子入面嘅小朋友，首先做咩呀？', 'wash_hands eat brush_teeth'],
  ['昨天下雨。今天是晴天。', '今天天氣怎樣？', 'What is the weather today?', '句子話，今日天氣係點呀？', 'sunny_day rain snow'],
  ['小兔跑得快。烏龜走得慢。', '誰走得慢？', 'Who is slow?', '句子話，邊個行得慢呀？', 'turtle rabbit horse'],
  ['妹妹想上山。哥哥想看海。', '哥哥想去哪裏？', 'Where does the big brother want to go?', '哥哥想去邊度呀？', 'sea mountain school'],
];

// A character's reading where it starts one of these words, in place of getJyutping's.
const FIRST_SYLLABLE_BY_WORD = { 上山: 'soeng5' };

function getSyllable(sentence, index) {
  const word = sentence.slice(index, index + 2);
  return FIRST_SYLLABLE_BY_WORD[word] ?? getJyutping(sentence[index]);
}

function placeSentence(sentence, lineIndex, sentences) {
  const maximumLength = Math.max(...sentences.map(({ length }) => length));
  const left =
    (STIMULUS_WIDTH - maximumLength * CHARACTER_WIDTH - FULL_STOP_WIDTH) / 2;
  const top = 70 + lineIndex * LINE_HEIGHT;
  const getLeft = index => left + index * CHARACTER_WIDTH;
  return [
    ...Array.from(sentence).flatMap((character, index) => [
      placePart(drawChinese(character), [
        getLeft(index),
        top,
        CHARACTER_WIDTH,
        LINE_HEIGHT,
      ]),
      placePart(drawJyutping(getSyllable(sentence, index)), [
        getLeft(index) - JYUTPING_OVERHANG,
        top + 56,
        CHARACTER_WIDTH + 2 * JYUTPING_OVERHANG,
        JYUTPING_HEIGHT,
      ]),
    ]),
    placePart(drawChinese('。'), [
      getLeft(sentence.length),
      top,
      FULL_STOP_WIDTH,
      LINE_HEIGHT,
    ]),
  ];
}

export function createPassageQuestions() {
  return PASSAGES.map(([passage, zhHant, en, spoken, choiceIds]) => {
    const sentences = passage.split('。').filter(Boolean);
    return createCardQuestion({
      ...definePrompt(zhHant, en, `自己讀吓呢兩句。${spoken}`),
      key: sentences[0],
      stimulus: drawStimulus([
        placePart(drawImage('book'), [108, 6, 72]),
        ...sentences.map(placeSentence),
      ]),
      choices: splitIds(choiceIds).map(createWordChoice),
    });
  });
}
