export const logicGames = {
  drive: {
    left: 'Drive left',
    up: 'Drive up',
    down: 'Drive down',
    right: 'Drive right',
  },
  driveToStop: '{{move}}: {{stop}}',
};
