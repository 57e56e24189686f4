import {
  createCantoneseClip,
  createEffectClip,
  createPhonemeClip,
} from '../../clips';
import { defineGame } from '../../defineGame';
import { createWordChoice, defineSkill } from '../../questionParts';
import { getWord } from '../../vocabulary';

// prettier-ignore
const SKILLS = {
  N: defineSkill({
    id: 'echo-beats',
    name: { zhHant: '跟着節拍敲打', en: 'Echoing beats' },
    homeTip: { zhHant: '拍一下或兩下手，請孩子跟着拍。', en: 'Clap once or twice and let your child copy you.' },
  }),
  K1: defineSkill({
    id: 'count-cantonese-syllables',
    name: { zhHant: '數粵語音節', en: 'Counting Cantonese syllables' },
    homeTip: { zhHant: '一邊説家人的名字，一邊每個字拍一下手。', en: 'Say family names together, with one clap for each syllable.' },
  }),
  K2: defineSkill({
    id: 'count-english-syllables',
    name: { zhHant: '數英文音節', en: 'Counting English syllables' },
    homeTip: { zhHant: '吃水果時一起拍出英文名：ba-na-na。', en: 'Clap the names of fruit at snack time: ba-na-na.' },
  }),
  K3: defineSkill({
    id: 'segment-phonemes',
    name: { zhHant: '把英文字拆成音', en: 'Splitting words into sounds' },
    homeTip: { zhHant: '像機械人一樣慢慢説 c-a-t，每個音舉一隻手指。', en: 'Talk like a robot, c-a-t, raising a finger for each sound.' },
  }),
};

// prettier-ignore
const DRUMMER_IDS_BY_STAGE = [
  ['cat', 'dog', 'rabbit', 'panda'],
  ['monkey', 'pig', 'duck', 'frog'],
  ['tiger', 'elephant', 'penguin', 'sheep'],
];

// prettier-ignore
const CANTONESE_WORD_IDS_BY_STAGE = [
  ['cat', 'dog', 'fish', 'flower', 'apple', 'banana', 'panda', 'aeroplane'],
  ['horse', 'book', 'egg_tart', 'butterfly', 'ice_cream', 'giraffe', 'robot', 'pineapple_bun'],
  ['lantern', 'penguin', 'helicopter', 'sandwich', 'owl', 'strawberry', 'peak_tram', 'sunglasses'],
];

// Each entry is a word id with a hyphen between its syllables.
// prettier-ignore
const ENGLISH_WORDS_BY_STAGE = [
  ['cat', 'dog', 'bus', 'sun', 'ap-ple', 'pan-da', 'ti-ger', 'mon-key'],
  ['fish', 'cake', 'rab-bit', 'pen-cil', 'ro-bot', 'ba-na-na', 'el-e-phant', 'to-ma-to'],
  ['snake', 'train', 'pen-guin', 'rain-bow', 'um-brel-la', 'but-ter-fly', 'wa-ter-mel-on', 'hel-i-cop-ter'],
];

// Most words have three phonemes; the others keep three from being a safe guess.
// prettier-ignore
const PHONEME_WORD_IDS_BY_STAGE = [
  ['cat', 'dog', 'sun', 'pig', 'bus', 'hen', 'map', 'egg', 'bee', 'key'],
  ['fish', 'duck', 'ship', 'moon', 'sheep', 'chick', 'cow', 'car', 'shoes', 'sea'],
  ['tree', 'star', 'ant', 'book', 'leaf', 'frog', 'drum', 'crab', 'nest', 'owl'],
];

/** `beatFaces` has one entry per expected beat, shown after the right answer. */
function createBeatQuestion({
  wordId,
  beatFaces,
  audio,
  modelBeatCount = 0,
  hasOutlines = false,
  ...fields
}) {
  const { illustration, label } = createWordChoice(wordId);
  return {
    key: wordId,
    targetAudio: audio,
    scene: {
      card: { id: wordId, illustration, label, audio },
      beatFaces,
      modelBeatCount,
      hasOutlines,
    },
    answer: { rule: 'equals', value: beatFaces.length },
    successAudio: audio,
    celebrationMs: 2400,
    ...fields,
  };
}

