export const mathsGames = { buildingSite: '建築工地' };
