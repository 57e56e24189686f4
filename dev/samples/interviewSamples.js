import { getContentIdOfQuestion } from '../../src/content/defineQuestionSet';
import {
  markInterviewQuestion,
  saveInterviewPosition,
} from '../../src/state/interviewSlice';
import { recordCompletion } from '../../src/state/progressSlices';
import {
  SAMPLE_PROFILE_ID,
  addSampleProfile,
  grantSamplePremium,
} from './sampleActions';

const profileId = SAMPLE_PROFILE_ID;

const RESUMED_QUESTION_IDS = [
  'interview.family-school/festival',
  'interview.read-aloud/planting',
  'interview.number-reasoning/two-steps',
  'interview.listening-instructions/story-detail',
  'interview.picture-description/beach-event',
  'interview.english-conversation/riddle',
  'interview.group-problem-solving/team-name',
];

export const INTERVIEW_SAMPLES = {
  interview: options => [
    addSampleProfile(options),
    grantSamplePremium(options.now),
    recordCompletion({
      profileId,
      contentId: 'interview.self-introduction',
      endedAt: options.now,
    }),
    ...RESUMED_QUESTION_IDS.map(questionId =>
      saveInterviewPosition({
        profileId,
        contentId: getContentIdOfQuestion(questionId),
        questionId,
      }),
    ),
    markInterviewQuestion({
      profileId,
      questionId: 'interview.situational-judgement/lost',
      mark: 'practiseAgain',
    }),
  ],
};
