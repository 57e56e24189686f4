import difference from 'lodash/difference';
import { listCells } from '../../../utils/gridCells';
import { pickItem, sampleItems } from '../../../utils/random';
import { createCantoneseClip } from '../../clips';
import { defineGame } from '../../defineGame';
import { createWordChoice, defineSkill } from '../../questionParts';
import { drawDistinctQuestions } from '../drawDistinctQuestions';
import { getStageSettings } from './getStageSettings';
import { tryCreateRoads } from './traceMazeRoads';

const QUESTIONS_PER_STAGE = 10;
const PASSENGER_IDS = [
  'rabbit',
  'panda',
  'cat',
  'dog',
  'pig',
  'monkey',
  'penguin',
  'bear',
];
// prettier-ignore
const SCENERY_IDS = ['scenery_tree', 'scenery_blossom_tree', 'scenery_pond', 'scenery_flowers', 'maze_flats', 'maze_flats'];

// prettier-ignore
const TASKS = {
  follow: {
    prompt: { zhHant: '沿着馬路，帶小巴回家。', en: 'Drive the minibus home along the road.' },
    promptAudio: createCantoneseClip('用手指沿住條路，帶小巴返屋企啦。'),
    learningItem: defineSkill({
      id: 'follow-a-path',
      name: { zhHant: '沿着路線走', en: 'Following a path' },
      homeTip: { zhHant: '用膠紙在地上貼一條路，讓孩子推着玩具車走。', en: 'Tape a road on the floor and let your child push a toy car along it.' },
    }),
  },
  choose: {
    prompt: { zhHant: '避開雪糕筒，帶小巴回家。', en: 'Drive home. Keep away from the cones.' },
    promptAudio: createCantoneseClip('有雪糕筒嘅路唔過得。睇清楚，帶小巴返屋企啦。'),
    learningItem: defineSkill({
      id: 'choose-a-route',
      name: { zhHant: '先看清楚再選路', en: 'Looking ahead to choose a route' },
      homeTip: { zhHant: '回家途中在路口停一停，請孩子帶路。', en: 'On the way home, stop at each corner and let your child choose the way.' },
    }),
  },
  collect: {
    prompt: { zhHant: '按次序接乘客，再回家。', en: 'Pick up the passengers in order, then go home.' },
    promptAudio: createCantoneseClip('由一號開始，順住次序接晒啲乘客，再返屋企。'),
    learningItem: defineSkill({
      id: 'plan-stops-in-order',
      name: { zhHant: '按次序計劃路線', en: 'Planning a route with stops in order' },
      homeTip: { zhHant: '出門前説好要去的三個地方，請孩子記住先後次序。', en: 'Before errands, name three stops and let your child say which comes next.' },
    }),
  },
};

// prettier-ignore
const COURSES = {
  N: { task: 'follow', size: 3, forkCount: 0, stages: [{ length: 3 }, { length: 4 }, { length: 6 }] },
  K1: { task: 'choose', size: 4, forkCount: 1, stages: [{ length: 4, branchLength: 1 }, { length: 6, branchLength: 2 }, { length: 8, branchLength: 4 }] },
  K2: { task: 'choose', size: 5, forkCount: 3, stages: [{ length: 7, branchLength: 2 }, { length: 10, branchLength: 3 }, { length: 12, branchLength: 4 }] },
  K3: { task: 'collect', size: 5, branchLength: 3, stages: [{ length: 8, forkCount: 2, passengerCount: 2 }, { length: 10, forkCount: 3, passengerCount: 3 }, { length: 11, forkCount: 5, passengerCount: 4, hasLoop: true }] },
};

/** Every stop is at the end of a road, so the minibus never has to pass through one. */
function createMazeQuestion({ grid, layout, passengerCount = 0, random }) {
  const { start, home, roads, deadEnds } = layout;
  const passengers = sampleItems(PASSENGER_IDS, passengerCount, random).map(
    (id, index) => ({
      ...createWordChoice(id),
      number: index + 1,
      cell: deadEnds[index],
    }),
  );
  const roadworks = deadEnds.slice(passengerCount).map(cell => ({
    id: `roadworks-${cell}`,
    label: { zhHant: '雪糕筒', en: 'cone' },
    illustration: 'roadworks_cone',
    cell,
  }));
  return {
    key: roads
      .map(([, cell]) => cell)
      .join('.')
      .concat(`-${start}`),
    scene: {
      maze: { ...grid, roads },
      start,
      stops: [
        ...passengers,
        ...roadworks,
        {
          id: 'home',
          label: { zhHant: '家', en: 'home' },
          illustration: 'maze_home',
          happyIllustration: 'maze_home_lit',
          cell: home,
        },
      ],
      scenery: difference(listCells(grid), roads.flat()).map(cell => ({
        cell,
        illustration: pickItem(SCENERY_IDS, random),
      })),
    },
    answer: {
      rule: 'equals',
      value: [...passengers.map(({ id }) => id), 'home'],
    },
    successAudio: createCantoneseClip('返到屋企喇！'),
    celebrationMs: 2000,
  };
}

function createQuestions({ classLevel, stage, random }) {
  const { task, size, ...stageSettings } = getStageSettings(
    COURSES[classLevel],
    stage,
  );
  const grid = { columnCount: size, rowCount: size };
  const settings = { ...stageSettings, grid, random };
  return drawDistinctQuestions(QUESTIONS_PER_STAGE, () => {
    const layout = tryCreateRoads(settings);
    return (
      layout && {
        ...createMazeQuestion({ ...settings, layout }),
        ...TASKS[task],
      }
    );
  });
}

export const TRACE_MAZE_GAME = defineGame({
  id: 'trace-maze',
  subject: 'logic',
  title: { zhHant: '小巴回家', en: 'Minibus Home' },
  illustration: 'tile_trace_maze',
  backdrop: 'backdrop_hill_village',
  interaction: 'traceMaze',
  createQuestions,
});
