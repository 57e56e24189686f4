import { MAXIMUM_NICKNAME_LENGTH } from '../config/constants';

const ZERO_WIDTH_CHARACTERS = /[\u200B\u200E\u200F\u2060]/g;

/** Returns `text` in NFC, trimmed, with each run of white space as one space. */
export function normalizeNickname(text) {
  return text
    .replace(ZERO_WIDTH_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
}

/** Returns 'empty', 'tooLong' or null. Length is counted in code points. */
export function getNicknameError(text) {
  const length = Array.from(normalizeNickname(text)).length;
  if (length === 0) {
    return 'empty';
  }
  return length > MAXIMUM_NICKNAME_LENGTH ? 'tooLong' : null;
}
