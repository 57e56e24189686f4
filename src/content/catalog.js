import keyBy from 'lodash/keyBy';
import once from 'lodash/once';
import { CHAPTER_2_SECTIONS } from './chapter2Sections';
import { COURSE_GAMES } from './courses';
import { getContentIdOfQuestion } from './defineQuestionSet';
import { INTERVIEW_ITEMS } from './interview';
import { PRACTICE_ITEMS } from './practice';
import { SCHOOL_WORD_ITEMS } from './schoolWords';
import { ENGLISH_STORY_ITEMS } from './stories/english';

export const getContentItems = once(() => [
  ...COURSE_GAMES.flatMap(game => game.items),
  ...PRACTICE_ITEMS,
  ...INTERVIEW_ITEMS,
  ...CHAPTER_2_SECTIONS.flatMap(({ games }) => games).flatMap(
    game => game.items,
  ),
  ...ENGLISH_STORY_ITEMS,
]);

// School word items belong to no chapter: they open by id and are never listed.
const getItemsById = once(() =>
  keyBy([...getContentItems(), ...SCHOOL_WORD_ITEMS], 'id'),
);

/** Returns the item with `contentId`, or undefined if this release has none. */
export function findContentItem(contentId) {
  return getItemsById()[contentId];
}

/** Returns the scored questions of an item; an empty list for unscored content. */
export function getQuestions(contentId) {
  return findContentItem(contentId)?.getQuestions?.() ?? [];
}

/** Returns the question with `questionId`, or undefined if this release has none. */
export function findQuestion(questionId) {
  return getQuestions(getContentIdOfQuestion(questionId)).find(
    ({ id }) => id === questionId,
  );
}
