/** Returns the Day 2 questions of `story`, given `(story, random)`. */
export function createDay2Questions() {
  return [];
}

/** One `createDay2Item(story, createDay2Questions)` of storyItems.js for each story that has questions. */
export const DAY_2_ITEMS = [];
