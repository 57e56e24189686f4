import range from 'lodash/range';
import { createCantoneseClip } from '../../clips';
import { addHours } from '../../courses/timeAndMoney/addHours';
import {
  createTimeClip,
  createTimeLabel,
  formatDigitalTime,
  getDialMinutes,
} from '../../courses/timeAndMoney/clockTimes';
import { createSetTimeQuestion } from '../../courses/timeAndMoney/setClock';
import { formatQuantity } from '../../questionParts';
import {
  SHORT_STIMULUS_HEIGHT,
  drawChinese,
  drawGroup,
  drawImage,
  drawLatin,
  drawStimulus,
  placePart,
} from '../drawings';
import {
  addDistractors,
  createCardQuestion,
  definePrompt,
} from '../cardQuestions';

const HOURS = range(1, 13);
const MINUTES_PER_NUMERAL = 5;

const drawClock = time => ({ type: 'clock', time: getDialMinutes(time) });

function createTimeChoice(time) {
  const text = formatDigitalTime(time);
  return {
    id: text,
    drawing: drawLatin(text),
    label: createTimeLabel(time),
    audio: createTimeClip(time),
  };
}

/** The clock shows the first of `times`. */
function createReadClockQuestion(times) {
  return createCardQuestion({
    ...definePrompt(
      '現在是甚麼時間？',
      'What time is it?',
      '睇吓個鐘，而家幾點呀？',
    ),
    key: `read-${getDialMinutes(times[0])}`,
    stimulus: drawStimulus(
      [placePart(drawClock(times[0]), [67, 5, 154])],
      SHORT_STIMULUS_HEIGHT,
    ),
    hasSpeakers: true,
    choices: times.map(createTimeChoice),
  });
}

export function createWholeHourQuestions(random) {
  return HOURS.flatMap(hour => [
    createReadClockQuestion(
      addDistractors(hour, HOURS, random).map(choiceHour => ({
        hour: choiceHour,
      })),
    ),
    createSetTimeQuestion({ time: { hour } }),
  ]);
}

/** Distractors are the usual slips: reading the next hour, or ignoring the long hand. */
export function createHalfHourQuestions() {
  return HOURS.flatMap(hour => {
    const time = { hour, minute: 30 };
    const nextHour = addHours(hour, 1);
    return [
      createReadClockQuestion([
        time,
        { hour: nextHour, minute: 30 },
        { hour: hour % 2 ? hour : nextHour },
      ]),
      createSetTimeQuestion({ time }),
    ];
  });
}

// prettier-ignore
const DURATION_UNITS = {
  hour: { minutes: 60, counts: range(1, 5), written: '小時', spoken: '個鐘', formatEnglish: count => `${count} h`, prompt: definePrompt('過了多少小時？', 'How many hours have passed?', '由左邊個鐘去到右邊個鐘，過咗幾多個鐘呀？') },
  numeral: { minutes: MINUTES_PER_NUMERAL, counts: range(1, 6), written: '個字', spoken: '個字', formatEnglish: count => `${count * MINUTES_PER_NUMERAL} min`, prompt: definePrompt('過了多少個字？', 'How many five-minute steps has the long hand moved?', '長針行去下一個數字，就係一個字。過咗幾多個字呀？', { 長: 'coeng4', 行: 'haang4' }) },
};

function createDurationChoice(count, { written, spoken, formatEnglish }) {
  return {
    id: count,
    drawing: drawGroup([
      placePart(drawLatin(count), [10, 0, 80, 66]),
      placePart(drawChinese(written), [10, 56, 80, 44]),
    ]),
    label: { zhHant: `${count}${written}`, en: formatEnglish(count) },
    audio: createCantoneseClip(`${formatQuantity(count)}${spoken}`),
  };
}

function createDurationQuestion({ unit, start, count, random }) {
  const startTime = getDialMinutes(start);
  return createCardQuestion({
    ...unit.prompt,
    key: `from-${startTime}-for-${count * unit.minutes}`,
    stimulus: drawStimulus([
      placePart(drawClock(start), [6, 50, 124]),
      placePart(drawImage('command_arrow_right'), [131, 99, 26]),
      placePart(
        { type: 'clock', time: startTime + count * unit.minutes },
        [158, 50, 124],
      ),
    ]),
    choices: addDistractors(count, unit.counts, random).map(choiceCount =>
      createDurationChoice(choiceCount, unit),
    ),
  });
}

export function createDurationQuestions(random) {
  // An hour, then the minutes of the answer and of two distractors.
  // prettier-ignore
  const readings = [[3, 15, 45, 5], [7, 10, 20, 50], [9, 20, 10, 40], [1, 45, 15, 40], [10, 5, 25, 55], [4, 40, 20, 45]];
  // prettier-ignore
  const settings = [[2, 15], [5, 10], [8, 45], [11, 20]];
  return [
    ...readings.map(([hour, ...minutes]) =>
      createReadClockQuestion(minutes.map(minute => ({ hour, minute }))),
    ),
    ...settings.map(([hour, minute]) =>
      createSetTimeQuestion({ time: { hour, minute }, startHour: hour }),
    ),
    ...[
      [2, 1],
      [7, 2],
      [1, 3],
      [4, 4],
      [9, 2],
    ].map(([hour, count]) =>
      createDurationQuestion({
        unit: DURATION_UNITS.hour,
        start: { hour },
        count,
        random,
      }),
    ),
    ...[
      [8, 0, 1],
      [10, 0, 2],
      [6, 0, 3],
      [9, 10, 4],
      [11, 15, 5],
      [7, 5, 2],
    ].map(([hour, minute, count]) =>
      createDurationQuestion({
        unit: DURATION_UNITS.numeral,
        start: { hour, minute },
        count,
        random,
      }),
    ),
  ];
}
