import range from 'lodash/range';
import { createCantoneseClip } from '../../clips';
import {
  DAY_AND_NIGHT,
  PARTS_OF_DAY,
  WEEKDAYS,
} from '../../courses/timeAndMoney/timePeriods';
import { getNumberWord } from '../../vocabulary';
import {
  createCardQuestion,
  definePrompt,
  getCyclicItem,
  splitIds,
} from '../cardQuestions';
import { getJyutping } from '../chinese/taughtText';
import {
  GAP,
  JYUTPING_HEIGHT,
  SHORT_STIMULUS_HEIGHT,
  drawCell,
  drawChinese,
  drawGroup,
  drawImage,
  drawJyutping,
  drawLatin,
  drawStimulus,
  placeGrid,
  placePart,
} from '../drawings';
import { createNumeralAnswer } from '../mathematics/numberChoices';
import { createOrderQuestion } from '../orderQuestions';
import { createNamedChoice, createRiddles } from '../riddles';

// prettier-ignore
const DAY_AND_NIGHT_RIDDLES = [
  ['甚麼時候會看見它？', 'When do we usually see it?', '通常係日頭定夜晚見到佢呀？',
    'sun: day night', 'rainbow: day night', 'butterfly: day night', 'bee: day night', 'moon: night day', 'star: night day', 'fireworks: night day', 'owl: night day'],
  ['甚麼時候會用它？', 'When do we usually use it?', '通常係日頭定夜晚用佢呀？',
    'sunglasses: day night', 'sun_hat: day night', 'kite: day night', 'swing: day night', 'pyjamas: night day', 'torch: night day', 'lantern: night day', 'lamp: night day'],
  ['這個時候，我們通常做甚麼？', 'What do we usually do at this time?', '呢個時候，我哋通常會做咩呀？', 'night: sleep kick swim', 'day: kick sleep'],
  ['這個時候，天上有甚麼？', 'What is in the sky at this time?', '呢個時候，天上面見到咩呀？', 'night: star sun rainbow', 'day: sun star'],
];

export function createDayAndNightQuestions() {
  return createRiddles(DAY_AND_NIGHT_RIDDLES, { extraChoices: DAY_AND_NIGHT });
}

// prettier-ignore
const ROUTINE = [
  ['routine_waking', '起牀', 'getting up', '起身'],
  ['bread', '吃早餐', 'breakfast', '食早餐'],
  ['schoolbag', '上學', 'going to school', '返學'],
  ['lunch_box', '吃午餐', 'lunch', '食午餐'],
  ['slide', '放學去公園', 'the park after school', '放學去公園'],
  ['eat', '吃晚飯', 'dinner', '食晚飯'],
  ['pyjamas', '換睡衣', 'putting on pyjamas', '換睡衣'],
  ['sleep', '上牀睡覺', 'going to bed', '上牀瞓覺'],
].map(createNamedChoice);

// Lunch is never ordered against school or the park, since half-day classes differ.
const ROUTINE_ORDERS = splitIds(`
  routine_waking,bread,schoolbag routine_waking,schoolbag,sleep routine_waking,lunch_box,sleep bread,lunch_box,eat
  schoolbag,slide,sleep eat,pyjamas,sleep routine_waking,eat,sleep bread,schoolbag,slide schoolbag,eat,pyjamas
  lunch_box,eat,sleep routine_waking,slide,pyjamas bread,slide,sleep routine_waking,bread,pyjamas slide,pyjamas,sleep
`);

// prettier-ignore
const ROUTINE_RIDDLES = [
  ['甚麼時候做這件事？', 'When do we do this?', '我哋通常幾時做呢件事呀？',
    'routine_waking: morning afternoon evening', 'bread: morning afternoon evening', 'slide: afternoon morning evening',
    'eat: evening morning afternoon', 'pyjamas: evening morning afternoon', 'sleep: evening morning afternoon'],
];

export function createRoutineQuestions() {
  return [
    ...createRiddles(ROUTINE_RIDDLES, {
      extraChoices: [...ROUTINE, ...PARTS_OF_DAY],
      hasSpeakers: true,
    }),
    ...ROUTINE_ORDERS.map(order =>
      createOrderQuestion({
        ...definePrompt(
          '由早到晚，順着次序排好。',
          'Put them in order, from morning to night.',
          '撳吓啲圖聽吓，再由朝早到夜晚排好佢。',
        ),
        choices: order
          .split(',')
          .map(id => ROUTINE.find(event => event.id === id)),
      }),
    ),
  ];
}

// The face of the smallest card, so that a page is never scaled down.
const PAGE_WIDTH = 82;
const PAGE_HEIGHT = 98;

/** Draws `text` under `heading` on a calendar page, with its Jyutping below the page. */
function drawCalendarPage(heading, text) {
  return drawGroup(
    [
      placePart(drawImage('calendar_page'), [0, 0, PAGE_WIDTH]),
      placePart(heading, [16, 5, 50, 25]),
      placePart(drawChinese(text), [10, 25, 62, 58]),
      // Three syllables are slightly wider than the page.
      placePart(drawJyutping(getJyutping(text)), [-7, 81, 96, JYUTPING_HEIGHT]),
    ],
    PAGE_WIDTH,
    PAGE_HEIGHT,
  );
}

function drawPageRow(pages) {
  return drawStimulus(
    placeGrid(pages, [8, 0, 272, SHORT_STIMULUS_HEIGHT], {
      gap: 8,
      maximumWidth: 116,
      maximumHeight: pages.length > 2 ? 104 : 140,
    }),
    SHORT_STIMULUS_HEIGHT,
  );
}

