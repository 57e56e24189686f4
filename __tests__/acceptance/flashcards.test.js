import { fireEvent, screen, within } from '@testing-library/react-native';
import { ROUTES } from '../../src/config/routeNames';
import { getClipKey } from '../../src/content/clips';
import { DECKS } from '../../src/content/flashcards/cards';
import { createAudioService } from '../../src/services/AudioService/createAudioService';
import { selectResults } from '../../src/state/selectors/progressSelectors';
import { pressTestId, waitUntil } from '../support/actions';
import { readStoredState, renderApp } from '../support/renderApp';

const [DECK, , PREMIUM_DECK] = DECKS;
const [{ word: FIRST_WORD, example: FIRST_EXAMPLE }] = DECK.cards;
const HIDDEN_ELEMENTS = { includeHiddenElements: true };

const openCards = (params, options) =>
  renderApp({ routeName: ROUTES.flashcards, params, ...options });
const openDeck = options => openCards({ contentId: DECK.id }, options);
const getCurrentCard = () => screen.getByTestId('current-card');

async function turnCards(cardCount) {
  for (let turnCount = 0; turnCount < cardCount; turnCount += 1) {
    await pressTestId('next-card');
  }
}

describe('the free tier', () => {
  test('acceptance check 2: tapping a premium flashcard shows the "ask a grown-up" card and opens no content', async () => {
    await openDeck();
    await turnCards(DECK.cards.length);
    await pressTestId('locked-card');
    expect(screen.getByTestId('ask-grown-up')).toBeOnTheScreen();
    expect(screen.queryByTestId('card-face')).toBeNull();
  });

  test('acceptance check 2: tapping a premium deck shows the "ask a grown-up" card and opens no content', async () => {
    await renderApp({ routeName: ROUTES.chapter2 });
    await pressTestId('game-review-flashcards');
    await pressTestId(`item-${PREMIUM_DECK.id}`);
    expect(screen.getByTestId('ask-grown-up')).toBeOnTheScreen();
    expect(screen.queryByTestId('card-face', HIDDEN_ELEMENTS)).toBeNull();
  });

  test('a locked card neither renders nor speaks its word', async () => {
    const { spokenKeys } = await openCards({ wordIds: ['apple'] });
    expect(screen.getByTestId('locked-card')).toBeOnTheScreen();
    expect(screen.queryByText(/蘋果|apple/, HIDDEN_ELEMENTS)).toBeNull();
    expect(spokenKeys.join()).not.toMatch(/蘋果|apple/);
  });

  test('a repeated tap on a locked card opens one "ask a grown-up" card', async () => {
    await openCards({ wordIds: ['apple'] });
    const lockedCard = screen.getByTestId('locked-card');
    await pressTestId('locked-card');
    fireEvent.press(lockedCard);
    expect(screen.getAllByTestId('ask-grown-up', HIDDEN_ELEMENTS)).toHaveLength(
      1,
    );
  });

  test('leaving the "ask a grown-up" card returns to the same card', async () => {
    await openCards({ wordIds: ['cat', 'apple'] });
    await turnCards(1);
    await pressTestId('locked-card');
    await pressTestId('leave-locked');
    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });
});

describe('a card', () => {
  test('disables a row whose clip is missing', async () => {
    await openDeck({ services: { audio: createAudioService({}) } });
    expect(within(getCurrentCard()).getByTestId('card-english')).toBeDisabled();
  });

  test('shows the picture, the word, its Jyutping, English and an example', async () => {
    await openDeck();
    const card = within(getCurrentCard());
    expect(card.getByTestId('card-picture')).toBeOnTheScreen();
    [
      '爸爸',
      FIRST_WORD.jyutping,
      FIRST_WORD.english,
      FIRST_EXAMPLE.text,
    ].forEach(text => expect(card.getByText(text)).toBeOnTheScreen());
  });

  test('speaks Cantonese and then English when it arrives', async () => {
    const { spokenKeys } = await openDeck();
    await turnCards(1);
    await waitUntil(() => spokenKeys.at(-1).startsWith('english'));
    const { chineseAudio, englishAudio } = DECK.cards[1].word;
    expect(spokenKeys.slice(-2)).toEqual(
      [chineseAudio, englishAudio].map(getClipKey),
    );
  });

  test.each([
    ['speaker', FIRST_WORD.chineseAudio],
    ['card-english', FIRST_WORD.englishAudio],
    ['card-example', FIRST_EXAMPLE.audio],
  ])('speaks when %s is tapped', async (testId, clip) => {
    const { spokenKeys } = await openDeck();
    await pressTestId(testId);
    expect(spokenKeys.at(-1)).toBe(getClipKey(clip));
  });

  test('shows the IPA after one tap', async () => {
    await openCards({ wordIds: ['sheep'] });
    await pressTestId('card-sounds');
    expect(screen.getByText('/ʃiːp/')).toBeOnTheScreen();
  });

  test('hides its picture when flipped', async () => {
    await openDeck();
    await pressTestId('card-face');
    expect(screen.queryByTestId('card-picture')).toBeNull();
    expect(screen.getByTestId('card-back')).toHaveTextContent(/爸爸/);
  });

  test('arrives picture side up after a flipped card', async () => {
    await openDeck();
    await pressTestId('flip-card');
    await turnCards(1);
    expect(screen.getByTestId('card-picture')).toBeOnTheScreen();
  });
});

describe('a deck', () => {
  test('ends with no locked card for a subscriber', async () => {
    await openDeck({ sample: 'premium' });
    await turnCards(DECK.cards.length);
    expect(screen.getByTestId('completion')).toBeOnTheScreen();
  });

  test('records completion after its last card, despite the locked ones', async () => {
    const services = await openDeck();
    await turnCards(DECK.cards.length);
    expect(selectResults(await readStoredState(services))).toHaveProperty([
      DECK.id,
    ]);
  });

  test('records nothing while unfinished', async () => {
    const services = await openDeck();
    await turnCards(2);
    expect(selectResults(await readStoredState(services))).toEqual({});
  });
});

describe('a word list', () => {
  test('makes a card without an example for a word of no deck', async () => {
    await openCards({ wordIds: ['newspaper'] }, { sample: 'premium' });
    expect(getCurrentCard()).toHaveTextContent(/報紙/);
    expect(screen.queryByTestId('card-example')).toBeNull();
  });

  test('records no completion', async () => {
    const services = await openCards({ wordIds: ['cat'] });
    await turnCards(1);
    expect(screen.getByTestId('completion')).toBeOnTheScreen();
    expect(selectResults(await readStoredState(services))).toEqual({});
  });

  test('starts again on Replay', async () => {
    await openCards({ wordIds: ['cat', 'dog'] });
    await turnCards(2);
    await pressTestId('replay');
    expect(getCurrentCard()).toHaveTextContent(/maau1/);
  });
});
