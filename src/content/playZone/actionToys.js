export const ACTION_TOYS = [];
