export const timeAndMoneyGames = {
  pullLever: 'Pull the lever',
  clock: 'Clock hands',
  wheel: 'Time wheel',
};
