import isEqual from 'lodash/isEqual';
import { getQuestions } from '../../src/content/catalog';
import { isCorrectResponse } from '../../src/domain/answers';

/* Functions that solve ladder questions from what is drawn and said, never from `answer`. */

/** Lists everything in `drawing` except groups and panels, in drawing order. */
export function listLeaves(drawing) {
  if (drawing.type === 'group') {
    return drawing.parts.flatMap(listLeaves);
  }
  return drawing.type === 'panel' ? [] : [drawing];
}

export const listImages = drawing =>
  listLeaves(drawing).filter(({ type }) => type === 'image');
export const listIllustrations = drawing =>
  listImages(drawing).map(({ illustration }) => illustration);

/** Lists the texts in `drawing`, with '?' for a gap. */
export function listTexts(drawing) {
  return listLeaves(drawing)
    .filter(({ type }) => type === 'text' || type === 'gap')
    .map(({ chinese, english }) => chinese ?? english ?? '?');
}

/** Returns the response for the only card that satisfies `isRight`, or else the list of those that do. */
export function pickCard({ choices }, isRight) {
  const ids = choices.filter(isRight).map(({ id }) => id);
  return ids.length === 1 ? ids[0] : ids;
}

export const pickById = (question, ...ids) =>
  pickCard(question, ({ id }) => ids.some(other => isEqual(other, id)));

/** Defines a test per level that `solversByLevel[level](question)` gives the accepted response to every question. */
export function testAnswerKeys(subjectId, solversByLevel) {
  test.each([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12])(
    `every question of ${subjectId} level %i has exactly the right key`,
    level => {
      const unsolved = getQuestions(`practice-${subjectId}.${level}`)
        .map(question => ({
          question,
          response: solversByLevel[level](question),
        }))
        .filter(
          ({ question, response }) => !isCorrectResponse(question, response),
        );

      expect(
        unsolved.map(
          ({ question, response }) =>
            `${question.id}: ${JSON.stringify(response)}`,
        ),
      ).toEqual([]);
    },
  );
}

/** Picks the card whose own clip is the one that the question plays. */
export function solveByListening(question) {
  return pickCard(question, ({ audio }) =>
    isEqual(audio, question.targetAudio),
  );
}

/** Returns where the animal of a position drawing is, judging by the frames. */
export function describePosition({ parts }) {
  const furniture = parts.find(({ illustration }) =>
    /^(position_|bed$)/.test(illustration),
  );
  const animal = parts.find(
    ({ illustration }) => !/^(position_|bed$)/.test(illustration),
  );
  const center = {
    x: animal.frame.x + animal.frame.width / 2,
    y: animal.frame.y + animal.frame.height / 2,
  };
  if (furniture.illustration !== 'position_table') {
    return {
      animalId: animal.illustration,
      position: furniture.illustration === 'bed' ? 'on the bed' : 'in the box',
    };
  }
  const verticalPosition = center.y < furniture.frame.y ? 'on' : 'under';
  const isBeside = center.x > furniture.frame.x + furniture.frame.width;
  return {
    animalId: animal.illustration,
    position: `${isBeside ? 'beside' : verticalPosition} the table`,
  };
}

/**
 * Picks the card that `facts` allows. Each fact is `[pattern, ids]`: every
 * thing for which a question that matches `pattern` is true. The pattern is
 * tested on the English prompt followed by the id of the thing shown.
 */
export function solveByFacts(question, facts) {
  const { stimulus } = question.scene;
  const text = [
    question.prompt.en,
    ...(stimulus ? listIllustrations(stimulus) : []),
  ].join(' ');
  const [, ids = ''] = facts.find(([pattern]) => pattern.test(text)) ?? [];
  return pickById(question, ...ids.split(' '));
}
