export const mathsGames = { buildingSite: 'Building site' };
