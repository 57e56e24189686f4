import { BLEND_PHONEMES } from './blendPhonemes';
import { READ_ENGLISH_SENTENCES } from './readEnglishSentences';
import { SPELL_WORDS } from './spellWords';

export const ENGLISH_GAMES = [
  READ_ENGLISH_SENTENCES,
  SPELL_WORDS,
  BLEND_PHONEMES,
];