/** Stage 1 outlines the lanterns to fill, stage 2 shows only dots, and stage 3 is by ear. */
function createEchoQuestions({ stage }) {
  return DRUMMER_IDS_BY_STAGE[stage - 1].flatMap(wordId => {
    const { chinese, english, spoken, spokenJyutping } = getWord(wordId);
    return [1, 2].map(beatCount =>
      createBeatQuestion({
        hasOutlines: stage === 1,
        key: `${wordId}.${beatCount}`,
        wordId,
        beatFaces: Array(beatCount).fill({ illustration: 'icon_star' }),
        audio: createEffectClip(`lion_beats_${beatCount}`),
        modelBeatCount: stage < 3 ? beatCount : 0,
        prompt: {
          zhHant: `聽${chinese}打鼓，跟着打。`,
          en: `Listen to the ${english}, then copy the beats.`,
        },
        fallbackPrompt: {
          zhHant: `請打 ${beatCount} 下鼓。`,
          en: `Beat the drum ${beatCount === 1 ? 'once' : 'twice'}.`,
        },
        promptAudio: createCantoneseClip(`聽吓${spoken}打幾多下，跟住打吖。`, {
          [spoken]: spokenJyutping,
          下: 'haa5',
        }),
      }),
    );
  });
}

function createWordFallback(word) {
  return { zhHant: `讀一讀再打鼓：${word}`, en: `Say it and drum it: ${word}` };
}

function createCantoneseQuestions({ stage }) {
  return CANTONESE_WORD_IDS_BY_STAGE[stage - 1].map(wordId => {
    const { spoken, spokenAudio } = getWord(wordId);
    return createBeatQuestion({
      wordId,
      beatFaces: Array.from(spoken, chinese => ({ chinese })),
      audio: spokenAudio,
      prompt: {
        zhHant: '每聽到一個字，打一下鼓。',
        en: 'One beat for each Cantonese syllable.',
      },
      fallbackPrompt: createWordFallback(spoken),
      promptAudio: createCantoneseClip('一個字，打一下鼓。聽住喇：', {
        下: 'haa5',
      }),
    });
  });
}

function createEnglishQuestions({ stage }) {
  return ENGLISH_WORDS_BY_STAGE[stage - 1].map(hyphenatedWord => {
    const syllables = hyphenatedWord.split('-');
    const { id, english, englishAudio } = getWord(syllables.join(''));
    return createBeatQuestion({
      wordId: id,
      beatFaces: syllables.map(syllable => ({ english: syllable })),
      audio: englishAudio,
      prompt: {
        zhHant: '每個英文音節，打一下鼓。',
        en: 'One beat for each English syllable.',
      },
      fallbackPrompt: createWordFallback(english),
      promptAudio: createCantoneseClip('呢個英文字有幾多拍？一拍打一下鼓。', {
        下: 'haa5',
      }),
    });
  });
}

function createPhonemeQuestions({ stage }) {
  return PHONEME_WORD_IDS_BY_STAGE[stage - 1].map(wordId => {
    const { english, englishAudio, graphemes } = getWord(wordId);
    return createBeatQuestion({
      wordId,
      beatFaces: graphemes.map(({ letters }) => ({ english: letters })),
      audio: englishAudio,
      prompt: {
        zhHant: '把英文字拆開，每個音打一下。',
        en: 'Sound it out: one beat for each sound.',
      },
      fallbackPrompt: createWordFallback(english),
      promptAudio: createCantoneseClip('將個英文字慢慢拆開，一個音打一下鼓。', {
        下: 'haa5',
      }),
      successAudio: [
        ...graphemes.map(({ sound }) => createPhonemeClip(sound)),
        englishAudio,
      ],
    });
  });
}

const QUESTION_CREATORS = {
  N: createEchoQuestions,
  K1: createCantoneseQuestions,
  K2: createEnglishQuestions,
  K3: createPhonemeQuestions,
};

export const TAP_SYLLABLES_GAME = defineGame({
  id: 'tap-syllables',
  subject: 'reading',
  title: { zhHant: '舞獅打鼓', en: 'Lion Drum' },
  illustration: 'tile_tap_syllables',
  backdrop: 'backdrop_temple_square',
  interaction: 'tapSyllables',
  createQuestions: options =>
    QUESTION_CREATORS[options.classLevel](options).map(question => ({
      ...question,
      learningItem: SKILLS[options.classLevel],
    })),
});
