import { createCantoneseClip } from '../clips';
import { defineQuestionSet } from '../defineQuestionSet';
import { createText, defineSkill } from '../questionParts';
import { getNumberWord } from '../vocabulary';

const ROUND_LENGTH = 5;

function defineLevel({ subject, backdrop, ladderLevel, definition }) {
  const { illustration, homeTip, readings, createQuestions } = definition;
  const id = `practice-${subject}.${ladderLevel}`;
  const title = createText(definition.title);
  const numeral = getNumberWord(ladderLevel).chinese;
  return defineQuestionSet({
    id,
    chapter: 1,
    kind: 'practice',
    level: 'all',
    subject,
    tier: ladderLevel === 1 ? 'free' : 'premium',
    order: ladderLevel,
    ladderLevel,
    title,
    titleAudio: createCantoneseClip(
      `第${numeral}級，${title.zhHant}。`,
      readings,
    ),
    illustration,
    roundLength: ROUND_LENGTH,
    questionDefaults: {
      backdrop,
      interaction: 'chooseDrawing',
      learningItem:
        homeTip &&
        defineSkill({ id, name: title, homeTip: createText(homeTip) }),
    },
    createQuestions,
  });
}

/**
 * Defines a subject and one content item per element of `levels`, easiest
 * first. A level is `{ title, illustration, createQuestions(random) }`, with
 * optional `readings` for its spoken title. With `homeTip`, the level is also
 * the skill of every question that has no `learningItem` of its own.
 */
export function defineLadder({ id, title, illustration, backdrop, levels }) {
  return {
    id,
    title: createText(title),
    titleAudio: createCantoneseClip(title[0]),
    illustration,
    items: levels.map((definition, index) =>
      defineLevel({
        subject: id,
        backdrop,
        ladderLevel: index + 1,
        definition,
      }),
    ),
  };
}
