import { ROUTES } from '../../config/routeNames';
import { findContentItem } from '../../content/catalog';
import { CHAPTER_2_SECTIONS } from '../../content/chapter2Sections';
import { COURSE_GAMES } from '../../content/courses';
import { REVIEW_ACTIVITY } from '../../content/dailyPlan';
import { SCHOOL_WORDS_MENU } from '../../content/schoolWords';
import { getStoryOfItem } from '../../content/stories/english';

const GAMES = [
  ...COURSE_GAMES,
  ...CHAPTER_2_SECTIONS.flatMap(({ games }) => games),
];

function describeItem(item) {
  if (item.storyId) {
    return { ...item, illustration: getStoryOfItem(item.id).coverIllustration };
  }
  const { title, illustration } =
    GAMES.find(({ id }) => id === item.gameId) ?? item;
  return { title, illustration, routeName: item.routeName };
}

/** Returns the `title`, `illustration` and `routeName` of a plan's step. */
export function describeStep({ type, params }) {
  if (type === 'content') {
    return describeItem(findContentItem(params.contentId));
  }
  const { title, illustration } =
    type === 'review' ? REVIEW_ACTIVITY : SCHOOL_WORDS_MENU;
  return { title, illustration, routeName: ROUTES.gamePlayer };
}
