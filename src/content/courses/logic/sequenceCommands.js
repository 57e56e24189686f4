import { createCantoneseClip } from '../../clips';
import { defineGame } from '../../defineGame';
import { createWordChoice, defineSkill } from '../../questionParts';
import { drawDistinctQuestions } from '../drawDistinctQuestions';
import { getStageSettings } from './getStageSettings';
import { tryCreatePuzzle } from './sequenceCommandsPuzzles';

const QUESTIONS_PER_STAGE = 10;
const RECIPIENT_IDS = [
  'rabbit',
  'panda',
  'cat',
  'dog',
  'pig',
  'monkey',
  'penguin',
  'bear',
  'fox',
  'sheep',
];
const OPPOSITES = { left: 'right', right: 'left', up: 'down', down: 'up' };

const ARROWS = [
  ['left', '向左'],
  ['up', '向上'],
  ['down', '向下'],
  ['right', '向右'],
].map(([id, zhHant]) => ({
  id,
  illustration: `command_arrow_${id}`,
  label: { zhHant, en: id },
  audio: createCantoneseClip(zhHant),
}));

// prettier-ignore
const TASKS = {
  direct: {
    prompt: { zhHant: '機械人要向哪邊走？', en: 'Which way should the robot go?' },
    promptAudio: createCantoneseClip('機械人要送禮物。揀個箭嘴，再撳綠色掣出發。'),
    learningItem: defineSkill({
      id: 'choose-a-direction',
      name: { zhHant: '看箭嘴辨方向', en: 'Reading arrows as directions' },
      homeTip: { zhHant: '在商場和車站一起找箭嘴，用手指出它的方向。', en: 'Spot arrows in shops and stations, and point the way that they show.' },
    }),
  },
  plan: {
    prompt: { zhHant: '排好箭嘴，把禮物送到。', en: 'Line up the arrows to deliver the present.' },
    promptAudio: createCantoneseClip('一個箭嘴行一格。排好啲箭嘴，再撳綠色掣出發。', { 行: 'haang4' }),
    learningItem: defineSkill({
      id: 'plan-steps',
      name: { zhHant: '按次序計劃步驟', en: 'Planning steps in order' },
      homeTip: { zhHant: '由你扮機械人，讓孩子逐步指揮你走到門口。', en: 'Pretend to be a robot and let your child direct you to the door, step by step.' },
    }),
  },
  repair: {
    prompt: { zhHant: '找出錯的箭嘴，改正它。', en: 'Something is wrong. Tap arrows to fix the route.' },
    promptAudio: createCantoneseClip('有箭嘴指錯咗方向。撳吓佢改返啱，再撳綠色掣出發。'),
    learningItem: defineSkill({
      id: 'find-and-fix-a-step',
      name: { zhHant: '找出並改正錯的步驟', en: 'Finding and fixing a wrong step' },
      homeTip: { zhHant: '故意先穿鞋後穿襪，請孩子找出哪一步錯了。', en: 'Put your shoes on before your socks, and ask which step went wrong.' },
    }),
  },
};

/**
 * `length` is the number of moves, and `distance` how far the recipient is
 * with no obstacles. `directionCount`, if given, is how many directions a
 * solution uses. `bugCount` moves from `firstBugIndex` onwards start wrong.
 */
// prettier-ignore
const COURSES = {
  N: { task: 'direct', columnCount: 3, rowCount: 3, length: 1, stages: [{ directions: ['left', 'right'] }, { directions: ['up', 'down'] }, { obstacleCount: 1 }] },
  K1: { task: 'plan', columnCount: 3, rowCount: 3, length: 2, stages: [{ directionCount: 1 }, { directionCount: 2 }, { directionCount: 2, obstacleCount: 1, maximumSolutionCount: 1 }] },
  K2: { task: 'plan', columnCount: 4, rowCount: 3, length: 4, obstacleCount: 1, stages: [{ maximumSolutionCount: 3 }, { maximumSolutionCount: 1 }, { distance: 2 }] },
  K3: { task: 'repair', columnCount: 5, rowCount: 4, length: 6, obstacleCount: 3, stages: [{ bugCount: 1, firstBugIndex: 4 }, { bugCount: 1, firstBugIndex: 0 }, { bugCount: 2, firstBugIndex: 0, distance: 4, obstacleCount: 4 }] },
};

function getBoardKey({ start, goal, obstacles }) {
  return [start, goal, ...[...obstacles].sort()].join('-');
}

function createQuestions({ classLevel, stage, random }) {
  const { task, ...settings } = getStageSettings(COURSES[classLevel], stage);
  const puzzles = drawDistinctQuestions(QUESTIONS_PER_STAGE, () => {
    const puzzle = tryCreatePuzzle({ ...settings, random });
    return puzzle && { ...puzzle, key: getBoardKey(puzzle.board) };
  });
  return puzzles.map(({ key, board, solutions, program }, index) => {
    const [[direction]] = solutions;
    return {
      key,
      ...TASKS[task],
      scene: {
        board,
        program,
        length: settings.length,
        recipient: createWordChoice(RECIPIENT_IDS[index]),
      },
      choices: ARROWS.filter(
        ({ id }) =>
          task !== 'direct' || [direction, OPPOSITES[direction]].includes(id),
      ),
      // Each arrow keeps its position, like the keys of a direction pad.
      hasFixedChoiceOrder: true,
      answer: { rule: 'oneOf', value: solutions },
      successAudio: createCantoneseClip('禮物送到喇！'),
      celebrationMs: 1800,
    };
  });
}

export const SEQUENCE_COMMANDS_GAME = defineGame({
  id: 'sequence-commands',
  subject: 'logic',
  title: { zhHant: '機械人送貨', en: 'Robot Delivery' },
  illustration: 'tile_sequence_commands',
  backdrop: 'backdrop_parcel_depot',
  interaction: 'sequenceCommands',
  createQuestions,
});
