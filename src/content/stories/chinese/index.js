export const CHINESE_STORY_GAMES = [];
