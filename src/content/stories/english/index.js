import sortBy from 'lodash/sortBy';
import { DAY_2_ITEMS } from './day2Questions';
import { ENGLISH_STORIES } from './stories';
import { createDay1Item } from './storyItems';

export const ENGLISH_STORY_ITEMS = sortBy(
  [...ENGLISH_STORIES.map(createDay1Item), ...DAY_2_ITEMS],
  'order',
);

/** Returns the items of `story`: Day 1, then Day 2 if it has questions. */
export function getStoryItems(story) {
  return ENGLISH_STORY_ITEMS.filter(item => item.storyId === story.id);
}

/** Returns the story that the item `contentId` belongs to. */
export function getStoryOfItem(contentId) {
  const { storyId } = ENGLISH_STORY_ITEMS.find(item => item.id === contentId);
  return ENGLISH_STORIES.find(story => story.id === storyId);
}
