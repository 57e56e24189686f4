import { ROUTES } from '../../config/routeNames';

export const SCHOOL_WORDS_ROUTES = [
  {
    name: ROUTES.schoolWords,
    getComponent: () =>
      require('../../screens/SchoolWordsScreen').SchoolWordsScreen,
  },
  {
    name: ROUTES.schoolWordList,
    isParentScreen: true,
    getComponent: () =>
      require('../../screens/ParentScreens/SchoolWordListScreen')
        .SchoolWordListScreen,
  },
  {
    name: ROUTES.vocabularyPicker,
    isParentScreen: true,
    getComponent: () =>
      require('../../screens/ParentScreens/VocabularyPickerScreen')
        .VocabularyPickerScreen,
  },
];
