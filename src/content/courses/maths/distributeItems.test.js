import range from 'lodash/range';
import sum from 'lodash/sum';
import { DISTRIBUTE_ITEMS_GAME } from './distributeItems';

/** Returns every way to deal up to `treatCount` treats to `guests`. A gift box takes none. */
function listDeals([guest, ...otherGuests], treatCount) {
  if (!guest) {
    return [[]];
  }
  return range(guest.boxedCount ? 1 : treatCount + 1).flatMap(count =>
    listDeals(otherGuests, treatCount - count).map(deal => [count, ...deal]),
  );
}

const readNumbers = ({ en }) => en.match(/\d+/g).map(Number);

/** What each stage asks for, as a child would understand it from the scene and the caption. */
const RULES = [
  ['N', 'gives everyone one', deal => deal.every(count => count === 1)],
  [
    'K1',
    'matches the dot cards',
    (deal, { scene }) =>
      deal.every((count, index) => count === scene.guests[index].dotCount),
  ],
  [
    'K2',
    'is equal and leaves too few for another round',
    (deal, { scene }) =>
      new Set(deal).size === 1 && scene.treatCount - sum(deal) < deal.length,
  ],
  [
    'K3.1',
    'splits the total in two',
    (deal, { prompt }) =>
      !deal.includes(0) && sum(deal) === readNumbers(prompt)[0],
  ],
  [
    'K3.2',
    'makes up the total',
    (deal, { scene }) =>
      scene.guests[0].boxedCount + sum(deal) === scene.shownTotal,
  ],
  [
    'K3.3',
    'uses every treat with the stated difference',
    ([first, second], { scene, prompt }) =>
      first + second === scene.treatCount &&
      Math.abs(first - second) === readNumbers(prompt)[1],
  ],
];

test.each(RULES)(
  '%s accepts exactly each deal that %s',
  (stagePrefix, _, isValid) => {
    const questions = DISTRIBUTE_ITEMS_GAME.items
      .filter(({ id }) => id.startsWith(`distribute-items.${stagePrefix}`))
      .flatMap(item => item.getQuestions());
    expect(questions.length).toBeGreaterThanOrEqual(10);
    questions.forEach(question => {
      const { guests, treatCount } = question.scene;
      const validDeals = listDeals(guests, treatCount).filter(deal =>
        isValid(deal, question),
      );
      expect(validDeals).not.toEqual([]);
      expect(question.answer).toEqual({ rule: 'oneOf', value: validDeals });
    });
  },
);
