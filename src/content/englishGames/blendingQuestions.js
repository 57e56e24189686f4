import intersection from 'lodash/intersection';
import sortBy from 'lodash/sortBy';
import { shuffleItems } from '../../utils/random';
import { createCantoneseClip } from '../clips';
import { GRAPHEME_CLIPS } from '../phonics';
import { createEnglishChoice } from '../questionParts';
import { getWord } from '../vocabulary';
import { createFallbackPrompt, createSoundItem } from './questionParts';

/**
 * - `echo`: the word is spoken, and again at the end of the slide.
 * - `initial`: only the first grapheme is on the slide.
 * - `blend`: the child hears the separate sounds and joins them alone.
 */
const PROMPTS = {
  echo: {
    prompt: {
      zhHant: '滑過字母，再餵小恐龍。',
      en: 'Slide over the letters, then feed Dino.',
    },
    speech: '滑過啲字母，再餵呢塊餅俾小恐龍吖。',
  },
  initial: {
    prompt: {
      zhHant: '哪一個以這個音開頭？',
      en: 'Feed Dino the one that starts with this sound.',
    },
    speech: '邊塊餅係呢個音開頭㗎？餵俾小恐龍吖。',
  },
  blend: {
    prompt: {
      zhHant: '拼一拼字母，再餵小恐龍。',
      en: 'Blend the sounds, then feed Dino the word.',
    },
    speech: '滑過啲字母拼一拼，再餵小恐龍。留意呢個音。',
  },
};

const listSounds = wordId =>
  getWord(wordId).graphemes.map(({ sound }) => sound);

/** Only `blend` gets the most similar words, so that no single sound gives its answer away. */
function rankDistractors({ wordId, mode, candidateIds, random }) {
  const sounds = listSounds(wordId);
  const otherIds = shuffleItems(
    candidateIds.filter(id => id !== wordId),
    random,
  );
  return mode === 'blend'
    ? sortBy(otherIds, id => -intersection(sounds, listSounds(id)).length)
    : otherIds.filter(id => !listSounds(id).includes(sounds[0]));
}

/** Returns a Sound Slide question that practises the IPA `sound` in `wordId`. `mode` is a key of PROMPTS. */
export function createBlendingQuestion({
  wordId,
  sound,
  mode,
  candidateIds,
  choiceCount,
  random,
}) {
  const { english, graphemes, englishAudio } = getWord(wordId);
  const { prompt, speech } = PROMPTS[mode];
  const distractorIds = rankDistractors({
    wordId,
    mode,
    candidateIds,
    random,
  }).slice(0, choiceCount - 1);
  return {
    key: `blend-${wordId}`,
    interaction: 'blendPhonemes',
    backdrop: 'backdrop_slide_park',
    prompt,
    promptAudio: createCantoneseClip(speech),
    targetAudio: mode === 'echo' ? englishAudio : GRAPHEME_CLIPS[sound],
    fallbackPrompt: createFallbackPrompt('請餵小恐龍吃', 'Feed Dino', english),
    choices: [wordId, ...distractorIds].map(createEnglishChoice),
    scene: {
      wordId,
      graphemes: mode === 'initial' ? graphemes.slice(0, 1) : graphemes,
      isWordSpoken: mode === 'echo',
    },
    answer: { rule: 'equals', value: wordId },
    learningItem: createSoundItem(sound),
    celebrationMs: 1800,
  };
}
