import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import {
  describePosition,
  listIllustrations,
  listImages,
  listTexts,
  pickById,
  pickCard,
  solveByFacts,
  solveByListening,
  testAnswerKeys,
} from '../../support/practiceSolving';

const SHAPE_FACTS = [
  [/biscuit/, 'circle oval'],
  [/door|envelope/, 'rectangle square'],
  [/egg/, 'oval circle'],
  [/sandwich/, 'triangle'],
  [/kite/, 'diamond square triangle'],
];

const countTray = question =>
  pickById(question, question.scene.pieceWordIds.length);

function solveNumeral(question) {
  const { stimulus } = question.scene;
  const [numeral] = listTexts(stimulus);
  return numeral
    ? pickCard(
        question,
        ({ drawing }) => listImages(drawing).length === Number(numeral),
      )
    : pickCard(
        question,
        ({ drawing }) =>
          listTexts(drawing)[0] === String(listImages(stimulus).length),
      );
}

function solveComparison(question) {
  const countImages = ({ drawing }) => listImages(drawing).length;
  const extreme = (/more|most/.test(question.prompt.en) ? maxBy : minBy)(
    question.choices,
    countImages,
  );
  return pickCard(
    question,
    choice => countImages(choice) === countImages(extreme),
  );
}

function solveShapeOrPosition(question) {
  if (question.targetAudio) {
    return solveByListening(question);
  }
  return question.scene.stimulus
    ? solveByFacts(question, SHAPE_FACTS)
    : pickCard(question, ({ drawing }) =>
        question.prompt.en.includes(describePosition(drawing).position),
      );
}

function solveOrdinal(question) {
  const images = sortBy(listImages(question.scene.stimulus), 'frame.x');
  const position =
    1 +
    ['first', 'second', 'third', 'fourth', 'fifth'].findIndex(name =>
      question.prompt.en.includes(name),
    );
  return (
    images[0].illustration === 'queue_flag' &&
    pickById(question, images[position].illustration)
  );
}

function solveBond(question) {
  const shownCount = listIllustrations(question.scene.stimulus).filter(
    id => id !== 'gift',
  ).length;
  return pickById(
    question,
    Number(question.prompt.en.match(/\d/)[0]) - shownCount,
  );
}

/** The printed sum and the pictures must give the same result. `crossedOutValue` is what a crossed-out picture adds. */
function solveSum(question, crossedOutValue) {
  const { stimulus } = question.scene;
  const terms = listTexts(stimulus)
    .join('')
    .replaceAll('−', '-')
    .match(/[+-]?\d+/g);
  const pictured = sumBy(listImages(stimulus), ({ isCrossedOut }) =>
    isCrossedOut ? crossedOutValue : 1,
  );
  return sumBy(terms, Number) === pictured && pickById(question, pictured);
}

function solveCountOrSequence(question) {
  const { stimulus } = question.scene;
  const texts = listTexts(stimulus);
  if (texts.length === 0) {
    return pickById(
      question,
      sumBy(listIllustrations(stimulus), id => (id === 'bead_string' ? 10 : 1)),
    );
  }
  return pickCard(question, ({ id }) => {
    const values = texts.map(text => (text === '?' ? id : Number(text)));
    return (
      new Set(values.slice(1).map((value, index) => value - values[index]))
        .size === 1
    );
  });
}

testAnswerKeys('mathematics', {
  1: countTray,
  2: countTray,
  3: solveNumeral,
  4: solveComparison,
  5: solveShapeOrPosition,
  6: solveOrdinal,
  7: solveBond,
  8: question => solveSum(question, 0),
  9: question => solveSum(question, 0),
  10: solveCountOrSequence,
  11: solveCountOrSequence,
  12: question => solveSum(question, -1),
});
