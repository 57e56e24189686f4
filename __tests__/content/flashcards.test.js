import { getSpokenJyutping } from '../../scripts/audio/jyutping';
import { getFlashcards, getWordTier } from '../../src/content/flashcards';
import { DECKS, getCard } from '../../src/content/flashcards/cards';

const CARDS = DECKS.flatMap(deck => deck.cards);
const MAXIMUM_EXAMPLE_LENGTH = 14;

const listWordIds = cards => cards.map(card => card.word.id);

test('at least twelve decks have twenty cards', () => {
  const fullDecks = DECKS.filter(deck => deck.cards.length === 20);
  expect(fullDecks.length).toBeGreaterThanOrEqual(12);
});

test('exactly the first two decks are free', () => {
  expect(DECKS.filter(deck => deck.tier === 'free')).toEqual(DECKS.slice(0, 2));
});

test('no word is on two cards', () => {
  expect(new Set(listWordIds(CARDS)).size).toBe(CARDS.length);
});

test('every card has its own example', () => {
  const examples = CARDS.map(card => card.example.text);
  expect(new Set(examples).size).toBe(CARDS.length);
});

test('every example is short', () => {
  const longCards = CARDS.filter(
    card => card.example.text.length > MAXIMUM_EXAMPLE_LENGTH,
  );
  expect(listWordIds(longCards)).toEqual([]);
});

test("every example contains its card's word", () => {
  const faultyCards = CARDS.filter(
    ({ word, example }) => !example.text.includes(word.chinese),
  );
  expect(listWordIds(faultyCards)).toEqual([]);
});

test("every example speaks its card's word with the Jyutping shown", () => {
  const faultyCards = CARDS.filter(
    ({ word, example }) =>
      !getSpokenJyutping(example.audio).includes(word.jyutping),
  );
  expect(listWordIds(faultyCards)).toEqual([]);
});

test.each([
  ['baby', '長大', 'zoeng2 daai6'],
  ['ruler', '長短', 'coeng4 dyun2'],
  ['dance', '音樂', 'jam1 ngok6'],
  ['school', '快樂', 'faai3 lok6'],
])('the example of %s speaks %s as %s', (wordId, _text, jyutping) => {
  expect(getSpokenJyutping(getCard(wordId).example.audio)).toContain(jyutping);
});

test.each([
  ['a free deck', 'cat', 'free'],
  ['a premium deck', 'apple', 'premium'],
  ['no deck', 'newspaper', 'premium'],
])('getWordTier: a word of %s, %s, is %s', (_source, wordId, tier) => {
  expect(getWordTier(wordId)).toBe(tier);
});

test('getFlashcards describes a card for the content export', () => {
  expect(getFlashcards()).toContainEqual({
    text: '貓',
    jyutping: 'maau1',
    audio: getCard('cat').word.chineseAudio,
    illustration: 'cat',
    tier: 'free',
  });
});
