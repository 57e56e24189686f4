export const ENGLISH_STORY_ITEMS = [];
