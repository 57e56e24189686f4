import { createCantoneseClip } from '../clips';
import { createWordChoice } from '../questionParts';
import { createCardQuestion, definePrompt, splitIds } from './cardQuestions';
import { SHORT_STIMULUS_HEIGHT, drawImage, drawSingle } from './drawings';

/** Returns a picture choice for something that the vocabulary lacks. */
export function createNamedChoice([illustration, zhHant, en, spoken = zhHant]) {
  return {
    id: illustration,
    illustration,
    label: { zhHant, en },
    audio: createCantoneseClip(spoken),
  };
}

/**
 * Builds questions from a table. A row is `[zhHant, en, spoken, ...tasks]`. A
 * task is 'answer distractor distractor', optionally after 'subject:', a thing
 * that is shown and named above the cards. Ids are vocabulary words or the ids
 * of `extraChoices`. `stimulusIllustration` is shown in tasks without a subject.
 */
export function createRiddles(
  rows,
  { extraChoices = [], stimulusIllustration, hasSpeakers } = {},
) {
  const getChoice = id =>
    extraChoices.find(choice => choice.id === id) ?? createWordChoice(id);
  return rows.flatMap(([zhHant, en, spoken, ...tasks]) =>
    tasks.map(task => {
      const [choiceIds, subjectId] = task.split(':').reverse();
      const subject = subjectId && getChoice(subjectId);
      const illustration = subject?.illustration ?? stimulusIllustration;
      return createCardQuestion({
        ...definePrompt(zhHant, en, spoken),
        key: task.replace(/\W+/g, '-'),
        targetAudio: subject?.audio,
        stimulus:
          illustration &&
          drawSingle(
            drawImage(illustration),
            hasSpeakers ? SHORT_STIMULUS_HEIGHT : undefined,
          ),
        hasSpeakers,
        choices: splitIds(choiceIds).map(getChoice),
      });
    }),
  );
}
