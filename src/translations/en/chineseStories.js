export const chineseStories = {};
