import { defineLadder } from '../defineLadder';
import {
  createIdenticalQuestions,
  createMirrorQuestions,
  createMissingPieceQuestions,
  createOddOneOutQuestions,
  createPartnerQuestions,
  createSilhouetteQuestions,
} from './matching';
import {
  createDeductionQuestions,
  createMatrixQuestions,
  createPatternQuestions,
  createSudokuQuestions,
} from './reasoning';
import { createSizeOrderQuestions } from './sizeOrder';

export const LOGIC_LADDER = defineLadder({
  id: 'logic',
  title: ['邏輯', 'Logic'],
  illustration: 'subject_logic',
  backdrop: 'backdrop_bedroom',
  levels: [
    {
      title: ['找相同', 'Find the same'],
      illustration: 'gloves',
      homeTip: [
        '收衣服時，請孩子找出一樣的襪子。',
        'Let your child find the matching socks in the washing.',
      ],
      createQuestions: createIdenticalQuestions,
    },
    {
      title: ['猜影子', 'Shadows'],
      illustration: 'torch',
      homeTip: [
        '用電筒把玩具的影子照在牆上，輪流猜。',
        'Shine a torch on toys, and take turns guessing the shadow.',
      ],
      createQuestions: createSilhouetteQuestions,
    },
    {
      title: ['找不同類', 'Odd one out'],
      illustration: 'curious',
      homeTip: [
        '在水果裏放一件玩具，問孩子哪個不同類，為甚麼。',
        'Put a toy among the fruit. Ask which does not belong, and why.',
      ],
      createQuestions: createOddOneOutQuestions,
    },
    {
      title: ['簡單規律', 'Simple patterns'],
      illustration: 'zebra',
      homeTip: [
        '把湯匙和叉子相間排好，請孩子接下去。',
        'Lay out spoon, fork, spoon, fork, and let your child carry on.',
      ],
      createQuestions: random =>
        createPatternQuestions({ units: ['AB'], length: 6, random }),
    },
    {
      title: ['排大小', 'Order by size'],
      illustration: 'elephant',
      homeTip: [
        '把全家的鞋子由最小排到最大。',
        'Line up the family’s shoes from smallest to biggest.',
      ],
      createQuestions: createSizeOrderQuestions,
    },
    {
      title: ['好拍檔', 'Things that go together'],
      illustration: 'chopsticks',
      homeTip: [
        '拿起一件日用品，問孩子它要和甚麼一起用。',
        'Pick up an everyday thing and ask what is used with it.',
      ],
      createQuestions: createPartnerQuestions,
    },
    {
      title: ['複雜規律', 'Longer patterns'],
      illustration: 'caterpillar',
      homeTip: [
        '玩「拍手、拍手、踏腳」，請孩子接下去。',
        'Play clap, clap, stamp, and let your child keep it going.',
      ],
      createQuestions: random =>
        createPatternQuestions({
          units: ['AAB', 'ABC', 'ABB'],
          length: 8,
          random,
        }),
    },
    {
      title: ['少了哪一塊', 'The missing piece'],
      illustration: 'jigsaw',
      homeTip: [
        '把舊雜誌的圖片剪成四塊，一起拼回去。',
        'Cut a magazine picture into four, and put it back together.',
      ],
      createQuestions: createMissingPieceQuestions,
    },
    {
      title: ['四格推理', 'Picture squares'],
      illustration: 'blocks',
      homeTip: [
        '玩類比：「大碗配小碗，大杯配甚麼？」',
        'Try analogies: “Big bowl, small bowl. Big cup, what?”',
      ],
      createQuestions: createMatrixQuestions,
    },
    {
      title: ['照鏡子', 'Mirror images'],
      illustration: 'butterfly',
      homeTip: [
        '把玩具放在鏡子旁邊，看看它面向哪一邊。',
        'Stand a toy beside a mirror and see which way it faces.',
      ],
      createQuestions: createMirrorQuestions,
    },
    {
      title: ['圖畫數獨', 'Picture sudoku'],
      readings: { 數: 'sou3' },
      illustration: 'window',
      homeTip: [
        '先看一行少了甚麼，再看看那一列。',
        'Ask what the row is missing, then check the column.',
      ],
      createQuestions: createSudokuQuestions,
    },
    {
      title: ['小偵探', 'Three clues'],
      illustration: 'fox',
      homeTip: [
        '心裏想一件玩具，逐個給提示，讓孩子排除其他的。',
        'Think of a toy and give clues, so your child can rule out the rest.',
      ],
      createQuestions: createDeductionQuestions,
    },
  ],
});
