export const actionToys = {};
