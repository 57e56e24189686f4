import range from 'lodash/range';
import { pickInteger, pickItem, shuffleItems } from '../../../utils/random';
import { createCantoneseClip } from '../../clips';
import { defineGame } from '../../defineGame';
import { createWordItem } from '../../questionParts';
import { getNumberWord, getWord } from '../../vocabulary';
import { addHours } from './addHours';
import {
  createTimeClip,
  createTimeLabel,
  formatDigitalTime,
  formatSpokenTime,
  getDialMinutes,
} from './clockTimes';
import {
  HALF_HOUR_ROUTINES,
  HOUR_ROUTINES,
  SKY_RIDDLES,
} from './setClockClues';
import { TIME_SKILLS } from './skills';

const HOURS = range(1, 13);
const QUARTER_HOURS = [12, 3, 6, 9];

/*
 * `scene.hands` are drawn, and `scene.stepMinutes` is the smallest move; the
 * minute hand can be held only if that is under an hour. `scene.sign` is the
 * board under the clock: an `illustration`, a `text`, or a model `time`.
 */
function createClockQuestion({ time, startHour, scene, ...fields }) {
  return {
    interaction: 'setClock',
    backdrop: 'backdrop_promenade',
    scene: { startTime: getDialMinutes({ hour: startHour }), ...scene },
    answer: { rule: 'equals', value: getDialMinutes(time) },
    celebrationMs: 2000,
    ...fields,
  };
}

function createSkyQuestion({
  wordIdsByHour,
  hour,
  startHour,
  sign,
  ...fields
}) {
  const wordId = wordIdsByHour[hour];
  const marks = Object.entries(wordIdsByHour).map(([markHour, markWordId]) => ({
    time: getDialMinutes({ hour: Number(markHour) }),
    label: getWord(markWordId).label,
    illustration: getWord(markWordId).illustration,
    audio: getWord(markWordId).spokenAudio,
  }));
  const { label, spokenAudio } = getWord(wordId);
  return createClockQuestion({
    key: `${wordId}-at-${hour}`,
    time: { hour },
    startHour,
    scene: { hands: ['hour'], stepMinutes: 180, marks, sign },
    prompt: {
      zhHant: `把指針撥向${label.zhHant}。`,
      en: `Point the hand at the ${label.en}.`,
    },
    promptAudio: createCantoneseClip('撥支針，指住'),
    targetAudio: spokenAudio,
    successAudio: spokenAudio,
    learningItem: createWordItem(wordId),
    ...fields,
  });
}

/** Stage 1 shows the sun or moon to find, stage 2 adds a star and a cloud, and stage 3 asks riddles. */
function createSkyQuestions({ stage, random }) {
  return SKY_RIDDLES.map(({ id, wordId, prompt, spoken }, index) => {
    const hour = QUARTER_HOURS[Math.floor(index / 2)];
    const otherWordId = wordId === 'sun' ? 'moon' : 'sun';
    const startHour = addHours(hour, pickItem([3, 9], random));
    const pair = { [hour]: wordId, [addHours(hour, 6)]: otherWordId };
    const extras = { [startHour]: 'cloud', [addHours(startHour, 6)]: 'star' };
    const riddle = {
      key: id,
      prompt,
      promptAudio: createCantoneseClip(spoken),
      targetAudio: undefined,
    };
    return createSkyQuestion({
      hour,
      startHour,
      wordIdsByHour: stage === 2 ? { ...pair, ...extras } : pair,
      sign: stage === 1 ? { illustration: wordId } : undefined,
      ...(stage === 3 && riddle),
    });
  });
}

const NUMERAL_MARKS = HOURS.map(hour => ({
  time: getDialMinutes({ hour }),
  label: getNumberWord(hour).label,
  audio: getNumberWord(hour).chineseAudio,
}));

/** Stage 1 starts beside a numeral up to 8, stage 2 starts anywhere, and stage 3 is by ear. */
function createNumeralQuestions({ stage, random }) {
  return (stage === 1 ? HOURS.slice(0, 8) : HOURS).map(hour => {
    const namedPrompt = {
      zhHant: `把短針撥向${hour}。`,
      en: `Point the short hand at ${hour}.`,
    };
    const listeningPrompts = {
      prompt: {
        zhHant: '聽一聽，把短針撥向那個數字。',
        en: 'Listen, and point the short hand at the number.',
      },
      fallbackPrompt: namedPrompt,
    };
    const offset =
      stage === 1 ? -pickInteger(1, 2, random) : pickInteger(3, 9, random);
    return createClockQuestion({
      key: String(hour),
      time: { hour },
      startHour: addHours(hour, offset),
      scene: {
        hands: ['hour'],
        stepMinutes: 60,
        marks: NUMERAL_MARKS,
        sign: stage < 3 ? { text: String(hour) } : undefined,
      },
      ...(stage < 3 ? { prompt: namedPrompt } : listeningPrompts),
      promptAudio: createCantoneseClip('撥支短針，指住'),
      targetAudio: getNumberWord(hour).chineseAudio,
      successAudio: getNumberWord(hour).chineseAudio,
      learningItem: TIME_SKILLS.hourNumerals,
    });
  });
}

