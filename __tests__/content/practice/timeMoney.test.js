import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import {
  listIllustrations,
  listLeaves,
  listTexts,
  pickById,
  pickCard,
  solveByFacts,
  solveByListening,
  testAnswerKeys,
} from '../../support/practiceSolving';

const WEEKDAY_CYCLE = [...'日一二三四五六'];
const MONTH_CYCLE = '一 二 三 四 五 六 七 八 九 十 十一 十二'
  .split(' ')
  .map(numeral => `${numeral}月`);
const HOURS_BY_EVENT = {
  routine_waking: 7,
  bread: 7.5,
  schoolbag: 8,
  lunch_box: 12,
  slide: 16,
  eat: 19,
  pyjamas: 20,
  sleep: 21,
};
const DAY_FACTS = [
  [/\? (sun|rainbow|butterfly|bee|sunglasses|sun_hat|kite|swing)$/, 'day'],
  [/\? (moon|star|fireworks|owl|pyjamas|torch|lantern|lamp)$/, 'night'],
  [/period_day/, 'kick swim sun rainbow'],
  [/period_night/, 'sleep star moon'],
];

function solveRoutine(question) {
  if (question.interaction === 'orderItems') {
    return sortBy(
      question.choices.map(({ id }) => id),
      id => HOURS_BY_EVENT[id],
    );
  }
  const hour = HOURS_BY_EVENT[listIllustrations(question.scene.stimulus)[0]];
  return pickById(
    question,
    ['morning', 'afternoon', 'evening'][Math.floor(hour / 6) - 1],
  );
}

function solveCoin(question) {
  const { scene, prompt, choices, targetAudio } = question;
  if (scene.stimulus) {
    const shown = [
      ...listTexts(scene.stimulus),
      ...listIllustrations(scene.stimulus),
    ].join(' ');
    return pickById(question, Number(shown.match(/\d+/)[0]));
  }
  const values = choices.map(({ illustration }) =>
    Number(illustration.match(/\d+/)[0]),
  );
  const valuesByKeyword = {
    most: Math.max(...values),
    least: Math.min(...values),
    wavy: 2,
    gold: 10,
  };
  return targetAudio
    ? solveByListening(question)
    : pickById(
        question,
        valuesByKeyword[prompt.en.match(/most|least|wavy|gold/)[0]],
      );
}

/** Returns coins from `purse` that add up to `amount`, or none if it cannot be paid. */
function findCoins(purse, amount) {
  const subsets = purse.reduce(
    (found, coin) => [...found, ...found.map(subset => [...subset, coin])],
    [[]],
  );
  return subsets.find(subset => sum(subset) === amount) ?? [];
}

const solvePayment = ({ scene }) =>
  findCoins(scene.purse, sumBy(scene.products, 'price'));
const solveChange = ({ scene: { purse, display } }) =>
  findCoins(purse, sum(display.coins) - sumBy(display.products, 'price'));

function solvePageRow(question, cycle) {
  const getIndex = drawing => cycle.indexOf(listTexts(drawing).at(-1));
  return pickCard(question, ({ drawing }) => {
    const indexes = question.scene.stimulus.parts.map(part =>
      getIndex(part.type === 'gap' ? drawing : part),
    );
    const isBackwards = /yesterday|last month/.test(question.prompt.en);
    const isGapFirst = question.scene.stimulus.parts[0].type === 'gap';
    return (
      isBackwards === isGapFirst &&
      indexes
        .slice(1)
        .every(
          (index, position) => index === (indexes[position] + 1) % cycle.length,
        )
    );
  });
}

function solveCalendar(question) {
  const { parts } = question.scene.stimulus;
  if (question.scene.hasSpeakers) {
    return solvePageRow(question, MONTH_CYCLE);
  }
  const cake = parts.find(({ illustration }) => illustration === 'cake');
  if (!cake) {
    return pickById(
      question,
      Number(
        listTexts(parts[parts.findIndex(({ type }) => type === 'gap') - 1]),
      ) + 1,
    );
  }
  const [heading] = listTexts(
    parts.find(({ frame }) => Math.abs(frame.x - cake.frame.x) < 1),
  );
  return pickCard(question, ({ label }) => label.zhHant === `星期${heading}`);
}

function parseDialMinutes(text) {
  const [hour, minute] = text.split(':').map(Number);
  return (hour % 12) * 60 + minute;
}

function solveClock(question) {
  if (question.interaction === 'setClock') {
    const { sign, startTime, stepMinutes } = question.scene;
    const time = parseDialMinutes(sign.text);
    return time !== startTime && (time - startTime) % stepMinutes === 0 && time;
  }
  const [start, end] = listLeaves(question.scene.stimulus).filter(
    ({ type }) => type === 'clock',
  );
  return pickCard(question, ({ drawing }) => {
    const [text, unit] = listTexts(drawing);
    return end
      ? Number(text) * { 小時: 60, 個字: 5 }[unit] === end.time - start.time
      : parseDialMinutes(text) === start.time;
  });
}

testAnswerKeys('time-money', {
  1: question => solveByFacts(question, DAY_FACTS),
  2: solveRoutine,
  3: solveCoin,
  4: question =>
    question.scene.purse
      ? solvePayment(question)
      : pickById(question, listIllustrations(question.scene.stimulus).length),
  5: question => solvePageRow(question, WEEKDAY_CYCLE),
  6: solveClock,
  7: solvePayment,
  8: solvePayment,
  9: solveClock,
  10: solveCalendar,
  11: solveChange,
  12: solveClock,
});
