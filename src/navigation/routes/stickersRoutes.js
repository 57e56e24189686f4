export const STICKERS_ROUTES = [];
