export const emotionsGames = { breathe: '按住花朵，慢慢深呼吸' };
