export const ACTION_TOYS_ROUTES = [];
