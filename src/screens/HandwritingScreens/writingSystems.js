import { FourLineGuide, SquareGuide } from '../../components/tracing/PadGuides';
import {
  HANDWRITING_GAME,
  findHandwritingCharacter,
  getStrokeData,
} from '../../content/characters';
import {
  LETTER_GAME,
  findHandwritingLetter,
  getLetterStrokeData,
} from '../../content/letters';
import { CharacterFace, LetterFace } from './components/GlyphFaces';

/* All that differs between writing characters and writing letters. */

export const CHARACTER_SYSTEM = {
  game: HANDWRITING_GAME,
  findGlyph: findHandwritingCharacter,
  getStrokeData,
  Guide: SquareGuide,
  Face: CharacterFace,
  describeGlyph: ({ jyutping, english, illustration, audio }) => ({
    reading: jyutping,
    meaning: english,
    illustration,
    clips: [audio],
  }),
};

export const LETTER_SYSTEM = {
  game: LETTER_GAME,
  findGlyph: findHandwritingLetter,
  getStrokeData: getLetterStrokeData,
  Guide: FourLineGuide,
  Face: LetterFace,
  describeGlyph: ({ sound, word, audio, soundAudio }) => ({
    reading: `/${sound}/`,
    meaning: word.english,
    illustration: word.illustration,
    clips: [audio, soundAudio, word.englishAudio],
  }),
};
