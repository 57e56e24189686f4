export const englishStories = {};
