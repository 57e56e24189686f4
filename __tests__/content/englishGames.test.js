import pick from 'lodash/pick';
import { ENGLISH_GAMES } from '../../src/content/englishGames';
import { findEnglishWord, SOUNDS } from '../../src/content/phonics';
import { getWord } from '../../src/content/vocabulary';
import { isCorrectResponse } from '../../src/domain/answers';
import {
  solveBlending,
  solveSentence,
  solveSpelling,
} from '../support/englishSolving';
import { listFailingIds } from '../support/listFailingIds';

const listQuestions = gameId =>
  ENGLISH_GAMES.find(({ id }) => id === gameId).items.flatMap(item =>
    item.getQuestions(),
  );

describe.each(ENGLISH_GAMES)('$id', game => {
  test('has at least 100 distinct questions', () => {
    const tasks = listQuestions(game.id).map(question =>
      JSON.stringify(
        pick(question, 'promptAudio', 'targetAudio', 'scene', 'answer'),
      ),
    );

    expect(new Set(tasks).size).toBeGreaterThanOrEqual(100);
  });

  test('each set has more questions than a round', () => {
    expect(
      listFailingIds(
        game.items,
        item => item.getQuestions().length > item.roundLength,
      ),
    ).toEqual([]);
  });

  test('only the first set of each class is free', () => {
    expect(
      listFailingIds(
        game.items,
        ({ tier, order }) => (tier === 'free') === (order === 1),
      ),
    ).toEqual([]);
  });

  test('a question that depends on English audio has a fallback prompt', () => {
    expect(
      listFailingIds(
        listQuestions(game.id),
        ({ targetAudio, fallbackPrompt }) => !targetAudio || fallbackPrompt,
      ),
    ).toEqual([]);
  });
});

test.each([
  ['spell-words', solveSpelling],
  ['blend-phonemes', solveBlending],
  ['read-english-sentences', solveSentence],
])(
  'every question of %s is solved from what the child sees and hears',
  (gameId, solve) => {
    expect(
      listFailingIds(listQuestions(gameId), question =>
        isCorrectResponse(question, solve(question)),
      ),
    ).toEqual([]);
  },
);

test('every spelling fits the bridge and its tray', () => {
  const fitsBridge = ({ scene, choices }) =>
    getWord(scene.wordId).english.length <= 5 && choices.length <= 8;

  expect(listFailingIds(listQuestions('spell-words'), fitsBridge)).toEqual([]);
});

describe('Sound Slide', () => {
  const questions = listQuestions('blend-phonemes');

  test('practises at least 40 sounds of the inventory', () => {
    const practisedSounds = SOUNDS.filter(({ id }) =>
      questions.some(({ learningItem }) => learningItem.id === id),
    );

    expect(practisedSounds.length).toBeGreaterThanOrEqual(40);
  });

  test('the sound that a miss marks as weak is on the slide', () => {
    const isOnSlide = ({ scene, learningItem }) =>
      scene.graphemes.some(({ sound }) => sound === learningItem.id);

    expect(listFailingIds(questions, isOnSlide)).toEqual([]);
  });

  test('the slide holds at most four graphemes', () => {
    expect(
      listFailingIds(questions, ({ scene }) => scene.graphemes.length <= 4),
    ).toEqual([]);
  });
});

describe('Read and Move', () => {
  const questions = listQuestions('read-english-sentences');

  test('every word of every sentence has IPA and a breakdown', () => {
    const tokens = questions.flatMap(({ scene }) =>
      scene.sentences.join(' ').split(' '),
    );

    expect(tokens.filter(token => !findEnglishWord(token))).toEqual([]);
  });

  test('every question can be got wrong', () => {
    const hasAlternatives = ({ choices, scene }) =>
      choices.length > 1 ||
      scene.furniture.flatMap(({ zones }) => zones).length > 1;

    expect(listFailingIds(questions, hasAlternatives)).toEqual([]);
  });
});
