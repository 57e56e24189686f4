export const HANDWRITING_ROUTES = [];
