import { defineWords } from './defineWords';

/** Words whose meaning a child can work out from their two characters. */
export const COMPOUNDS_WORDS = defineWords('compounds', [
  {
    id: 'volcano',
    chinese: '火山',
    jyutping: 'fo2 saan1',
    measureWord: '座',
    english: 'volcano',
    ipa: 'vɒlˈkeɪnəʊ',
    graphemes: 'v:v o:ɒ l:l c:k a:eɪ n:n o:əʊ',
  },
  {
    id: 'snowman',
    chinese: '雪人',
    jyutping: 'syut3 jan4',
    measureWord: '個',
    english: 'snowman',
    ipa: 'ˈsnəʊmæn',
    graphemes: 's:s n:n ow:əʊ m:m a:æ n:n',
  },
  {
    id: 'football',
    chinese: '足球',
    jyutping: 'zuk1 kau4',
    measureWord: '個',
    english: 'football',
    ipa: 'ˈfʊtbɔːl',
    graphemes: 'f:f oo:ʊ t:t b:b a:ɔː ll:l',
  },
  {
    id: 'starfish',
    chinese: '海星',
    jyutping: 'hoi2 sing1',
    measureWord: '隻',
    english: 'starfish',
    ipa: 'ˈstɑːfɪʃ',
    graphemes: 's:s t:t ar:ɑː f:f i:ɪ sh:ʃ',
  },
]);
