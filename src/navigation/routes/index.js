import { ACTION_TOYS_ROUTES } from './actionToysRoutes';
import { ART_TOYS_ROUTES } from './artToysRoutes';
import { BILLING_ROUTES } from './billingRoutes';
import { CHINESE_STORIES_ROUTES } from './chineseStoriesRoutes';
import { CORE_ROUTES } from './coreRoutes';
import { DAILY_PLAN_ROUTES } from './dailyPlanRoutes';
import { ENGLISH_STORIES_ROUTES } from './englishStoriesRoutes';
import { FLASHCARDS_ROUTES } from './flashcardsRoutes';
import { HANDWRITING_ROUTES } from './handwritingRoutes';
import { INTERVIEW_ROUTES } from './interviewRoutes';
import { PRACTICE_ROUTES } from './practiceRoutes';
import { REPORT_ROUTES } from './reportRoutes';
import { SCHOOL_WORDS_ROUTES } from './schoolWordsRoutes';
import { STICKERS_ROUTES } from './stickersRoutes';

/** Every screen of a family that has a profile. The first is the initial one; each loads when it first opens. */
export const APP_ROUTES = [
  ...CORE_ROUTES,
  ...ACTION_TOYS_ROUTES,
  ...ART_TOYS_ROUTES,
  ...BILLING_ROUTES,
  ...CHINESE_STORIES_ROUTES,
  ...DAILY_PLAN_ROUTES,
  ...ENGLISH_STORIES_ROUTES,
  ...FLASHCARDS_ROUTES,
  ...HANDWRITING_ROUTES,
  ...INTERVIEW_ROUTES,
  ...PRACTICE_ROUTES,
  ...REPORT_ROUTES,
  ...SCHOOL_WORDS_ROUTES,
  ...STICKERS_ROUTES,
];