function getTimeSettings({ minute = 0 }) {
  if (minute === 0) {
    return { stepMinutes: 60, learningItem: TIME_SKILLS.wholeHours };
  }
  return minute === 30
    ? { stepMinutes: 30, learningItem: TIME_SKILLS.halfHours }
    : { stepMinutes: 5, learningItem: TIME_SKILLS.fiveMinutes };
}

/**
 * Builds a question in which the child sets the clock to `time`, `{ hour,
 * minute }`. The hands start on the whole hour `startHour`, which must differ
 * from `time`. `sign` defaults to the time in digits.
 */
export function createSetTimeQuestion({
  time,
  startHour = addHours(time.hour, -2),
  sign = { text: formatDigitalTime(time) },
}) {
  const { stepMinutes, learningItem } = getTimeSettings(time);
  const label = createTimeLabel(time);
  return createClockQuestion({
    key: `${time.hour}-${time.minute ?? 0}`,
    time,
    startHour,
    scene: { hands: ['hour', 'minute'], stepMinutes, marks: [], sign },
    prompt: {
      zhHant: `把時鐘撥到${label.zhHant}。`,
      en: `Set the clock to ${label.en}.`,
    },
    promptAudio: createCantoneseClip('將個鐘撥去'),
    targetAudio: createTimeClip(time),
    successAudio: createTimeClip(time),
    learningItem,
  });
}

function createRoutineQuestion(routine, random) {
  const { time, illustration, zhHant, en, spoken } = routine;
  const label = createTimeLabel(time);
  return {
    ...createSetTimeQuestion({
      time,
      startHour: addHours(time.hour, pickInteger(3, 9, random)),
      sign: { illustration },
    }),
    prompt: {
      zhHant: `${label.zhHant}${zhHant}，請撥好時鐘。`,
      en: `${en} at ${label.en}. Set the clock.`,
    },
    promptAudio: createCantoneseClip(
      `我${formatSpokenTime(time)}${spoken}。幫我撥好個鐘吖。`,
    ),
    targetAudio: undefined,
  };
}

function createWholeHourQuestions({ stage, random }) {
  if (stage === 3) {
    return HOUR_ROUTINES.map(routine => createRoutineQuestion(routine, random));
  }
  return HOURS.map(hour =>
    createSetTimeQuestion({
      time: { hour },
      startHour: addHours(hour, -pickInteger(stage, 3 * stage, random)),
      sign: stage === 1 ? { time: getDialMinutes({ hour }) } : undefined,
    }),
  );
}

const FIVE_MINUTE_VALUES = [5, 10, 15, 20, 25, 35, 40, 45, 50, 15, 45, 10];

function createMinuteQuestions({ stage, random }) {
  if (stage === 1) {
    return HOURS.map(hour =>
      createSetTimeQuestion({ time: { hour, minute: 30 }, startHour: hour }),
    );
  }
  if (stage === 2) {
    return HALF_HOUR_ROUTINES.map(routine =>
      createRoutineQuestion(routine, random),
    );
  }
  return shuffleItems(HOURS, random).map((hour, index) => {
    const minute = FIVE_MINUTE_VALUES[index];
    return {
      ...createSetTimeQuestion({ time: { hour, minute } }),
      promptAudio: createCantoneseClip('長針行一個字，就係五分鐘。將個鐘撥去', {
        長: 'coeng4',
        行: 'haang4',
      }),
    };
  });
}

const QUESTION_CREATORS = {
  N: createSkyQuestions,
  K1: createNumeralQuestions,
  K2: createWholeHourQuestions,
  K3: createMinuteQuestions,
};

export const SET_CLOCK_GAME = defineGame({
  id: 'set-clock',
  subject: 'time',
  title: { zhHant: '鐘樓噹噹', en: 'Clock Tower' },
  illustration: 'tile_set_clock',
  backdrop: 'backdrop_promenade',
  interaction: 'setClock',
  createQuestions: options => QUESTION_CREATORS[options.classLevel](options),
});
