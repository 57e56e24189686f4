export const PRACTICE_INTERACTIONS = {
  chooseDrawing: () => require('./ChooseDrawing').ChooseDrawing,
};
