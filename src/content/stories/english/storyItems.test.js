import { getLockReason } from '../../../domain/access';
import { ENGLISH_STORIES } from './stories';
import { createDay1Item, createDay2Item } from './storyItems';

const createQuestions = story => [{ key: story.targetWordIds[0] }];
const getFreeLockReason = (story, results) =>
  getLockReason(createDay2Item(story, createQuestions), {
    hasPremium: false,
    results,
    ladders: {},
  });
const completeDay1 = story => ({ [createDay1Item(story).id]: { stars: 0 } });
const [firstStory, secondStory] = ENGLISH_STORIES;

test('Day 2 is locked until Day 1 is complete', () => {
  expect(getFreeLockReason(firstStory, {})).toBe('progress');
});

test('Day 2 of story 1 is free', () => {
  expect(getFreeLockReason(firstStory, completeDay1(firstStory))).toBeNull();
});

test('Day 2 of story 2 needs the subscription', () => {
  expect(getFreeLockReason(secondStory, completeDay1(secondStory))).toBe(
    'subscription',
  );
});

test('Day 2 holds the questions of its story', () => {
  const [question] = createDay2Item(
    secondStory,
    createQuestions,
  ).getQuestions();

  expect(question.id).toBe('english-story-2-day-2/hen');
});
