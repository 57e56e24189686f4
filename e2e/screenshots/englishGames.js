const englishGestures = require('../support/englishGames');
const {
  createHintAction,
  createSuccessAction,
  defineQuestionScreenshot,
} = require('../support/gameScreenshots');
const { tapTestId, waitForTestId } = require('../support/gestures');
const { createScreenQuery, revealQuestion } = require('../support/player');

// In this sample, Day 1 of stories 1 to 3 is complete.
const DAY_1_COMPLETE_SAMPLE = 'report';

const showSuccess = createSuccessAction(englishGestures);
const showHint = createHintAction(englishGestures);

async function openWordDialog(page) {
  await tapTestId(page, 'sentence-word-0-1');
  await waitForTestId(page, 'word-dialog');
}

/** Returns the screenshot `name` of the question `questionId`, after `act(page, question)`. */
function defineScreenshotById([name, questionId, act]) {
  return {
    name: `english-${name}`,
    query: createScreenQuery(
      'GamePlayer',
      { questionIds: [questionId] },
      { sample: DAY_1_COMPLETE_SAMPLE },
    ),
    prepare: async page => {
      const question = await revealQuestion(page);
      await act?.(page, question);
    },
  };
}

// prettier-ignore
const GAME_SCREENSHOTS = [
  ['bridge-N', 'spell-words.N.1'],
  ['bridge-K2-success', 'spell-words.K2.2', showSuccess],
  ['bridge-K3', 'spell-words.K3.3'],
  ['slide-N', 'blend-phonemes.N.2'],
  ['slide-K1-success', 'blend-phonemes.K1.3', showSuccess],
  ['slide-K3-hint', 'blend-phonemes.K3.1', showHint],
  ['sentence-N-success', 'read-english-sentences.N.1', showSuccess],
  ['sentence-K2-success', 'read-english-sentences.K2.3', showSuccess],
  ['sentence-K3-size', 'read-english-sentences.K3.2'],
  ['sentence-K3', 'read-english-sentences.K3.3'],
].map(([name, contentId, act]) => defineQuestionScreenshot(`english-game-${name}`, contentId, act));

// prettier-ignore
const QUESTION_SCREENSHOTS = [
  ['game-word-dialog', 'read-english-sentences.K1.3/elephant-on-mat', openWordDialog],
  ['day2-spelling', 'english-story-2-day-2/spell-egg'],
  ['day2-jigsaw', 'english-story-1-day-2/jigsaw-3'],
  ['day2-jigsaw-success', 'english-story-3-day-2/jigsaw-2', showSuccess],
  ['day2-dictation', 'english-story-1-day-2/dictation-cat'],
  ['day2-dictation-hint', 'english-story-3-day-2/dictation-bell', showHint],
  ['day2-pair', 'english-story-3-day-2/pair-crown-clown'],
  ['day2-review', 'english-story-3-day-2/blend-hen'],
].map(defineScreenshotById);

module.exports = [...GAME_SCREENSHOTS, ...QUESTION_SCREENSHOTS];
