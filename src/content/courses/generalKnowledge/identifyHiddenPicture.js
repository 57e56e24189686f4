import { createCantoneseClip } from '../../clips';
import { defineGame } from '../../defineGame';
import { createWordChoices, createWordItem } from '../../questionParts';
import { getWord } from '../../vocabulary';
import {
  ANIMAL_CLUES,
  LANDMARK_CLUES,
  VEHICLE_CLUES,
  WORKER_CLUES,
} from './hiddenPictureClues';

/* `disguises` says, by stage, how the picture looks until the right answer. */
const COURSES = {
  N: {
    clues: ANIMAL_CLUES,
    viewIllustration: 'window_view_field',
    disguises: ['none', 'silhouette', 'closeUp'],
  },
  K1: {
    clues: VEHICLE_CLUES,
    viewIllustration: 'window_view_sky',
    disguises: ['none', 'silhouette', 'closeUp'],
  },
  K2: {
    clues: WORKER_CLUES,
    viewIllustration: 'window_view_street',
    disguises: ['none', 'none', 'none'],
  },
  K3: {
    clues: LANDMARK_CLUES,
    viewIllustration: 'window_view_sky',
    disguises: ['none', 'closeUp', 'none'],
  },
};

function createQuestions({ classLevel, stage, choiceCount, random }) {
  const { clues, viewIllustration, disguises } = COURSES[classLevel];
  const stageClues = clues[stage - 1];
  const answerIds = stageClues.map(([answerId]) => answerId);
  return stageClues.map(([answerId, spoken, zhHant, en, options = {}]) => {
    const { hiddenId = answerId, excludedIds = [], readings } = options;
    return {
      key: answerId,
      prompt: { zhHant, en },
      promptAudio: createCantoneseClip(`抹吓個窗。${spoken}`, readings),
      scene: {
        viewIllustration,
        hiddenIllustration: getWord(hiddenId).illustration,
        disguise: disguises[stage - 1],
      },
      choices: createWordChoices({
        answerId,
        candidateIds: answerIds.filter(id => !excludedIds.includes(id)),
        choiceCount,
        random,
      }),
      answer: { rule: 'equals', value: answerId },
      learningItem: createWordItem(answerId),
    };
  });
}

export const IDENTIFY_HIDDEN_PICTURE_GAME = defineGame({
  id: 'identify-hidden-picture',
  subject: 'general-knowledge',
  title: { zhHant: '抹抹窗', en: 'Misty Window' },
  illustration: 'tile_identify_hidden_picture',
  backdrop: 'backdrop_window_room',
  interaction: 'identifyHiddenPicture',
  createQuestions,
});
