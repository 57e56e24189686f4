import range from 'lodash/range';
import sum from 'lodash/sum';
import uniq from 'lodash/uniq';
import { findHandwritingCharacter } from '../characters/handwritingCharacters';
import { createCantoneseClip } from '../clips';
import { defineGame } from '../defineGame';
import {
  createCharacterChoice,
  createCharacterItem,
  createSlotAnswer,
  createSlots,
  listGaps,
  sampleDistractors,
} from './characterChoices';
import { EXTRA_CHARACTERS, RADICALS, WORKSHOP_SETS } from './workshopSets';

const PLUS_CLIP = createCantoneseClip('加', { 加: 'gaa1' });
const BECOMES_CLIP = createCantoneseClip('就變成');

// prettier-ignore
const PROMPTS = {
  pictograph: {
    prompt: { zhHant: '圖畫會變成哪一個字？', en: 'Which character does the picture become?' },
    promptAudio: createCantoneseClip('睇吓幅圖，會變成邊個字呢？'),
  },
  oneGap: {
    prompt: { zhHant: '這個字少了哪一部分？', en: 'Which part of the character is missing?' },
    promptAudio: createCantoneseClip('呢個字唔見咗一邊，幫手搵返吖。', { 返: 'faan1' }),
  },
  allGaps: {
    prompt: { zhHant: '找出各部件，拼成這個字。', en: 'Find the parts that make this character.' },
    promptAudio: createCantoneseClip('搵齊啲部件，砌出呢個字吖。'),
  },
};

function createComponentChoice(char) {
  if (char in RADICALS) {
    const { name, readings } = RADICALS[char];
    return {
      id: char,
      chinese: char,
      label: name,
      audio: createCantoneseClip(name.zhHant, readings),
    };
  }
  return createCharacterChoice(char, EXTRA_CHARACTERS[char]?.[0]);
}

function getStrokeCount(char) {
  return (
    RADICALS[char]?.strokeCount ??
    EXTRA_CHARACTERS[char]?.[1] ??
    findHandwritingCharacter(char).strokeCount
  );
}

/** Returns the choices of `chars`, each with the range of the whole character's strokes that it makes. */
function createParts(chars) {
  const strokeCounts = chars.map(getStrokeCount);
  return chars.map((char, index) => ({
    ...createComponentChoice(char),
    strokeRange: {
      from: sum(strokeCounts.slice(0, index)),
      to: sum(strokeCounts.slice(0, index + 1)),
    },
  }));
}

function createPictographQuestions({ pictographs, choiceCount, random }) {
  const candidates = Object.keys(pictographs).map(createComponentChoice);
  return candidates.map(target => {
    const illustration = pictographs[target.id];
    const slots = createSlots([target], [0]);
    const distractors = sampleDistractors({
      candidates,
      excludedChoices: [target],
      count: choiceCount - 1,
      random,
    });
    return {
      ...PROMPTS.pictograph,
      key: target.id,
      interaction: 'matchPictograph',
      targetAudio: target.audio,
      scene: {
        target,
        slots,
        illustration,
        ancientIllustration: `pictograph_${illustration}`,
      },
      choices: [target, ...distractors],
      answer: createSlotAnswer(slots),
      learningItem: createCharacterItem(target.id),
      celebrationMs: 2600,
    };
  });
}

function createCompositionQuestions({
  compositions,
  gapIndex,
  choiceCount,
  random,
}) {
  const rows = compositions.split(' ').map(row => row.split('='));
  const candidates = uniq(rows.flatMap(([, parts]) => [...parts])).map(
    createComponentChoice,
  );
  const hasOneGap = gapIndex !== undefined;

  return rows.map(([char, componentChars]) => {
    const target = createCharacterChoice(char);
    const parts = createParts([...componentChars]);
    const slots = createSlots(
      parts,
      hasOneGap ? [gapIndex] : range(parts.length),
    );
    const gapChoices = uniq(listGaps(slots).map(({ id }) => id)).map(
      createComponentChoice,
    );
    const distractors = sampleDistractors({
      candidates,
      excludedChoices: parts,
      count: choiceCount - gapChoices.length,
      random,
    });
    return {
      ...(hasOneGap ? PROMPTS.oneGap : PROMPTS.allGaps),
      key: char,
      targetAudio: target.audio,
      scene: {
        target,
        slots,
        illustration: findHandwritingCharacter(char).illustration,
      },
      choices: [...gapChoices, ...distractors],
      answer: createSlotAnswer(slots, 'sameItems'),
      learningItem: createCharacterItem(char),
      successAudio: [
        ...parts.flatMap(({ audio }) => [PLUS_CLIP, audio]).slice(1),
        BECOMES_CLIP,
        target.audio,
      ],
      celebrationMs: 2600,
    };
  });
}

export const COMPOSE_CHARACTERS_GAME = defineGame({
  id: 'compose-characters',
  chapter: 2,
  subject: 'chinese',
  title: { zhHant: '單字工房', en: 'Character Workshop' },
  illustration: 'tile_compose_characters',
  backdrop: 'backdrop_workshop',
  interaction: 'composeCharacters',
  createQuestions: ({ classLevel, stage, ...options }) => {
    const set = WORKSHOP_SETS[classLevel][stage - 1];
    return set.pictographs
      ? createPictographQuestions({ ...set, ...options })
      : createCompositionQuestions({ ...set, ...options });
  },
});
