export const CHINESE_STORIES_ROUTES = [];
