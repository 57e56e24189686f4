export const PRACTICE_ITEMS = [];
