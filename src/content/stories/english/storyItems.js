import { ROUTES } from '../../../config/routeNames';
import { defineQuestionSet } from '../../defineQuestionSet';

function getItemFields(story, dayNumber) {
  return {
    id: `${story.id}-day-${dayNumber}`,
    storyId: story.id,
    chapter: 3,
    level: 'all',
    subject: 'english',
    tier: story.tier,
    order: (story.number - 1) * 2 + dayNumber,
    title: story.title,
  };
}

/** Returns the item for the reader and the sound lesson of `story`. */
export function createDay1Item(story) {
  return {
    ...getItemFields(story, 1),
    kind: 'story',
    routeName: ROUTES.storyReader,
  };
}

/** Returns the scored item of `story`, whose questions are `createQuestions(story, random)`. */
export function createDay2Item(story, createQuestions) {
  return defineQuestionSet({
    ...getItemFields(story, 2),
    kind: 'lesson',
    prerequisiteId: createDay1Item(story).id,
    createQuestions: random => createQuestions(story, random),
  });
}
