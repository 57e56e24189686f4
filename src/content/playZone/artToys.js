export const ART_TOYS = [];
