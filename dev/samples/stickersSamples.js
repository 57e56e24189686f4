export const STICKERS_SAMPLES = {};
