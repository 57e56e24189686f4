import { ROUTES } from '../../config/routeNames';

const loadScreens = () => require('../../screens/HandwritingScreens');

export const HANDWRITING_ROUTES = [
  {
    name: ROUTES.handwritingSets,
    getComponent: () => loadScreens().CharacterSetsScreen,
  },
  {
    name: ROUTES.handwritingPad,
    getComponent: () => loadScreens().CharacterPadScreen,
  },
  {
    name: ROUTES.letterSets,
    getComponent: () => loadScreens().LetterSetsScreen,
  },
  { name: ROUTES.letterPad, getComponent: () => loadScreens().LetterPadScreen },
];
