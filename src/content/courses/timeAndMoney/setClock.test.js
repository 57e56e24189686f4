import range from 'lodash/range';
import { isCorrectResponse } from '../../../domain/answers';
import { getGameItems } from '../../defineGame';
import { formatSpokenTime, formatWrittenTime } from './clockTimes';
import { SET_CLOCK_GAME } from './setClock';

// prettier-ignore
const NUMBERS = { 一: 1, 二: 2, 兩: 2, 三: 3, 四: 4, 五: 5, 六: 6, 七: 7, 八: 8, 九: 9, 十: 10, 十一: 11, 十二: 12, 半: 6 };
const SPOKEN_TIME = /([一二兩三四五六七八九十]+)點([一二三四五六七八九十半]*)/;
const MOON_PHRASES = /月|天黑|彎彎|夜晚|星星/;

const getQuestions = classLevel =>
  getGameItems(SET_CLOCK_GAME, classLevel).flatMap(item => item.getQuestions());
const getSpokenText = ({ promptAudio, targetAudio }) =>
  promptAudio.text + (targetAudio?.text ?? '');

/** Asserts that, of the times that the hands can reach, `question` accepts only `expectedTime`. */
function expectOnlyTime(question, expectedTime) {
  const { startTime, stepMinutes } = question.scene;
  const accepted = range(stepMinutes, 720, stepMinutes)
    .map(offset => (startTime + offset) % 720)
    .filter(time => isCorrectResponse(question, time));

  expect({ id: question.id, accepted }).toEqual({
    id: question.id,
    accepted: [expectedTime],
  });
}

test.each([
  [2, 0, '兩點', '二時'],
  [12, 0, '十二點', '十二時'],
  [3, 5, '三點一', '三時五分'],
  [3, 10, '三點二', '三時十分'],
  [3, 15, '三點三', '三時十五分'],
  [3, 30, '三點半', '三時半'],
  [3, 40, '三點八', '三時四十分'],
  [3, 45, '三點九', '三時四十五分'],
])(
  'hour %d, minute %d is said %s and written %s',
  (hour, minute, ...expected) => {
    const time = { hour, minute };

    expect([formatSpokenTime(time), formatWrittenTime(time)]).toEqual(expected);
  },
);

test('N accepts only the picture that is asked for', () => {
  getQuestions('N').forEach(question => {
    const illustration = MOON_PHRASES.test(getSpokenText(question))
      ? 'moon'
      : 'sun';
    expectOnlyTime(
      question,
      question.scene.marks.find(mark => mark.illustration === illustration)
        .time,
    );
  });
});

test('K1 accepts only the numeral that is spoken', () => {
  getQuestions('K1').forEach(question =>
    expectOnlyTime(question, (NUMBERS[question.targetAudio.text] % 12) * 60),
  );
});

test.each(['K2', 'K3'])(
  '%s accepts only the time that is spoken',
  classLevel => {
    getQuestions(classLevel).forEach(question => {
      const [, hourText, minuteText] =
        getSpokenText(question).match(SPOKEN_TIME);
      expectOnlyTime(
        question,
        (NUMBERS[hourText] % 12) * 60 + 5 * (NUMBERS[minuteText] ?? 0),
      );
    });
  },
);

test('K2 sets whole hours and K3 does not', () => {
  const isWholeHour = ({ answer }) => answer.value % 60 === 0;

  expect(getQuestions('K2').every(isWholeHour)).toBe(true);
  expect(getQuestions('K3').some(isWholeHour)).toBe(false);
});
