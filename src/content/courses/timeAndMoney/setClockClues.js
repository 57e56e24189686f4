/** Riddles that alternate between the sun and the moon. */
// prettier-ignore
export const SKY_RIDDLES = [
  ['rises', 'sun', '早上，誰升起來？', 'Who comes up in the morning?', '朝早天光，邊個升起呀？'],
  ['dark', 'moon', '天黑了，誰出來？', 'Who comes out when it is dark?', '天黑喇，邊個出嚟呀？'],
  ['warm', 'sun', '誰曬得我們暖暖的？', 'Who keeps us warm?', '邊個曬到我哋暖笠笠呀？'],
  ['curved', 'moon', '誰彎彎的，像小船？', 'Who is curved like a little boat?', '邊個好似一隻彎彎嘅小船呀？'],
  ['dries', 'sun', '誰把衣服曬乾？', 'Who dries the washing?', '邊個幫我哋曬乾啲衫呀？'],
  ['bedtime', 'moon', '晚上，誰陪我們睡覺？', 'Who watches over us at bedtime?', '夜晚，邊個陪我哋瞓覺呀？'],
  ['dazzles', 'sun', '誰亮得我們要戴太陽眼鏡？', 'Who is so bright that we need sunglasses?', '邊個光到我哋要戴太陽眼鏡呀？'],
  ['stars', 'moon', '誰和星星一起出來？', 'Who comes out with the stars?', '邊個同星星一齊出嚟呀？'],
].map(([id, wordId, zhHant, en, spoken]) => ({ id, wordId, prompt: { zhHant, en }, spoken }));

const defineRoutines = (minute, rows) =>
  rows.map(([hour, illustration, zhHant, en, spoken]) => ({
    time: { hour, minute },
    illustration,
    zhHant,
    en,
    spoken,
  }));

// prettier-ignore
export const HOUR_ROUTINES = defineRoutines(0, [
  [7, 'brush_teeth', '起牀刷牙', 'I brush my teeth', '起身刷牙'],
  [8, 'schoolbag', '上學', 'I go to school', '返學'],
  [10, 'sing', '唱歌', 'We sing', '唱歌'],
  [11, 'draw', '畫畫', 'I paint', '畫公仔'],
  [12, 'eat', '吃午飯', 'I have lunch', '食晏'],
  [2, 'bed', '睡午覺', 'I have a nap', '瞓晏覺'],
  [3, 'egg_tart', '吃茶點', 'I have a snack', '食茶點'],
  [4, 'slide', '去公園', 'I go to the park', '去公園玩'],
  [6, 'rice', '吃晚飯', 'I have dinner', '食晚飯'],
  [9, 'sleep', '睡覺', 'I go to bed', '瞓覺'],
]);

// prettier-ignore
export const HALF_HOUR_ROUTINES = defineRoutines(30, [
  [7, 'sandwich', '吃早餐', 'I have breakfast', '食早餐'],
  [8, 'bus', '乘巴士', 'I catch the bus', '搭巴士'],
  [9, 'read', '看圖書', 'I read a book', '睇圖書'],
  [10, 'dance', '跳舞', 'I dance', '跳舞'],
  [11, 'wash_hands', '洗手', 'I wash my hands', '洗手'],
  [12, 'har_gow', '去飲茶', 'We have dim sum', '去飲茶'],
  [1, 'ferry', '乘渡輪', 'I take the ferry', '搭船'],
  [2, 'swim', '游泳', 'I swim', '游水'],
  [3, 'piano', '學鋼琴', 'I play the piano', '學琴'],
  [4, 'kick', '踢足球', 'I play football', '踢波'],
  [5, 'grandmother', '探望婆婆', 'I visit Grandma', '去探婆婆'],
  [6, 'eat', '吃晚飯', 'I have dinner', '食晚飯'],
]);
