export const logicGames = {
  roadMap: '道路地圖',
};
