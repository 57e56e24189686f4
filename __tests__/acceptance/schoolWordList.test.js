import { screen } from '@testing-library/react-native';
import { SAMPLE_PROFILE_ID } from '../../dev/samples/sampleActions';
import { ROUTES } from '../../src/config/routeNames';
import { getClipKey } from '../../src/content/clips';
import { FLASHCARD_GAME } from '../../src/content/flashcards';
import { WORDS } from '../../src/content/vocabulary';
import { deleteProfile, switchProfile } from '../../src/state/profilesSlice';
import { saveSchoolWordList } from '../../src/state/schoolWordsSlice';
import {
  answerCorrectly,
  answerParentGate,
  answerWrongly,
  getCurrentQuestion,
  pressTestId,
  waitUntil,
} from '../support/actions';
import { readStoredState, relaunchApp, renderApp } from '../support/renderApp';
import { openWordList, typeText } from '../support/schoolWords';

const listWords = count => WORDS.slice(0, count).map(word => word.chinese);
const saveTexts = texts =>
  saveSchoolWordList({ profileId: SAMPLE_PROFILE_ID, texts });
const getInput = () => screen.getByTestId('word-list-input');

const openMenu = (texts, sample = 'free') =>
  renderApp({
    sample,
    actions: [saveTexts(texts)],
    routeName: ROUTES.schoolWords,
  });

async function readStoredTexts(services) {
  const { schoolWordList } = await readStoredState(services);
  return schoolWordList[SAMPLE_PROFILE_ID]?.texts;
}

test('school word list: pasted words are saved in their standard form', async () => {
  const services = await openWordList({
    text: '1. 麵包、士多啤梨\n2) ＣＡＴＳ，Ice Cream 恐龍',
  });

  await pressTestId('save-word-list');

  expect(await readStoredTexts(services)).toEqual([
    '麪包',
    '草莓',
    'cat',
    'ice cream',
    '恐龍',
  ]);
});

test('school word list: a saved list opens again after a restart', async () => {
  const services = await openWordList({ text: '貓 恐龍 dog' });
  await pressTestId('save-word-list');

  await relaunchApp(services, { routeName: ROUTES.schoolWordList });
  await answerParentGate();

  expect(getInput()).toHaveDisplayValue('貓，恐龍 dog');
});

test('school word list: words that the app lacks are named', async () => {
  await openWordList({ text: '貓 恐龍 dinosaur' });

  expect(screen.getByTestId('words-unknown')).toHaveTextContent(
    /恐龍dinosaur$/,
  );
});

test('school word list: a free user is told which words need the subscription', async () => {
  await openWordList({ text: 'cat apple' });

  expect(screen.getByTestId('words-open')).toHaveTextContent(/\.cat$/);
  expect(screen.getByTestId('words-locked')).toHaveTextContent(/\.appleSee/);
});

test('school word list: 60 words can be saved', async () => {
  const services = await openWordList({ text: listWords(60).join(' ') });

  await pressTestId('save-word-list');

  expect(await readStoredTexts(services)).toEqual(listWords(60));
});

test('school word list: 61 words are refused with a message, and the text stays', async () => {
  const text = listWords(61).join(' ');

  await openWordList({ text });

  expect(screen.getByText(/61 words.*holds 60\. Remove 1/)).toBeVisible();
  expect(screen.getByTestId('save-word-list')).toBeDisabled();
  expect(getInput()).toHaveDisplayValue(text);
});

test('school word list: leaving with unsaved words asks, and cancelling keeps them', async () => {
  await openWordList({ text: '貓' });

  await pressTestId('back');
  await pressTestId('dialog-cancel');

  expect(getInput()).toHaveDisplayValue('貓');
});

test('school word list: leaving after saving does not ask', async () => {
  await openWordList({ text: 'cat 貓' });
  await pressTestId('save-word-list');

  await pressTestId('back');

  expect(screen.queryByTestId('school-word-list')).toBeNull();
});

test('school word list: last week’s words can be cleared', async () => {
  const services = await openWordList({ sample: 'schoolWords' });

  await pressTestId('clear-words');
  await pressTestId('save-word-list');

  expect(await readStoredTexts(services)).toEqual([]);
});

test('school word list: picks by topic and by search join the typed words', async () => {
  await openWordList({ text: '恐龍 貓' });
  await pressTestId('open-vocabulary-picker');

  await pressTestId('pick-chinese-cat');
  await pressTestId('topic-fruit');
  await pressTestId('pick-english-banana');
  await typeText('vocabulary-search', '麵包');
  await pressTestId('pick-chinese-bread');
  await pressTestId('back');

  expect(getInput()).toHaveDisplayValue('恐龍，麪包 banana');
});

test('school word list: a search without a match says what to try', async () => {
  await openWordList();
  await pressTestId('open-vocabulary-picker');

  await typeText('vocabulary-search', 'dinosaur');

  expect(screen.getByTestId('no-search-results')).toBeVisible();
});

test('school word list: a sibling does not get the list', async () => {
  await renderApp({
    sample: 'siblings',
    actions: [saveTexts(['貓']), switchProfile('sibling1')],
    routeName: ROUTES.schoolWords,
  });

  expect(screen.getByTestId('no-school-words')).toBeVisible();
});

test('school word list: it is deleted with its profile', async () => {
  const services = await renderApp({
    sample: 'siblings',
    actions: [saveTexts(['貓']), deleteProfile(SAMPLE_PROFILE_ID)],
  });

  expect(await readStoredTexts(services)).toBeUndefined();
});

test('school word list: the child’s menu names its tiles aloud', async () => {
  const { spokenKeys } = await openMenu(['貓']);

  await waitUntil(() => spokenKeys.length > 1);

  expect(spokenKeys[1]).toBe(getClipKey(FLASHCARD_GAME.titleAudio));
});

test('school word list: the deck has one card for each open word', async () => {
  await openMenu(['狗', 'dog', '貓', '蘋果', '恐龍']);

  await pressTestId('school-words.flashcards.1');

  expect(screen.getByText('1 of 2')).toBeVisible();
});

test('school word list: the practice set asks each word', async () => {
  await openMenu(['apple', 'cat'], 'premium');
  await pressTestId('school-words.english-practice.1');

  const askedIds = [];
  while (!screen.queryByTestId('round-end')) {
    askedIds.push(getCurrentQuestion().answer.value);
    await answerCorrectly();
  }

  expect(askedIds).toEqual(['apple', 'cat']);
});

test('school word list: a missed word becomes a weak item', async () => {
  const services = await openMenu(['貓']);
  await pressTestId('school-words.chinese-practice.1');

  await answerWrongly();

  const { weakItems } = await readStoredState(services);
  expect(Object.values(weakItems[SAMPLE_PROFILE_ID])).toMatchObject([
    { itemType: 'word', itemId: 'cat', state: 'weak' },
  ]);
});

test('school word list: a long list is divided into short rounds', async () => {
  await openMenu(listWords(20), 'premium');

  expect(screen.getAllByTestId(/chinese-practice/)).toHaveLength(3);
});

test('school word list: a verified character can be written without a flashcard', async () => {
  await openMenu(['恐龍'], 'premium');

  await pressTestId('school-words.handwriting.1');

  expect(screen.getByText('lung4')).toBeVisible();
});

test.each([['apple'], ['恐龍']])(
  'school word list: a free child with the premium word %s must ask a grown-up',
  async text => {
    await openMenu([text]);
    expect(screen.getAllByTestId(/^school-words\./)).toHaveLength(1);

    await pressTestId('school-words.locked');

    expect(screen.getByTestId('ask-grown-up')).toBeVisible();
  },
);
