export const ART_TOYS_SAMPLES = {};
