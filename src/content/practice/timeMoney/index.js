import range from 'lodash/range';
import { defineLadder } from '../defineLadder';
import {
  createDurationQuestions,
  createHalfHourQuestions,
  createWholeHourQuestions,
} from './clocks';
import {
  createChangeQuestions,
  createCoinQuestions,
  createDollarCountingQuestions,
  createPayingQuestions,
} from './coins';
import {
  createCalendarQuestions,
  createDayAndNightQuestions,
  createRoutineQuestions,
  createWeekdayQuestions,
} from './days';

export const TIME_MONEY_LADDER = defineLadder({
  id: 'time-money',
  title: ['時間和金錢', 'Time and money'],
  illustration: 'subject_time_money',
  backdrop: 'backdrop_promenade',
  levels: [
    {
      title: ['白天和黑夜', 'Day and night'],
      illustration: 'moon',
      homeTip: [
        '早晚各看一次窗外，説説天上有甚麼。',
        'Look out morning and night, and say what is in the sky.',
      ],
      createQuestions: createDayAndNightQuestions,
    },
    {
      title: ['我的一天', 'My day'],
      illustration: 'routine_waking',
      homeTip: [
        '把一天要做的事畫成圖卡，由早到晚貼好。',
        'Draw the day’s routine on cards, and put them up in order.',
      ],
      createQuestions: createRoutineQuestions,
    },
    {
      title: ['認識硬幣', 'Know the coins'],
      illustration: 'coin_2_dollars',
      createQuestions: createCoinQuestions,
    },
    {
      title: ['數一元硬幣', 'Count $1 coins'],
      readings: { 數: 'sou2' },
      illustration: 'piggy_bank',
      createQuestions: createDollarCountingQuestions,
    },
    {
      title: ['一星期七天', 'Days of the week'],
      illustration: 'schoolbag',
      homeTip: [
        '每天問一問：今天星期幾？明天呢？',
        'Each day, ask what day it is, and what tomorrow will be.',
      ],
      createQuestions: createWeekdayQuestions,
    },
    {
      title: ['幾點鐘', 'O’clock'],
      illustration: 'clock',
      homeTip: [
        '長針指着十二時，請孩子看短針報時。',
        'When the long hand is on 12, let your child read the short hand.',
      ],
      createQuestions: createWholeHourQuestions,
    },
    {
      title: ['五元以內付款', 'Pay up to $5'],
      illustration: 'coin_5_dollars',
      createQuestions: () =>
        createPayingQuestions({
          amounts: range(2, 6),
          purses: [
            { 1: 5, 2: 2 },
            { 1: 1, 2: 3 },
            { 1: 3, 2: 1 },
            { 1: 2, 2: 2, 5: 1 },
            { 1: 4, 5: 1 },
          ],
        }),
    },
    {
      title: ['十元以內付款', 'Pay up to $10'],
      illustration: 'coin_10_dollars',
      createQuestions: () =>
        createPayingQuestions({
          amounts: range(6, 11),
          purses: [
            { 1: 5, 5: 2 },
            { 1: 2, 2: 5 },
            { 1: 1, 2: 3, 5: 1 },
            { 1: 3, 2: 2, 5: 1, 10: 1 },
          ],
        }),
    },
    {
      title: ['幾點半', 'Half past'],
      illustration: 'clock',
      homeTip: [
        '長針指着六時，看看短針剛走過哪個數字。',
        'When the long hand is on 6, see which number the short hand has passed.',
      ],
      createQuestions: createHalfHourQuestions,
    },
    {
      title: ['月份和月曆', 'Months and calendars'],
      illustration: 'cake',
      homeTip: [
        '在月曆上圈出家人的生日，看看是幾月、星期幾。',
        'Circle family birthdays on a calendar, and name the month and day.',
      ],
      createQuestions: createCalendarQuestions,
    },
    {
      title: ['十元找錢', 'Change from $10'],
      illustration: 'coin_purse',
      createQuestions: createChangeQuestions,
    },
    {
      title: ['幾個字和多久', 'Minutes and how long'],
      illustration: 'clock_tower',
      homeTip: [
        '説「再玩兩個字」，一起看長針走過兩個數字。',
        'Say “ten more minutes”, and watch the long hand pass two numbers.',
      ],
      createQuestions: createDurationQuestions,
    },
  ],
});
