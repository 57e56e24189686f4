import { sampleItems } from '../../../utils/random';
import { createCantoneseClip } from '../../clips';
import { defineGame } from '../../defineGame';
import { TIME_SKILLS } from './skills';
import {
  DAY_AND_NIGHT_CLUES,
  FESTIVAL_CLUES,
  PART_OF_DAY_CLUES,
  SEASON_CLUES,
} from './timePeriodClues';
import {
  DAY_AND_NIGHT,
  FESTIVALS,
  PARTS_OF_DAY,
  SEASONS,
  WEEKDAYS,
} from './timePeriods';

// prettier-ignore
const TOPICS = {
  dayAndNight: { periods: DAY_AND_NIGHT, zhHant: '是白天還是黑夜？', en: 'Day or night?', spoken: '係日頭定夜晚呀？', learningItem: TIME_SKILLS.dayAndNight },
  partsOfDay: { periods: PARTS_OF_DAY, zhHant: '是甚麼時候？', en: 'When is it?', spoken: '係朝早、下晝定夜晚呀？', learningItem: TIME_SKILLS.partsOfDay },
  seasons: { periods: SEASONS, zhHant: '是哪個季節？', en: 'Which season?', spoken: '係邊個季節呀？', learningItem: TIME_SKILLS.seasons },
  festivals: { periods: FESTIVALS, zhHant: '是哪個節日？', en: 'When?', spoken: '係邊個節日呀？', learningItem: TIME_SKILLS.festivals },
};
const MAXIMUM_CLUE_CHOICE_COUNT = 4;

function createClueQuestions(topic, clues, random) {
  return clues.map(({ periodId, illustration, prompt, spoken }) => {
    const distractors = sampleItems(
      topic.periods.filter(({ id }) => id !== periodId),
      MAXIMUM_CLUE_CHOICE_COUNT - 1,
      random,
    );
    const choices = topic.periods.filter(
      period => period.id === periodId || distractors.includes(period),
    );
    return {
      key: `${periodId}-${illustration}`,
      prompt: {
        zhHant: prompt.zhHant + topic.zhHant,
        en: `${prompt.en} ${topic.en}`,
      },
      promptAudio: createCantoneseClip(spoken),
      targetAudio: createCantoneseClip(topic.spoken),
      choices,
      scene: { clue: { illustration } },
      answer: { rule: 'equals', value: periodId },
      learningItem: topic.learningItem,
    };
  });
}

const TODAY_HEADING = { zhHant: '今天', en: 'Today' };

/* A relation asks for the period `offset` steps round the cycle from the given one. */
// prettier-ignore
const RELATIONS = {
  same: { offset: 0, zhHant: '今天是*，請轉到今天。', en: 'Today is *. Turn the wheel to today.', spoken: '今日係*。轉去嗰日吖。', readings: { 轉: 'zyun3' } },
  nextDay: { offset: 1, heading: { zhHant: '星期', en: 'Day' }, zhHant: '*之後是星期幾？', en: 'Which day comes after *?', spoken: '*之後，係星期幾呀？' },
  nextSeason: { offset: 1, zhHant: '*之後是哪個季節？', en: 'Which season comes after *?', spoken: '*之後，係邊個季節呀？' },
  tomorrow: { offset: 1, zhHant: '今天是*，明天是星期幾？', en: 'Today is *. What day is tomorrow?', spoken: '今日係*，聽日係星期幾呀？' },
  yesterday: { offset: -1, zhHant: '今天是*，昨天是星期幾？', en: 'Today is *. What day was yesterday?', spoken: '今日係*，琴日係星期幾呀？' },
  inTwoDays: { offset: 2, zhHant: '今天是*，後天是星期幾？', en: 'Today is *. What is the day after tomorrow?', spoken: '今日係*，後日係星期幾呀？' },
  todayFromTomorrow: { offset: -1, heading: { zhHant: '明天', en: 'Tomorrow' }, zhHant: '明天是*，今天是星期幾？', en: 'Tomorrow is *. What day is it today?', spoken: '聽日係*，今日係星期幾呀？' },
};

function createCycleQuestions(periods, relationId, learningItem) {
  const {
    offset,
    zhHant,
    en,
    spoken,
    readings,
    heading = TODAY_HEADING,
  } = RELATIONS[relationId];
  return periods.map(({ id, label, illustration, chinese }, index) => ({
    key: `${relationId}-${id}`,
    prompt: {
      zhHant: zhHant.replace('*', label.zhHant),
      en: en.replace('*', chinese ? label.en : label.en.toLowerCase()),
    },
    promptAudio: createCantoneseClip(
      spoken.replace('*', label.zhHant),
      readings,
    ),
    choices: periods,
    scene: { clue: chinese ? { chinese, heading } : { illustration } },
    answer: {
      rule: 'equals',
      value: periods[(index + offset + periods.length) % periods.length].id,
    },
    learningItem,
  }));
}

const SCHOOL_WEEK_QUESTION = {
  key: 'first-school-day',
  prompt: {
    zhHant: '週末過後，星期幾開始上學？',
    en: 'The weekend is over. Which day does school start?',
  },
  promptAudio: createCantoneseClip('放完星期六日，星期幾開始返學呀？'),
  choices: WEEKDAYS,
  scene: { clue: { illustration: 'schoolbag' } },
  answer: { rule: 'equals', value: 'monday' },
  learningItem: TIME_SKILLS.weekdays,
};

const createRelativeDayQuestions = relationIds =>
  relationIds.flatMap(relationId =>
    createCycleQuestions(WEEKDAYS, relationId, TIME_SKILLS.relativeDays),
  );

const K2_STAGES = [
  random => createClueQuestions(TOPICS.seasons, SEASON_CLUES, random),
  () => [
    ...createCycleQuestions(WEEKDAYS, 'same', TIME_SKILLS.weekdays),
    SCHOOL_WEEK_QUESTION,
  ],
  () => [
    ...createCycleQuestions(SEASONS, 'nextSeason', TIME_SKILLS.seasons),
    ...createCycleQuestions(WEEKDAYS, 'nextDay', TIME_SKILLS.weekdays),
  ],
];

const K3_STAGES = [
  random => createClueQuestions(TOPICS.festivals, FESTIVAL_CLUES, random),
  () => createRelativeDayQuestions(['tomorrow', 'yesterday']),
  () => createRelativeDayQuestions(['inTwoDays', 'todayFromTomorrow']),
];

const QUESTION_CREATORS = {
  N: (index, random) =>
    createClueQuestions(TOPICS.dayAndNight, DAY_AND_NIGHT_CLUES[index], random),
  K1: (index, random) =>
    createClueQuestions(TOPICS.partsOfDay, PART_OF_DAY_CLUES[index], random),
  K2: (index, random) => K2_STAGES[index](random),
  K3: (index, random) => K3_STAGES[index](random),
};

export const SELECT_TIME_PERIOD_GAME = defineGame({
  id: 'select-time-period',
  subject: 'time',
  title: { zhHant: '時間摩天輪', en: 'Time Wheel' },
  illustration: 'tile_select_time_period',
  backdrop: 'backdrop_fairground',
  interaction: 'selectTimePeriod',
  createQuestions: ({ classLevel, stage, random }) =>
    QUESTION_CREATORS[classLevel](stage - 1, random).map(question => ({
      ...question,
      // The cabins keep the order of the cycle; the wheel starts at a random turn instead.
      hasFixedChoiceOrder: true,
      celebrationMs: 2000,
    })),
});
