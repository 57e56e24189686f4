import { createClipWithReadings } from '../../clips';
import { PROCESS_STORIES } from '../../courses/reading/tramStories';
import { createCardQuestion, definePrompt } from '../cardQuestions';
import { GAP, drawImage, drawRow } from '../drawings';
import { createOrderQuestion } from '../orderQuestions';
import { createNamedChoice, createRiddles } from '../riddles';

const LIFE_CYCLE_IDS = ['flower', 'chick', 'butterfly', 'frog', 'growing'];
const READINGS = { 種一: 'zung3 jat1', 啤啤: 'bi4 bi1' };

function createStageChoices({ id, panels }) {
  return panels.map(([spoken, zhHant, en], index) => ({
    id: `${id}_${index + 1}`,
    illustration: `panel_${id}_${index + 1}`,
    isFullBleed: true,
    label: { zhHant, en },
    audio: createClipWithReadings(spoken, READINGS),
  }));
}

export function createLifeCycleQuestions() {
  const cycles = PROCESS_STORIES.filter(({ id }) =>
    LIFE_CYCLE_IDS.includes(id),
  ).map(createStageChoices);
  return cycles.flatMap((stages, cycleIndex) => {
    const otherCycles = [1, 2].map(
      offset => cycles[(cycleIndex + offset) % cycles.length],
    );
    const [first, second, third, , last] = stages;
    const drawStages = shownStages =>
      drawRow(
        shownStages.map(stage => (stage ? drawImage(stage.illustration) : GAP)),
      );
    return [
      createCardQuestion({
        ...definePrompt(
          '長大後會變成甚麼？',
          'What will it grow into?',
          '慢慢大個，最後會變成點樣呀？',
        ),
        stimulus: drawStages([first, second, null]),
        choices: [stages, ...otherCycles].map(cycle => cycle.at(-1)),
      }),
      createCardQuestion({
        ...definePrompt(
          '最初是甚麼樣子？',
          'How did it begin?',
          '佢最初係點樣㗎？',
        ),
        stimulus: drawStages([null, last]),
        choices: [stages, ...otherCycles].map(cycle => cycle[0]),
      }),
      ...[[first, third, last], stages].map(choices =>
        createOrderQuestion({
          ...definePrompt(
            '是怎樣長大的？順着次序排好。',
            'How does it grow? Put the pictures in order.',
            '佢係點樣大個㗎？順住次序排好吖。',
          ),
          choices,
        }),
      ),
    ];
  });
}

// prettier-ignore
const FLOATING_RIDDLES = [
  ['哪一樣會浮在水面？', 'Which one floats?', '放落水，邊樣嘢會浮呀？', 'ball stone key', 'rubber_duck hammer lock', 'log iron_nail stone', 'leaf key paper_clip', 'balloon lock iron_nail'],
  ['哪一樣會沉到水底？', 'Which one sinks?', '放落水，邊樣嘢會沉呀？', 'stone ball leaf', 'key rubber_duck log', 'iron_nail balloon ball', 'lock leaf rubber_duck', 'scissors log balloon'],
];

// prettier-ignore
const MAGNET_RIDDLES = [
  ['磁石會吸住哪一樣？', 'Which one does a magnet pull?', '磁石會吸住邊樣嘢呀？', 'paper_clip leaf rubber', 'iron_nail crayon towel', 'food_tin plastic_bottle paper', 'scissors crayon leaf', 'hammer socks apple'],
  ['磁石吸不住哪一樣？', 'Which one does a magnet not pull?', '磁石吸唔到邊樣嘢呀？', 'rubber paper_clip iron_nail', 'paper food_tin scissors', 'log iron_nail hammer', 'plastic_bottle paper_clip food_tin', 'towel scissors iron_nail'],
];

export function createMaterialQuestions() {
  const extraChoices = [
    ['iron_nail', '鐵釘', 'iron nail'],
    ['paper_clip', '萬字夾', 'paper clip'],
  ].map(createNamedChoice);
  return [
    ...createRiddles(FLOATING_RIDDLES, {
      extraChoices,
      stimulusIllustration: 'water_tank',
    }),
    ...createRiddles(MAGNET_RIDDLES, {
      extraChoices,
      stimulusIllustration: 'horseshoe_magnet',
    }),
  ];
}
