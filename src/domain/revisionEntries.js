import keyBy from 'lodash/keyBy';
import { findContentItem, getQuestions } from '../content/catalog';
import { findHandwritingCharacter } from '../content/characters/handwritingCharacters';
import { getContentIdOfQuestion } from '../content/defineQuestionSet';
import { SOUNDS, getEnglishWords } from '../content/phonics';
import { findMainConfusion } from './confusions';
import { listRelatedQuestions } from './reviewSet';

/*
 * Turns stored weak items into what a parent reads. Each function returns
 * undefined for content that this release no longer has. Describing a character
 * or a skill builds one question set, so describe only the items that are shown.
 */

const WORDS_BY_ID = keyBy(getEnglishWords(), 'id');
const SOUNDS_BY_ID = keyBy(SOUNDS, 'id');
const CHINESE_TEXT = /^[\u3400-\u9FFF]+$/;

/** Returns the content item in which `weakItem` was last missed. */
export function findMissedContent({ lastMissedQuestionId }) {
  return findContentItem(getContentIdOfQuestion(lastMissedQuestionId));
}

/** The same word can be taught in either language. */
function isTaughtInEnglish(weakItem) {
  return findMissedContent(weakItem).subject === 'english';
}

function listClips({ choices, targetAudio, successAudio = [] }) {
  return [targetAudio, successAudio, choices.map(({ audio }) => audio)].flat();
}

/** Returns `{ text, jyutping, audio }`, with the reading that the missed question taught. */
export function describeCharacter(weakItem) {
  const text = weakItem.itemId;
  const audio =
    listRelatedQuestions(weakItem, getQuestions)
      .flatMap(listClips)
      .find(clip => clip?.text === text && clip.readings?.[text]) ??
    findHandwritingCharacter(text)?.audio;
  return audio && { text, jyutping: audio.readings[text], audio };
}

/** Returns `{ ipa, example, audio }`. */
export function describeSound({ itemId }) {
  const sound = SOUNDS_BY_ID[itemId];
  if (!sound) {
    return undefined;
  }
  const { english, englishAudio } = WORDS_BY_ID[sound.exampleWordId];
  return {
    ipa: sound.ipa,
    example: english,
    audio: [sound.audio, englishAudio],
  };
}

/** Returns `{ text, ipa, audio }` for an English word and `{ text, jyutping, audio }` for a Chinese one. */
export function describeWord(weakItem) {
  const word = WORDS_BY_ID[weakItem.itemId];
  if (!word) {
    return undefined;
  }
  return isTaughtInEnglish(weakItem)
    ? { text: word.english, ipa: word.ipa, audio: word.englishAudio }
    : { text: word.chinese, jyutping: word.jyutping, audio: word.chineseAudio };
}

/** Returns the skill's learning item, which has `name` and `homeTip`. */
export function describeSkill(weakItem) {
  return listRelatedQuestions(weakItem, getQuestions)[0]?.learningItem;
}

function getChoiceText(weakItem, choiceId) {
  if (weakItem.itemType === 'sound' && SOUNDS_BY_ID[choiceId]) {
    return SOUNDS_BY_ID[choiceId].spellings[0];
  }
  const word = WORDS_BY_ID[choiceId];
  if (word) {
    return isTaughtInEnglish(weakItem) ? word.english : word.chinese;
  }
  return CHINESE_TEXT.test(choiceId) ? choiceId : undefined;
}

/** Returns the main confusion of `weakItem` with the texts `expected` and `chosen`, if both have one. */
export function describeConfusion(weakItem) {
  const confusion = findMainConfusion(weakItem);
  if (!confusion) {
    return undefined;
  }
  const expected = getChoiceText(weakItem, confusion.expectedId);
  const chosen = getChoiceText(weakItem, confusion.chosenId);
  return expected && chosen && expected !== chosen
    ? { ...confusion, itemType: weakItem.itemType, expected, chosen }
    : undefined;
}
