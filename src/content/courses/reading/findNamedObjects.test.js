import { getClassQuestions } from '../../../../__tests__/support/getClassQuestions';
import { getWord } from '../../vocabulary';
import { FIND_NAMED_OBJECTS_GAME as GAME } from './findNamedObjects';

const hasTopic =
  (...topics) =>
  id =>
    topics.includes(getWord(id).topic);
const isAmong = ids => id => ids.split(' ').includes(id);

/* Facts about the pictured things, stated apart from the riddles. */
// prettier-ignore
const FACTS = {
  animal: hasTopic('animals'), food: hasTopic('food', 'fruit'), fruit: hasTopic('fruit'),
  vehicle: hasTopic('transport'), clothing: hasTopic('clothes'),
  flying: isAmong('aeroplane bee bird butterfly duck helicopter kite owl'),
  round: isAmong('apple ball biscuit clock coconut orange sun'),
  footwear: isAmong('shoes slippers socks'),
  aquatic: isAmong('crab dolphin fish sailing_boat ship turtle whale'),
  legged: isAmong('bee bird cat chair cow crab dog duck giraffe lion owl pig sheep table turtle'),
  stationery: isAmong('crayon paintbrush pencil pencil_case ruler scissors'),
  drawing: isAmong('crayon paintbrush pencil'),
  winged: isAmong('aeroplane bee bird butterfly duck owl'),
  feathered: isAmong('bird duck owl'),
  shelled: isAmong('coconut crab durian snail turtle'),
  luminous: isAmong('fire lamp star sun torch'),
  electric: isAmong('lamp torch'),
  airborne: isAmong('aeroplane bird cloud kite star sun'),
  farmed: isAmong('cow duck pig sheep'),
};

function expectOnlyAnswer({ choices, answer }, isMatch) {
  expect(choices.filter(isMatch).map(({ id }) => id)).toEqual([answer.value]);
}

test('N: only the answer has the name that is spoken', () => {
  getClassQuestions(GAME, 'N').forEach(question =>
    expectOnlyAnswer(
      question,
      ({ id }) => getWord(id).spoken === question.targetAudio.text,
    ),
  );
});

test('K1: only the answer is drawn as the size and object that are spoken', () => {
  getClassQuestions(GAME, 'K1').forEach(question => {
    const [size, name] = question.targetAudio.text.split('嘅');
    expectOnlyAnswer(
      question,
      ({ illustration, scale }) =>
        getWord(illustration).spoken === name &&
        (scale === 1 ? '大' : '細') === size,
    );
  });
});

test('K2: only the answer has a pronunciation that starts with the sound', () => {
  getClassQuestions(GAME, 'K2').forEach(question =>
    expectOnlyAnswer(question, ({ id }) =>
      getWord(id).ipa.replace('ˈ', '').startsWith(question.targetAudio.text),
    ),
  );
});

describe('K3', () => {
  const riddles = getClassQuestions(GAME, 'K3').map(question => {
    const [, positive, negative] = question.id.match(/\/(\w+)-not-(\w+)/);
    return {
      question,
      isPositive: FACTS[positive],
      isNegated: FACTS[negative],
    };
  });

  test('only the answer fits both clues', () => {
    riddles.forEach(({ question, isPositive, isNegated }) =>
      expectOnlyAnswer(question, ({ id }) => isPositive(id) && !isNegated(id)),
    );
  });

  test('neither clue alone finds the answer', () => {
    riddles.forEach(({ question: { choices }, isPositive, isNegated }) => {
      expect(choices.filter(({ id }) => isPositive(id)).length).toBeGreaterThan(
        1,
      );
      expect(choices.filter(({ id }) => !isNegated(id)).length).toBeGreaterThan(
        1,
      );
    });
  });
});

test('every object has a position of its own', () => {
  getClassQuestions(GAME, 'N', 'K1', 'K2', 'K3').forEach(({ choices, scene }) =>
    expect(new Set(scene.positionIndexes).size).toBe(choices.length),
  );
});
