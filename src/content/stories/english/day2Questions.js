/** Returns the Day 2 questions of `story`, given `(story, random)`. */
export function createDay2Questions() {
  return [];
}

/** The Day 2 items of the stories that have questions, each made with createDay2Item. */
export const DAY_2_ITEMS = [];
