import once from 'lodash/once';
import { CHAPTER_2_SECTIONS } from './chapter2Sections';
import { COURSE_GAMES } from './courses';
import { getContentIdOfQuestion } from './defineQuestionSet';
import { INTERVIEW_ITEMS } from './interview';
import { PRACTICE_ITEMS } from './practice';
import { SCHOOL_WORD_ITEMS } from './schoolWords';
import { ENGLISH_STORY_ITEMS } from './stories/english';

const getCourseItems = once(() => COURSE_GAMES.flatMap(game => game.items));

const getChapter2Items = once(() =>
  CHAPTER_2_SECTIONS.flatMap(({ games }) => games).flatMap(game => game.items),
);

export const getContentItems = once(() => [
  ...getCourseItems(),
  ...PRACTICE_ITEMS,
  ...INTERVIEW_ITEMS,
  ...getChapter2Items(),
  ...ENGLISH_STORY_ITEMS,
]);

/*
 * Where to look for an id, in order. Metro evaluates an imported module at its
 * first use, so opening one item does not load the rest of the catalog. School
 * word items belong to no chapter: they open by id and are never listed.
 */
const ITEM_SOURCES = [
  { idPattern: /^practice-/, getItems: () => PRACTICE_ITEMS },
  { idPattern: /^interview\./, getItems: () => INTERVIEW_ITEMS },
  { idPattern: /^english-story-/, getItems: () => ENGLISH_STORY_ITEMS },
  { idPattern: /^school-words\./, getItems: () => SCHOOL_WORD_ITEMS },
  { idPattern: /\.(N|K\d)\.\d$/, getItems: getCourseItems },
  { idPattern: /./, getItems: getChapter2Items },
];

/** Loads the catalog one source at a time, each in a task given to `scheduleTask`. */
export function preloadCatalog(scheduleTask) {
  ITEM_SOURCES.forEach(({ getItems }) => scheduleTask(() => getItems()));
}

/** Returns the item with `contentId`, or undefined if this release has none. */
export function findContentItem(contentId) {
  for (const { idPattern, getItems } of ITEM_SOURCES) {
    const item =
      idPattern.test(contentId) &&
      getItems().find(({ id }) => id === contentId);
    if (item) {
      return item;
    }
  }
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
