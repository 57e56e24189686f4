export const ART_TOYS_REDUCERS = {};
