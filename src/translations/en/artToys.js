export const artToys = {};
