import range from 'lodash/range';
import { pickItem, sampleItems } from '../../../utils/random';
import { createCantoneseClip, createPhonemeClip } from '../../clips';
import { defineGame } from '../../defineGame';
import {
  createWordChoice,
  createWordChoices,
  createWordItem,
  defineSkill,
} from '../../questionParts';
import { getWord } from '../../vocabulary';
import { RIDDLES_BY_STAGE } from './torchRiddles';

const POSITION_COUNT = 7;
const DARKNESS_BY_STAGE = [0.8, 0.9, 0.96];

// prettier-ignore
const TOY_IDS_BY_STAGE = [
  ['ball', 'teddy_bear', 'toy_car', 'balloon', 'doll', 'drum', 'blocks', 'book'],
  ['robot', 'kite', 'rubber_duck', 'rocking_horse', 'crayon', 'bicycle', 'train', 'aeroplane'],
  ['jigsaw', 'spinning_top', 'skipping_rope', 'lantern', 'rocket', 'piano', 'sailing_boat', 'whistle'],
];

// In stage 3 the two objects of a pair look alike.
// prettier-ignore
const OBJECT_PAIRS_BY_STAGE = [
  [['ball', 'cat'], ['apple', 'drum'], ['dog', 'cup'], ['fish', 'book']],
  [['schoolbag', 'rabbit'], ['umbrella', 'cake'], ['robot', 'turtle'], ['clock', 'kite']],
  [['spoon', 'fork'], ['pencil', 'crayon'], ['lion', 'tiger'], ['taxi', 'lorry']],
];

const SIZES = [
  { id: 'big', scale: 1, zhHant: '大', spoken: '大' },
  { id: 'small', scale: 0.55, zhHant: '小', spoken: '細' },
];

// Stage 1 has sounds that can be held, stage 2 stops, and stage 3 close neighbours.
// prettier-ignore
const SOUND_GROUPS_BY_STAGE = [
  [['sun', 'moon', 'fish', 'lion'], ['sock', 'monkey', 'fox', 'rabbit']],
  [['ball', 'cat', 'dog', 'hen'], ['pig', 'tiger', 'bus', 'key']],
  [['ship', 'soap', 'chair'], ['van', 'web', 'fork'], ['net', 'leaf', 'robot']],
];

// prettier-ignore
const CLUE_SKILL = defineSkill({
  id: 'follow-two-clues',
  name: { zhHant: '聽兩個提示找答案', en: 'Following two clues' },
  homeTip: { zhHant: '輪流出謎語：「可以吃，但不是水果」。', en: 'Take turns at riddles: “You can eat it, but it is not a fruit.”' },
});

const FIND_AUDIO = createCantoneseClip('用電筒照吓，幫我搵：');

function createNameQuestions({ stage, choiceCount, random }) {
  const candidateIds = TOY_IDS_BY_STAGE[stage - 1];
  return candidateIds.map(answerId => {
    const { chinese, english, spokenAudio } = getWord(answerId);
    return {
      key: answerId,
      prompt: { zhHant: `${chinese}在哪裏？`, en: `Find the ${english}.` },
      promptAudio: FIND_AUDIO,
      targetAudio: spokenAudio,
      choices: createWordChoices({
        answerId,
        candidateIds,
        choiceCount,
        random,
      }),
      answer: { rule: 'equals', value: answerId },
      learningItem: createWordItem(answerId),
    };
  });
}

function createSizedChoice(wordId, size) {
  const { illustration, chinese, english, spoken, spokenJyutping } =
    getWord(wordId);
  return {
    id: `${size.id}-${wordId}`,
    illustration,
    scale: size.scale,
    label: {
      zhHant: `${size.zhHant}的${chinese}`,
      en: `${size.id} ${english}`,
    },
    audio: createCantoneseClip(`${size.spoken}嘅${spoken}`, {
      [spoken]: spokenJyutping,
    }),
  };
}

/** One distractor shares the answer's object and the other its size. */
function createSizeQuestions({ stage }) {
  return OBJECT_PAIRS_BY_STAGE[stage - 1].flatMap(pair =>
    pair.map((wordId, index) => {
      const target = createSizedChoice(wordId, SIZES[index]);
      return {
        key: target.id,
        prompt: {
          zhHant: `${target.label.zhHant}在哪裏？`,
          en: `Find the ${target.label.en}.`,
        },
        promptAudio: FIND_AUDIO,
        targetAudio: target.audio,
        choices: [
          target,
          createSizedChoice(wordId, SIZES[1 - index]),
          createSizedChoice(pair[1 - index], SIZES[index]),
        ],
        answer: { rule: 'equals', value: target.id },
        learningItem: createWordItem(wordId),
      };
    }),
  );
}

function createSoundQuestions({ stage, choiceCount, random }) {
  return SOUND_GROUPS_BY_STAGE[stage - 1].flatMap(candidateIds =>
    candidateIds.map(answerId => {
      const { graphemes, englishAudio } = getWord(answerId);
      const [{ letters, sound }] = graphemes;
      const choices = createWordChoices({
        answerId,
        candidateIds,
        choiceCount,
        random,
      });
      return {
        key: answerId,
        prompt: {
          zhHant: '哪個英文字用這個音開頭？',
          en: 'Which one starts with this sound?',
        },
        fallbackPrompt: {
          zhHant: `哪個英文字用 ${letters} 開頭？`,
          en: `Which one starts with ${letters}?`,
        },
        promptAudio: createCantoneseClip('邊樣嘢嘅英文名，係用呢個音開頭㗎？'),
        targetAudio: createPhonemeClip(sound),
        choices: choices.map(choice => ({
          ...choice,
          audio: getWord(choice.id).englishAudio,
        })),
        answer: { rule: 'equals', value: answerId },
        successAudio: [createPhonemeClip(sound), englishAudio],
        learningItem: createWordItem(answerId),
      };
    }),
  );
}

function createRiddleQuestions({ stage, random }) {
  return RIDDLES_BY_STAGE[stage - 1].flatMap(riddle =>
    riddle.answerIds.map(answerId => ({
      key: `${riddle.id}.${answerId}`,
      prompt: { zhHant: riddle.zhHant, en: riddle.en },
      promptAudio: createCantoneseClip(`我要搵嘅嘢，${riddle.spoken}`),
      choices: [
        answerId,
        ...sampleItems(riddle.excludedIds, 2, random),
        pickItem(riddle.unrelatedIds, random),
      ].map(createWordChoice),
      answer: { rule: 'equals', value: answerId },
      learningItem: CLUE_SKILL,
    })),
  );
}

const QUESTION_CREATORS = {
  N: createNameQuestions,
  K1: createSizeQuestions,
  K2: createSoundQuestions,
  K3: createRiddleQuestions,
};

function createQuestions(options) {
  const { classLevel, stage, choiceCount, random } = options;
  return QUESTION_CREATORS[classLevel](options).map(question => ({
    ...question,
    celebrationMs: 1800,
    scene: {
      darkness: DARKNESS_BY_STAGE[stage - 1],
      positionIndexes: sampleItems(range(POSITION_COUNT), choiceCount, random),
    },
  }));
}

export const FIND_NAMED_OBJECTS_GAME = defineGame({
  id: 'find-named-objects',
  subject: 'reading',
  title: { zhHant: '電筒尋寶', en: 'Torch Hunt' },
  illustration: 'tile_find_named_objects',
  backdrop: 'backdrop_attic',
  interaction: 'findNamedObjects',
  createQuestions,
});
