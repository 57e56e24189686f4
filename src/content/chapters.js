import { ROUTES } from '../config/routeNames';
import { createCantoneseClip } from './clips';

export const CHAPTERS = {
  1: {
    number: 1,
    title: { zhHant: '學習樂園', en: 'Learn and Think' },
    greetingAudio: createCantoneseClip('呢度係學習樂園。揀一個遊戲玩吓啦！'),
    illustration: 'chapter_1_art',
    routeName: ROUTES.chapter1,
  },
  2: {
    number: 2,
    title: { zhHant: '中英遊樂場', en: 'Words and Play' },
    greetingAudio: createCantoneseClip('呢度係中英遊樂場。你想玩邊樣呀？'),
    illustration: 'chapter_2_art',
    routeName: ROUTES.chapter2,
  },
  3: {
    number: 3,
    title: { zhHant: '英文故事屋', en: 'Stories and Phonics' },
    greetingAudio: createCantoneseClip('呢度係英文故事屋。一齊聽故事啦！'),
    illustration: 'chapter_3_art',
    routeName: ROUTES.chapter3,
  },
};

export const CHAPTER_1_ROOMS = [
  {
    title: { zhHant: '練習室', en: 'Practice' },
    illustration: 'ladder',
    routeName: ROUTES.practiceRoom,
  },
  {
    title: { zhHant: '小一面試', en: 'Interview' },
    illustration: 'school',
    routeName: ROUTES.interviewClass,
  },
];
