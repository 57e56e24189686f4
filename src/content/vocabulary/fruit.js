import { defineWords } from './defineWords';

export const FRUIT_WORDS = defineWords('fruit', [
  {
    id: 'apple',
    chinese: '蘋果',
    jyutping: 'ping4 gwo2',
    measureWord: '個',
    english: 'apple',
    ipa: 'ˈæpəl',
    graphemes: 'a:æ pp:p le:əl',
  },
]);
