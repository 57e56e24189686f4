export const logicGames = {
  roadMap: 'Road map',
};