function createWeekdayChoice({ id, label, audio, chinese }) {
  return {
    id,
    label,
    audio,
    drawing: drawCalendarPage(drawChinese('星期'), chinese),
  };
}

const MONTH_NAMES = splitIds(
  'January February March April May June July August September October November December',
);

function createMonthChoice(name, index) {
  const zhHant = `${getNumberWord(index + 1).chinese}月`;
  return {
    id: name.toLowerCase(),
    label: { zhHant, en: name },
    audio: createCantoneseClip(zhHant),
    drawing: drawCalendarPage(drawLatin(name.slice(0, 3)), zhHant),
  };
}

/**
 * Builds a question on the `cycle` of weekdays or months. `offsets` are the
 * pages shown, relative to the hidden one at `answerIndex`, whose offset is 0.
 */
function createCycleQuestion({ cycle, answerIndex, offsets, prompt }) {
  const getPage = offset =>
    getCyclicItem(cycle, answerIndex + offset + cycle.length);
  const shownOffset = offsets.find(offset => offset !== 0);
  // The first distractor is a step in the wrong direction.
  const choiceOffsets = [0, 2 * shownOffset, -2 * shownOffset];
  return createCardQuestion({
    ...prompt,
    key: `${getPage(0).id}-beside-${offsets
      .filter(Boolean)
      .map(offset => getPage(offset).id)
      .join('-')}`,
    targetAudio: offsets.length === 2 ? getPage(shownOffset).audio : undefined,
    stimulus: drawPageRow(
      offsets.map(offset => (offset === 0 ? GAP : getPage(offset).drawing)),
    ),
    hasSpeakers: true,
    choices: choiceOffsets.map(getPage),
  });
}

// prettier-ignore
const WEEKDAY_TASKS = [
  { offsets: [-1, 0], prompt: definePrompt('明天是星期幾？', 'This is today. What day is tomorrow?', '聽日係星期幾呢？今日係') },
  { offsets: [0, 1], prompt: definePrompt('昨天是星期幾？', 'This is today. What day was yesterday?', '尋日係星期幾呢？今日係') },
  { offsets: [-1, 0, 1], prompt: definePrompt('中間是星期幾？', 'Which day comes in between?', '順住數落去，中間係星期幾呀？', { 數: 'sou2' }) },
];

export function createWeekdayQuestions() {
  const cycle = WEEKDAYS.map(createWeekdayChoice);
  return WEEKDAY_TASKS.flatMap(task =>
    cycle.map((_, answerIndex) =>
      createCycleQuestion({ ...task, cycle, answerIndex }),
    ),
  );
}

// prettier-ignore
const MONTH_TASKS = [
  { offsets: [-1, 0], prompt: definePrompt('下個月是幾月？', 'Here is this month. What is next month?', '下個月係幾月呢？今個月係') },
  { offsets: [0, 1], prompt: definePrompt('上個月是幾月？', 'Here is this month. What was last month?', '上個月係幾月呢？今個月係') },
];

/** Draws a month of 30 days that starts in the column `firstColumn`, with `marker` in place of `markedDate`. */
function drawMonth({ firstColumn, markedDate, marker }) {
  const headings = WEEKDAYS.map(({ chinese }) =>
    drawCell(drawChinese(chinese), 'pink'),
  );
  const dates = range(1, 31).map(date => {
    const cellIndex = firstColumn + date - 1;
    const box = [
      11 + (cellIndex % 7) * 38,
      52 + Math.floor(cellIndex / 7) * 36,
      38,
      36,
    ];
    return placePart(
      date === markedDate
        ? marker
        : drawGroup([placePart(drawLatin(date), [18, 18, 64])]),
      box,
    );
  });
  return drawStimulus(
    [placeGrid(headings, [11, 12, 266, 38], { gap: 0 }), dates],
    240,
  );
}

export function createCalendarQuestions(random) {
  const months = MONTH_NAMES.map(createMonthChoice);
  const weekdays = WEEKDAYS.map(createWeekdayChoice);
  return [
    ...months.map((_, answerIndex) =>
      createCycleQuestion({
        ...getCyclicItem(MONTH_TASKS, answerIndex),
        cycle: months,
        answerIndex,
      }),
    ),
    ...[6, 9, 13, 15, 18].map((markedDate, firstColumn) =>
      createCardQuestion({
        ...definePrompt(
          '被遮住的是幾號？',
          'Which date is hidden?',
          '月曆上面，遮住咗嘅係幾號呀？',
        ),
        ...createNumeralAnswer({ value: markedDate, maximum: 20, random }),
        key: `date-${markedDate}`,
        stimulus: drawMonth({ firstColumn, markedDate, marker: GAP }),
      }),
    ),
    ...[10, 21, 4, 27, 16].map((markedDate, firstColumn) =>
      createCardQuestion({
        ...definePrompt(
          '生日會在星期幾？',
          'Find the cake. On which day is the party?',
          '有蛋糕嗰日開生日會。望上去睇吓，係星期幾呀？',
        ),
        key: `party-${markedDate}`,
        stimulus: drawMonth({
          firstColumn,
          markedDate,
          marker: drawImage('cake'),
        }),
        choices: [0, 1, 5].map(offset =>
          getCyclicItem(weekdays, firstColumn + markedDate - 1 + offset),
        ),
      }),
    ),
  ];
}
