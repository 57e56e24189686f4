export const schoolWords = {};
