import { defineSkill } from '../../questionParts';

// prettier-ignore
export const MONEY_SKILLS = {
  oneCoinEach: defineSkill({
    id: 'pay-one-coin-each',
    name: { zhHant: '一個硬幣換一件東西', en: 'Giving one coin for each thing' },
    homeTip: { zhHant: '在家開小商店，每拿一件東西就付一個紙做的大硬幣。', en: 'Play shops at home, paying one large paper coin for each thing.' },
  }),
  countDollars: defineSkill({
    id: 'count-one-dollar-coins',
    name: { zhHant: '數一元硬幣', en: 'Counting $1 coins' },
    homeTip: { zhHant: '陪孩子把一元硬幣逐個放進錢箱，邊放邊數。', en: 'Count $1 coins aloud together as they drop into a money box.' },
  }),
  payToTen: defineSkill({
    id: 'pay-to-ten-dollars',
    name: { zhHant: '用硬幣付十元以內的價錢', en: 'Paying up to $10 with coins' },
    homeTip: { zhHant: '買麪包時，讓孩子從最大的硬幣數起，自己付錢。', en: 'At the bakery, let your child pay, counting on from the biggest coin.' },
  }),
  payToTwenty: defineSkill({
    id: 'pay-to-twenty-dollars',
    name: { zhHant: '用硬幣付二十元以內的價錢', en: 'Paying up to $20 with coins' },
    homeTip: { zhHant: '説一個價錢，一起找出兩種不同的付法。', en: 'Name a price and find two different ways to pay it.' },
  }),
  matchCoins: defineSkill({
    id: 'match-coins',
    name: { zhHant: '配對相同的硬幣', en: 'Matching coins' },
    homeTip: { zhHant: '由大人拿着硬幣，請孩子指出一樣的；別讓孩子放進口裏。', en: 'Hold up coins and let your child point to two alike. Keep them away from mouths.' },
  }),
  nameCoins: defineSkill({
    id: 'name-coins',
    name: { zhHant: '認識香港硬幣', en: 'Naming Hong Kong coins' },
    homeTip: { zhHant: '一起摸摸硬幣：哪個有花邊？哪個最厚？', en: 'Feel coins together: which has a wavy edge, and which is thickest?' },
  }),
  swapCoins: defineSkill({
    id: 'swap-equal-values',
    name: { zhHant: '換成等值的硬幣', en: 'Swapping coins of equal value' },
    homeTip: { zhHant: '玩找換店：用幾個小面額硬幣換一個五元。', en: 'Play banks: swap several small coins for one $5 coin.' },
  }),
  giveChange: defineSkill({
    id: 'give-change',
    name: { zhHant: '用十元找錢', en: 'Giving change from $10' },
    homeTip: { zhHant: '讓孩子當店員，由價錢數到十元來找錢。', en: 'Let your child be the shopkeeper and count up from the price to $10.' },
  }),
};

// prettier-ignore
export const TIME_SKILLS = {
  hourNumerals: defineSkill({
    id: 'point-hour-hand',
    name: { zhHant: '認識鐘面的數字', en: 'Finding numbers on a clock' },
    homeTip: { zhHant: '用紙碟做時鐘，輪流把短針撥到對方説的數字。', en: 'Make a paper-plate clock and take turns pointing the short hand at a number.' },
  }),
  wholeHours: defineSkill({
    id: 'set-whole-hours',
    name: { zhHant: '認識整點', en: 'Telling the hour' },
    homeTip: { zhHant: '每到整點，問孩子短針指着哪個數字。', en: 'On the hour, ask which number the short hand points to.' },
  }),
  halfHours: defineSkill({
    id: 'set-half-hours',
    name: { zhHant: '認識半點', en: 'Telling half past' },
    homeTip: { zhHant: '到了半點，一起看短針怎樣停在兩個數字中間。', en: 'At half past, notice how the short hand sits between two numbers.' },
  }),
  fiveMinutes: defineSkill({
    id: 'set-five-minute-times',
    name: { zhHant: '用「個字」報時', en: 'Telling the time in fives' },
    homeTip: { zhHant: '看着長針説時間：指着3是三個字，即十五分鐘。', en: 'Read the long hand together: on the 3, it is 三個字, or 15 minutes.' },
  }),
  dayAndNight: defineSkill({
    id: 'tell-day-from-night',
    name: { zhHant: '分辨白天和黑夜', en: 'Telling day from night' },
    homeTip: { zhHant: '起牀和睡覺前，一起看看窗外的天色。', en: 'Look at the sky together on waking and at bedtime.' },
  }),
  partsOfDay: defineSkill({
    id: 'name-parts-of-day',
    name: { zhHant: '分辨早上、下午和晚上', en: 'Morning, afternoon and evening' },
    homeTip: { zhHant: '睡前聊聊今天早上、下午和晚上做過甚麼。', en: 'At bedtime, talk about what you did in the morning, afternoon and evening.' },
  }),
  seasons: defineSkill({
    id: 'name-seasons',
    name: { zhHant: '認識四季', en: 'Knowing the seasons' },
    homeTip: { zhHant: '翻看家庭照片，從衣着猜猜是哪個季節。', en: 'Look at family photos and guess the season from the clothes.' },
  }),
  weekdays: defineSkill({
    id: 'name-weekdays',
    name: { zhHant: '認識一星期七天', en: 'Knowing the days of the week' },
    homeTip: { zhHant: '每天早上請孩子在月曆上指出今天是星期幾。', en: 'Each morning, let your child find the day on the calendar.' },
  }),
  relativeDays: defineSkill({
    id: 'name-relative-days',
    name: { zhHant: '分辨昨天和明天', en: 'Yesterday and tomorrow' },
    homeTip: { zhHant: '指着月曆問：昨天是星期幾？明天呢？', en: 'Point at the calendar and ask what day it was yesterday, and will be tomorrow.' },
  }),
  festivals: defineSkill({
    id: 'name-festivals',
    name: { zhHant: '認識節日', en: 'Knowing the festivals' },
    homeTip: { zhHant: '過節前，一起準備應節食物，説説節日的故事。', en: 'Before a festival, prepare its food together and tell its story.' },
  }),
};
