export const STICKERS_REDUCERS = {};
