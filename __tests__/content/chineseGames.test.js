import meanBy from 'lodash/meanBy';
import uniq from 'lodash/uniq';
import { CHOICE_COUNT_BY_CLASS } from '../../src/config/constants';
import { findQuestion } from '../../src/content/catalog';
import {
  findHandwritingCharacter,
  getStrokeData,
} from '../../src/content/characters';
import { CHINESE_GAMES } from '../../src/content/chineseGames';
import { TAUGHT_READINGS } from '../../src/content/chineseGames/taughtReadings';
import { WORDS } from '../../src/content/vocabulary';
import { isCorrectResponse } from '../../src/domain/answers';
import { listFailingIds } from '../support/listFailingIds';

const listQuestions = game => game.items.flatMap(item => item.getQuestions());
const [FISHING, WORKSHOP, TRAIN] = CHINESE_GAMES.map(listQuestions);
const COMPOSITIONS = WORKSHOP.filter(({ scene }) => scene.slots.length > 1);
const PICTOGRAPHS = WORKSHOP.filter(({ scene }) => scene.slots.length === 1);

/** Returns every ordered selection of `length` different elements of `items`. */
function listArrangements(items, length) {
  if (length === 0) {
    return [[]];
  }
  return items.flatMap(item =>
    listArrangements(
      items.filter(other => other !== item),
      length - 1,
    ).map(rest => [item, ...rest]),
  );
}

const createResponse = ids => (ids.length === 1 ? ids[0] : ids);

describe.each(CHINESE_GAMES)('$id', game => {
  const questions = listQuestions(game);

  test('asks at least 100 different characters or words', () => {
    const texts = questions.map(({ targetAudio }) => targetAudio.text);

    expect(uniq(texts).length).toBeGreaterThanOrEqual(100);
  });

  test('each set has more questions than a round', () => {
    expect(
      listFailingIds(
        game.items,
        item => item.getQuestions().length > item.roundLength,
      ),
    ).toEqual([]);
  });

  test('each question has the choice count of its class', () => {
    const hasChoiceCount = ({ contentId, choices }) =>
      choices.length === CHOICE_COUNT_BY_CLASS[contentId.split('.')[1]];

    expect(listFailingIds(questions, hasChoiceCount)).toEqual([]);
  });

  test('a miss marks a character of the target for revision', () => {
    const marksCharacter = ({ learningItem, targetAudio }) =>
      learningItem.type === 'char' &&
      targetAudio.text.includes(learningItem.id);

    expect(listFailingIds(questions, marksCharacter)).toEqual([]);
  });

  test('each choice sounds exactly as its Jyutping', () => {
    const soundsAsWritten = ({ chinese, jyutping, audio }) =>
      !jyutping || audio.readings[chinese] === jyutping;

    expect(
      listFailingIds(questions, ({ choices }) =>
        choices.every(soundsAsWritten),
      ),
    ).toEqual([]);
  });

  test('no distractor sounds like an expected choice, in any tone', () => {
    const getSyllable = ({ audio }) =>
      (audio.readings?.[audio.text] ?? audio.text).replace(/\d/, '');
    const hasNoHomophone = ({ choices, answer }) => {
      const isExpected = ({ id }) => answer.value.includes(id);
      const syllables = choices.filter(isExpected).map(getSyllable);
      return choices.every(
        choice =>
          isExpected(choice) || !syllables.includes(getSyllable(choice)),
      );
    };

    expect(listFailingIds(questions, hasNoHomophone)).toEqual([]);
  });
});

test('the right choice of a fishing or pictograph question is the spoken character', () => {
  const acceptsSpokenOnly = question =>
    question.choices.every(
      ({ id, chinese }) =>
        isCorrectResponse(question, id) ===
        (chinese === question.targetAudio.text),
    );

  expect(
    listFailingIds([...FISHING, ...PICTOGRAPHS], acceptsSpokenOnly),
  ).toEqual([]);
});

test('a listening question names its target when audio is missing', () => {
  const namesTarget = ({ fallbackPrompt, targetAudio }) =>
    Object.values(fallbackPrompt).every(text =>
      text.includes(targetAudio.text),
    );

  expect(listFailingIds([...FISHING, ...TRAIN], namesTarget)).toEqual([]);
});

test('K2 fishes for a character beside its lookalike', () => {
  const { choices } = findQuestion('recognise-characters.K2.1/人');

  expect(choices.map(({ chinese }) => chinese)).toContain('入');
});

