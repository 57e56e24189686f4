import { createCantoneseClip } from '../clips';

export { SCHOOL_WORD_ITEMS } from './practiceItems';

export const SCHOOL_WORDS_MENU = {
  title: { zhHant: '學校詞語', en: 'School words' },
  titleAudio: createCantoneseClip('學校詞語'),
  illustration: 'schoolbag',
  greetingAudio: createCantoneseClip('一齊温習學校嘅詞語啦！你想玩邊樣呀？'),
  emptyAudio: createCantoneseClip('仲未有學校嘅詞語，請大人幫你加啦！'),
};
