export const ENGLISH_STORIES_ROUTES = [];
