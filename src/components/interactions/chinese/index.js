export const CHINESE_INTERACTIONS = {};
