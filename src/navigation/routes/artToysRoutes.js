export const ART_TOYS_ROUTES = [];