describe('Character Workshop', () => {
  const MAXIMUM_MEAN_DISTANCE = 0.2;

  /** Returns the midpoint of each stroke, in a unit square fitted around `medians`. */
  function normalizeMidpoints(medians) {
    const bounds = [0, 1].map(axis => {
      const values = medians.flat().map(point => point[axis]);
      return [Math.min(...values), Math.max(...values)];
    });
    return medians.map(points =>
      bounds.map(([minimum, maximum], axis) => {
        const middle = (points[0][axis] + points.at(-1)[axis]) / 2;
        return (middle - minimum) / (maximum - minimum);
      }),
    );
  }

  function measureDistance(target, { chinese, strokeRange: { from, to } }) {
    const actual = normalizeMidpoints(
      getStrokeData(target).medians.slice(from, to),
    );
    const expected = normalizeMidpoints(getStrokeData(chinese).medians);
    return meanBy([...actual.keys()], index =>
      Math.hypot(
        actual[index][0] - expected[index][0],
        actual[index][1] - expected[index][1],
      ),
    );
  }

  test('the components use exactly the strokes of the verified character', () => {
    const usesAllStrokes = ({ scene: { target, slots } }) =>
      slots.at(-1).strokeRange.to ===
      getStrokeData(target.chinese).strokes.length;

    expect(listFailingIds(COMPOSITIONS, usesAllStrokes)).toEqual([]);
  });

  test('a component has the shape of the same character written alone', () => {
    const hasComponentShapes = ({ scene: { target, slots } }) =>
      slots
        .filter(part => findHandwritingCharacter(part.chinese))
        .every(
          part => measureDistance(target.chinese, part) < MAXIMUM_MEAN_DISTANCE,
        );

    expect(listFailingIds(COMPOSITIONS, hasComponentShapes)).toEqual([]);
  });

  test('the missing components are offered, and accepted in either order', () => {
    const isSolvable = question => {
      const ids = question.scene.slots
        .filter(part => part.isGap)
        .map(part => part.id);
      return (
        ids.every(id => question.choices.some(choice => choice.id === id)) &&
        isCorrectResponse(question, createResponse(ids.reverse()))
      );
    };

    expect(listFailingIds(COMPOSITIONS, isSolvable)).toEqual([]);
  });

  test('森 needs three trees', () => {
    const question = findQuestion('compose-characters.K3.3/森');

    expect(isCorrectResponse(question, ['木', '木'])).toBe(false);
  });
});

describe('Word Train', () => {
  /** Returns the text and the verdict of every way to load the wagons. */
  function listLoadings(question) {
    const { slots } = question.scene;
    const gaps = slots.filter(slot => slot.isGap);
    return listArrangements(question.choices, gaps.length).map(tiles => ({
      text: slots
        .map(slot => (tiles[gaps.indexOf(slot)] ?? slot).chinese)
        .join(''),
      isCorrect: isCorrectResponse(
        question,
        createResponse(tiles.map(({ id }) => id)),
      ),
    }));
  }

  test('the only accepted loading spells the pictured word', () => {
    const acceptsPicturedWord = question => {
      const word = WORDS.find(
        ({ illustration }) => illustration === question.scene.illustration,
      );
      const accepted = listLoadings(question).filter(
        ({ isCorrect }) => isCorrect,
      );
      return accepted.length === 1 && accepted[0].text === word.chinese;
    };

    expect(listFailingIds(TRAIN, acceptsPicturedWord)).toEqual([]);
  });

  test('no refused loading spells a word of the vocabulary', () => {
    const knownTexts = new Set(
      WORDS.flatMap(word => [word.chinese, word.spoken]),
    );
    const refusesNoWord = question =>
      listLoadings(question).every(
        ({ text, isCorrect }) => isCorrect || !knownTexts.has(text),
      );

    expect(listFailingIds(TRAIN, refusesNoWord)).toEqual([]);
  });

  test('a character is read as it is in its word', () => {
    const { choices } = findQuestion('compose-words.K3.2/giraffe');

    expect(choices.find(({ id }) => id === '長').jyutping).toBe('coeng4');
  });
});

test('characters, components and words are all listed for verification', () => {
  expect(TAUGHT_READINGS).toEqual(
    expect.arrayContaining([
      { text: '入', jyutping: 'jap6' },
      { text: '夕', jyutping: 'zik6' },
      { text: '雨衣', jyutping: 'jyu5 ji1' },
    ]),
  );
});
