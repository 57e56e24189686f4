import { defineSkill } from '../../questionParts';

const createSkill = (id, name, homeTip) =>
  defineSkill({
    id,
    name: { zhHant: name[0], en: name[1] },
    homeTip: { zhHant: homeTip[0], en: homeTip[1] },
  });

// prettier-ignore
export const MONEY_SKILLS = {
  oneCoinEach: createSkill('pay-one-coin-each', ['一個硬幣換一件東西', 'Giving one coin for each thing'], ['在家開小商店，每拿一件東西就付一個紙做的大硬幣。', 'Play shops at home, paying one large paper coin for each thing.']),
  countDollars: createSkill('count-one-dollar-coins', ['數一元硬幣', 'Counting $1 coins'], ['陪孩子把一元硬幣逐個放進錢箱，邊放邊數。', 'Count $1 coins aloud together as they drop into a money box.']),
  payToTen: createSkill('pay-to-ten-dollars', ['用硬幣付十元以內的價錢', 'Paying up to $10 with coins'], ['買麪包時，讓孩子從最大的硬幣數起，自己付錢。', 'At the bakery, let your child pay, counting on from the biggest coin.']),
  payToTwenty: createSkill('pay-to-twenty-dollars', ['用硬幣付二十元以內的價錢', 'Paying up to $20 with coins'], ['説一個價錢，一起找出兩種不同的付法。', 'Name a price and find two different ways to pay it.']),
  matchCoins: createSkill('match-coins', ['配對相同的硬幣', 'Matching coins'], ['由大人拿着硬幣，請孩子指出一樣的；別讓孩子放進口裏。', 'Hold up coins and let your child point to two alike. Keep them away from mouths.']),
  nameCoins: createSkill('name-coins', ['認識香港硬幣', 'Naming Hong Kong coins'], ['一起摸摸硬幣：哪個有花邊？哪個最厚？', 'Feel coins together: which has a wavy edge, and which is thickest?']),
  swapCoins: createSkill('swap-equal-values', ['換成等值的硬幣', 'Swapping coins of equal value'], ['玩找換店：用幾個小面額硬幣換一個五元。', 'Play banks: swap several small coins for one $5 coin.']),
  giveChange: createSkill('give-change', ['用十元找錢', 'Giving change from $10'], ['讓孩子當店員，由價錢數到十元來找錢。', 'Let your child be the shopkeeper and count up from the price to $10.']),
};

// prettier-ignore
export const TIME_SKILLS = {
  hourNumerals: createSkill('point-hour-hand', ['認識鐘面的數字', 'Finding numbers on a clock'], ['用紙碟做時鐘，輪流把短針撥到對方説的數字。', 'Make a paper-plate clock and take turns pointing the short hand at a number.']),
  wholeHours: createSkill('set-whole-hours', ['認識整點', 'Telling the hour'], ['每到整點，問孩子短針指着哪個數字。', 'On the hour, ask which number the short hand points to.']),
  halfHours: createSkill('set-half-hours', ['認識半點', 'Telling half past'], ['到了半點，一起看短針怎樣停在兩個數字中間。', 'At half past, notice how the short hand sits between two numbers.']),
  fiveMinutes: createSkill('set-five-minute-times', ['用「個字」報時', 'Telling the time in fives'], ['看着長針説時間：指着3是三個字，即十五分鐘。', 'Read the long hand together: on the 3, it is 三個字, or 15 minutes.']),
  dayAndNight: createSkill('tell-day-from-night', ['分辨白天和黑夜', 'Telling day from night'], ['起牀和睡覺前，一起看看窗外的天色。', 'Look at the sky together on waking and at bedtime.']),
  partsOfDay: createSkill('name-parts-of-day', ['分辨早上、下午和晚上', 'Morning, afternoon and evening'], ['睡前聊聊今天早上、下午和晚上做過甚麼。', 'At bedtime, talk about what you did in the morning, afternoon and evening.']),
  seasons: createSkill('name-seasons', ['認識四季', 'Knowing the seasons'], ['翻看家庭照片，從衣着猜猜是哪個季節。', 'Look at family photos and guess the season from the clothes.']),
  weekdays: createSkill('name-weekdays', ['認識一星期七天', 'Knowing the days of the week'], ['每天早上請孩子在月曆上指出今天是星期幾。', 'Each morning, let your child find the day on the calendar.']),
  relativeDays: createSkill('name-relative-days', ['分辨昨天和明天', 'Yesterday and tomorrow'], ['指着月曆問：昨天是星期幾？明天呢？', 'Point at the calendar and ask what day it was yesterday, and will be tomorrow.']),
  festivals: createSkill('name-festivals', ['認識節日', 'Knowing the festivals'], ['過節前，一起準備應節食物，説説節日的故事。', 'Before a festival, prepare its food together and tell its story.']),
};
