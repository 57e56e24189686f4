export const emotionsGames = { breathe: 'Hold the flower and breathe slowly' };
