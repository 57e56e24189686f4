export const TAUGHT_READINGS = [];
