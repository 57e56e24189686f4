import range from 'lodash/range';
import {
  CHOICE_COUNT_BY_CLASS,
  CLASS_LEVELS,
  ROUND_LENGTH_BY_CLASS,
} from '../config/constants';
import { createCantoneseClip } from './clips';
import { defineQuestionSet } from './defineQuestionSet';

const STAGES = range(1, 4);

function getTier({ chapter, classLevel, stage }) {
  const isNurseryCourse = chapter === 1 && classLevel === 'N';
  return isNurseryCourse || stage === 1 ? 'free' : 'premium';
}

/**
 * Defines a scored game with one content item per class and stage.
 * `createQuestions({ classLevel, stage, choiceCount, random })` returns the
 * questions of one stage; docs/content.md lists their fields.
 */
export function defineGame({
  id,
  chapter = 1,
  subject,
  title,
  titleAudio = createCantoneseClip(title.zhHant),
  illustration,
  backdrop,
  interaction,
  createQuestions,
}) {
  const items = CLASS_LEVELS.flatMap(classLevel =>
    STAGES.map(stage =>
      defineQuestionSet({
        id: `${id}.${classLevel}.${stage}`,
        gameId: id,
        chapter,
        kind: 'game',
        level: classLevel,
        subject,
        tier: getTier({ chapter, classLevel, stage }),
        order: stage,
        title,
        roundLength: ROUND_LENGTH_BY_CLASS[classLevel],
        questionDefaults: { backdrop, interaction },
        createQuestions: random =>
          createQuestions({
            classLevel,
            stage,
            choiceCount: CHOICE_COUNT_BY_CLASS[classLevel],
            random,
          }),
      }),
    ),
  );
  return { id, subject, title, titleAudio, illustration, items };
}

/** Returns the content items of `game` that a child of `classLevel` sees. */
export function getGameItems(game, classLevel) {
  return game.items.filter(({ level }) => [classLevel, 'all'].includes(level));
}
