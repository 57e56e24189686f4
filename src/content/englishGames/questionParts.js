import { getWord } from '../vocabulary';

/** Returns a picture choice that says the word in English. */
export function createEnglishChoice(wordId) {
  const { illustration, label, englishAudio } = getWord(wordId);
  return { id: wordId, illustration, label, audio: englishAudio };
}

export function createSoundItem(ipa) {
  return { type: 'sound', id: ipa };
}

/** Returns the caption that names the English `text` when its audio is missing. */
export function createFallbackPrompt(zhHantVerb, englishVerb, text) {
  return { zhHant: `${zhHantVerb} ${text}`, en: `${englishVerb} “${text}”` };
}
