import { createCantoneseClip } from '../../clips';
import {
  createFallbackPrompt,
  createSoundItem,
} from '../../englishGames/questionParts';
import { getContrastingSound } from '../../phonics/minimalPairs';
import {
  createEnglishChoice,
  createWordItem,
  defineSkill,
} from '../../questionParts';
import { getWord } from '../../vocabulary';

const BACKDROP = 'backdrop_reading_nook';
const JIGSAW_PIECE_COUNT = 6;

// A jigsaw cannot be missed, so it has a skill of its own, which never becomes weak.
const JIGSAW_SKILL = defineSkill({
  id: 'story-jigsaw',
  name: { zhHant: '故事砌圖', en: 'Story jigsaws' },
  homeTip: {
    zhHant: '砌好後，請孩子説説圖中發生了甚麼事。',
    en: 'Ask your child to say what is happening in the finished picture.',
  },
});

/** The finished picture is followed by the page's own sentence. */
export function createJigsawQuestion(page, pageIndex) {
  return {
    key: `jigsaw-${pageIndex + 1}`,
    interaction: 'storyJigsaw',
    backdrop: BACKDROP,
    prompt: {
      zhHant: '砌好故事裏的圖畫。',
      en: 'Put the story picture together.',
    },
    promptAudio: createCantoneseClip('故事入面幅圖散咗，幫手砌好佢吖。'),
    scene: {
      illustration: page.illustration,
      text: page.text,
      pieceCount: JIGSAW_PIECE_COUNT,
    },
    answer: { rule: 'equals', value: true },
    learningItem: JIGSAW_SKILL,
    successAudio: page.audio,
    celebrationMs: 2500,
  };
}

/** The answer is the list of the word's letters, in lower case. */
export function createDictationQuestion(wordId) {
  const { english, englishAudio } = getWord(wordId);
  return {
    key: `dictation-${wordId}`,
    interaction: 'typeWord',
    backdrop: BACKDROP,
    prompt: {
      zhHant: '聽一聽，把字打出來。',
      en: 'Listen, then type the word.',
    },
    promptAudio: createCantoneseClip('聽清楚，撳字母打呢個字出嚟吖。'),
    targetAudio: englishAudio,
    fallbackPrompt: createFallbackPrompt('打出', 'Type', english),
    scene: { wordId },
    answer: { rule: 'equals', value: [...english] },
    learningItem: createWordItem(wordId),
    successAudio: englishAudio,
  };
}

/** Returns two questions, one for each word of the pair. */
export function createPairQuestions({ words }) {
  return words.map((word, index) => {
    const otherWord = words[1 - index];
    return {
      key: `pair-${word.id}-${otherWord.id}`,
      interaction: 'chooseHeardWord',
      backdrop: BACKDROP,
      prompt: {
        zhHant: '聽清楚，是哪一個字？',
        en: 'Listen closely. Which word is it?',
      },
      introductionAudio: createCantoneseClip('先聽吓呢兩個字。'),
      promptAudio: createCantoneseClip('聽清楚，呢個係邊個字呀？'),
      targetAudio: word.englishAudio,
      fallbackPrompt: createFallbackPrompt('找出', 'Find', word.english),
      choices: words.map(({ id }) => createEnglishChoice(id)),
      answer: { rule: 'equals', value: word.id },
      learningItem: createSoundItem(getContrastingSound(word, otherWord)),
    };
  });
}
