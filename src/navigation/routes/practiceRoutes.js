export const PRACTICE_ROUTES = [];
