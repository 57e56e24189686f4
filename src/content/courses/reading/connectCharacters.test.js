import { getClassQuestions } from '../../../../__tests__/support/getClassQuestions';
import { getWord } from '../../vocabulary';
import { CONNECT_CHARACTERS_GAME as GAME } from './connectCharacters';

// prettier-ignore
const CHARACTERS_BY_PICTURE = {
  sun: '日', moon: '月', mountain: '山', fire: '火', tree: '木', river: '水', field: '田', rain: '雨',
  mouth: '口', hand: '手', eye: '目', ear: '耳', cow: '牛', sheep: '羊', fish: '魚',
};

/* Every measure word that a speaker might accept for one such thing, written or spoken. */
// prettier-ignore
const ACCEPTED_MEASURE_WORDS = {
  cat: '隻頭', bird: '隻', butterfly: '隻', book: '本冊部', flower: '朵枝棵', coat: '件', shirt: '件', fish: '條尾', rainbow: '條道', towel: '條塊張',
  pencil: '枝', crayon: '枝', paper: '張頁', bed: '張', map: '張幅', aeroplane: '架部', helicopter: '架部', rice: '碗', tong_yuen: '碗粒', lamp: '盞',
  umbrella: '把', comb: '把隻', ruler: '把枝', mountain: '座個', gloves: '對雙隻', slippers: '對雙隻', socks: '對雙隻', tree: '棵樖', water: '杯枝', juice: '杯枝盒',
};

/** Joins each choice to every target that `isPair` accepts; the key must be the only result. */
function expectOnlyPairing(classLevel, isPair) {
  getClassQuestions(GAME, classLevel).forEach(({ choices, scene, answer }) =>
    choices.forEach(choice => {
      const targets = scene.targets.filter(target => isPair(choice, target));
      expect(targets.map(({ id }) => id)).toEqual([answer.value[choice.id]]);
    }),
  );
}

test('N: each object has one silhouette of the same drawing', () => {
  expectOnlyPairing(
    'N',
    (choice, target) =>
      target.isSilhouette && choice.illustration === target.illustration,
  );
});

test('K1: each character has one picture of its meaning', () => {
  expectOnlyPairing(
    'K1',
    ({ chinese }, { illustration }) =>
      CHARACTERS_BY_PICTURE[illustration] === chinese,
  );
});

test('K2: each two-character word has one picture', () => {
  expectOnlyPairing(
    'K2',
    ({ chinese }, { id }) =>
      chinese.length === 2 && getWord(id).chinese === chinese,
  );
});

test('K3: each measure word suits one noun of its question', () => {
  expectOnlyPairing('K3', ({ chinese }, { id }) =>
    ACCEPTED_MEASURE_WORDS[id].includes(chinese.at(-1)),
  );
});

test('a K1 miss feeds a character that is on the page', () => {
  getClassQuestions(GAME, 'K1').forEach(({ choices, learningItem }) =>
    expect(
      choices.map(({ chinese }) => ({ type: 'char', id: chinese })),
    ).toContainEqual(learningItem),
  );
});
