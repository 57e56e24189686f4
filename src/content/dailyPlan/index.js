import { createCantoneseClip } from '../clips';

export const DAILY_PLAN_SPEECH = {
  invitation: createCantoneseClip('想我幫你揀，就撳下面張地圖啦！'),
  welcome: createCantoneseClip('今日同我一齊玩四樣嘢啦！'),
  stepDone: createCantoneseClip('做得好！'),
  goodbye: createCantoneseClip('今日四樣都玩晒喇，好叻呀！'),
  rest: createCantoneseClip(
    '而家放低部機，望吓遠處，俾對眼休息吓啦。下次見，拜拜！',
    { 拜拜: 'baai1 baai3' },
  ),
};

/** What Dino calls each kind of step, and says when it is next. */
export const STEP_TOPICS = {
  review: {
    title: { zhHant: '温習', en: 'Review' },
    audio: createCantoneseClip('撳綠色掣，一齊温習啦！'),
  },
  warmUp: {
    title: { zhHant: '熱身', en: 'Warm-up' },
    audio: createCantoneseClip('撳綠色掣，玩個遊戲熱吓身啦！'),
  },
  chinese: {
    title: { zhHant: '中文', en: 'Chinese' },
    audio: createCantoneseClip('撳綠色掣，一齊學中文啦！'),
  },
  english: {
    title: { zhHant: '英文', en: 'English' },
    audio: createCantoneseClip('撳綠色掣，一齊學英文啦！'),
  },
  maths: {
    title: { zhHant: '數學', en: 'Maths' },
    audio: createCantoneseClip('撳綠色掣，一齊玩數學啦！'),
  },
  logic: {
    title: { zhHant: '邏輯', en: 'Logic' },
    audio: createCantoneseClip('撳綠色掣，一齊動吓腦筋啦！'),
  },
};

export const REVIEW_ACTIVITY = {
  title: { zhHant: '再試一試', en: 'Have another go' },
  illustration: 'daily_plan_review',
};
