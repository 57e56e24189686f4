import { ROUTES } from '../../config/routeNames';
import { ENGLISH_CONVERSATION } from './categories/englishConversation';
import { FAMILY_SCHOOL } from './categories/familySchool';
import { GENERAL_KNOWLEDGE } from './categories/generalKnowledge';
import { GROUP_PROBLEM_SOLVING } from './categories/groupProblemSolving';
import { LISTENING_INSTRUCTIONS } from './categories/listeningInstructions';
import { MANNERS } from './categories/manners';
import { NUMBER_REASONING } from './categories/numberReasoning';
import { PICTURE_DESCRIPTION } from './categories/pictureDescription';
import { READ_ALOUD } from './categories/readAloud';
import { SELF_INTRODUCTION } from './categories/selfIntroduction';
import { SITUATIONAL_JUDGEMENT } from './categories/situationalJudgement';
import { STORY_COMPLETION } from './categories/storyCompletion';

/** In the order of the tiles, which a mock interview also follows. */
const CATEGORIES = [
  SELF_INTRODUCTION,
  FAMILY_SCHOOL,
  MANNERS,
  READ_ALOUD,
  NUMBER_REASONING,
  GENERAL_KNOWLEDGE,
  LISTENING_INSTRUCTIONS,
  PICTURE_DESCRIPTION,
  SITUATIONAL_JUDGEMENT,
  STORY_COMPLETION,
  ENGLISH_CONVERSATION,
  GROUP_PROBLEM_SOLVING,
];

export const INTERVIEW_ITEMS = CATEGORIES.map(
  ({ questions, ...category }, index) => ({
    ...category,
    chapter: 1,
    kind: 'interview',
    level: 'all',
    subject: 'interview',
    order: index + 1,
    routeName: ROUTES.interviewCategory,
    getInterviewQuestions: () => questions,
  }),
);
