export const handwriting = {};
