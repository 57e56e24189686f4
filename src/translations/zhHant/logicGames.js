export const logicGames = {
  drive: { left: '向左走', up: '向上走', down: '向下走', right: '向右走' },
  driveToStop: '{{move}}：{{stop}}',
};
