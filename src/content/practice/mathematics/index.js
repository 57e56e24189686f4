import { splitIds } from '../cardQuestions';
import { defineLadder } from '../defineLadder';
import {
  createAdditionQuestions,
  createBondQuestions,
  createStoryQuestions,
  createSubtractionQuestions,
} from './arithmetic';
import {
  createComparisonQuestions,
  createNumeralQuestions,
  createSkipCountingQuestions,
  createTeenQuestions,
  createTrayQuestions,
} from './counting';
import { createOrdinalQuestions, createShapeQuestions } from './space';

export const MATHEMATICS_LADDER = defineLadder({
  id: 'mathematics',
  title: ['數學', 'Maths'],
  illustration: 'subject_mathematics',
  backdrop: 'backdrop_playground',
  levels: [
    {
      title: ['數到三', 'Count to 3'],
      readings: { 數: 'sou2' },
      illustration: 'three',
      homeTip: [
        '分點心時，請孩子邊指邊數一、二、三。',
        'Hand out snacks together, touching each one: one, two, three.',
      ],
      createQuestions: random =>
        createTrayQuestions({
          wordIds: splitIds(
            'apple orange strawberry biscuit egg ice_cream sweet',
          ),
          totals: [1, 2, 3],
          random,
        }),
    },
    {
      title: ['數到五', 'Count to 5'],
      readings: { 數: 'sou2' },
      illustration: 'five',
      homeTip: [
        '一起數手指和餐具，數完再問「一共有多少？」',
        'Count fingers and spoons, then ask “How many altogether?”',
      ],
      createQuestions: random =>
        createTrayQuestions({
          wordIds: splitIds('pear peach egg_tart har_gow siu_mai tomato'),
          totals: [2, 3, 4, 5],
          random,
        }),
    },
    {
      title: ['認識數字', 'Numerals to 10'],
      illustration: 'ten',
      homeTip: [
        '乘升降機時，請孩子找出樓層的數字。',
        'In the lift, let your child find the floor number.',
      ],
      createQuestions: createNumeralQuestions,
    },
    {
      title: ['多和少', 'More and fewer'],
      illustration: 'grapes',
      homeTip: [
        '把兩堆積木一個對一個排好，看看哪堆較多。',
        'Line up two piles of blocks one to one, and see which has more.',
      ],
      createQuestions: createComparisonQuestions,
    },
    {
      title: ['形狀和位置', 'Shapes and positions'],
      illustration: 'triangle',
      homeTip: [
        '把玩具藏在桌子上面、下面或旁邊，請孩子説出位置。',
        'Hide a toy on, under or beside the table, and ask where it is.',
      ],
      createQuestions: createShapeQuestions,
    },
    {
      title: ['排第幾', 'First to fifth'],
      illustration: 'queue_flag',
      homeTip: [
        '排隊時問孩子：「我們排第幾？」',
        'In a queue, ask “Are we first, second or third?”',
      ],
      createQuestions: createOrdinalQuestions,
    },
    {
      title: ['五以內的組合', 'Bonds to 5'],
      illustration: 'hand',
      homeTip: [
        '把五塊小積木分在兩隻手，打開一隻，猜另一隻有多少。',
        'Hide five small blocks in two hands. Open one, and guess the other.',
      ],
      createQuestions: createBondQuestions,
    },
    {
      title: ['十以內加法', 'Adding to 10'],
      illustration: 'blackboard',
      homeTip: [
        '把兩碟水果合起來，一起數數共有多少。',
        'Put two plates of fruit together and count them all.',
      ],
      createQuestions: createAdditionQuestions,
    },
    {
      title: ['十以內減法', 'Taking away'],
      illustration: 'biscuit',
      homeTip: [
        '吃餅乾前先數一次，吃了幾塊後再問還剩多少。',
        'Count the biscuits, eat a few, and ask how many are left.',
      ],
      createQuestions: createSubtractionQuestions,
    },
    {
      title: ['數到二十', 'Numbers to 20'],
      readings: { 數: 'sou2' },
      illustration: 'egg_carton',
      homeTip: [
        '先把十個放成一組，再由十接着數。',
        'Make a group of ten first, then count on from ten.',
      ],
      createQuestions: createTeenQuestions,
    },
    {
      title: ['兩個十個一數', 'Twos and tens'],
      readings: { 數: 'sou2' },
      illustration: 'socks',
      homeTip: [
        '收襪子時一起數：二、四、六、八。',
        'Count socks as you pair them: two, four, six, eight.',
      ],
      createQuestions: createSkipCountingQuestions,
    },
    {
      title: ['數學故事', 'Number stories'],
      illustration: 'bird',
      homeTip: [
        '用玩具演巴士上落客，每到一站問車上有多少人。',
        'Play buses with toys, and ask how many are aboard after each stop.',
      ],
      createQuestions: createStoryQuestions,
    },
  ],
});
