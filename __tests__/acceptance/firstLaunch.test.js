import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView } from 'react-native';
import { pressTestId } from '../support/actions';
import { readStoredState, renderApp } from '../support/renderApp';

async function saveNickname(nickname) {
  fireEvent.changeText(screen.getByTestId('nickname'), nickname);
  await pressTestId('save-profile');
}

test('acceptance check 1: a fresh install creates Mei in K2 and shows three chapters with the K2 course', async () => {
  await renderApp({ sample: 'empty' });

  await pressTestId('class-K2');
  await saveNickname('Mei');

  expect(
    within(screen.getByTestId('current-profile')).getByText('Mei'),
  ).toBeVisible();
  expect(screen.getAllByTestId(/^chapter-card-/)).toHaveLength(3);
  await pressTestId('chapter-card-1');
  expect(screen.getByText('K2 course')).toBeVisible();
  await pressTestId('game-count-objects');
  expect(screen.getAllByTestId(/^stage-count-objects\.K2\./)).toHaveLength(3);
});

test.each([
  ['陳𠮷嘉', '陳𠮷嘉'],
  ['A&B<3', 'A&B<3'],
  ['美/美', '美/美'],
  ['  Mei  ', 'Mei'],
  ['{{nickname}}', '{{nickname}}'],
])('the nickname "%s" is saved and shown as "%s"', async (typed, expected) => {
  const services = await renderApp({ sample: 'empty' });

  await saveNickname(typed);

  expect(screen.getByText(`Good morning, ${expected}!`)).toBeVisible();
  const { profiles } = await readStoredState(services);
  expect(profiles.list.map(profile => profile.nickname)).toEqual([expected]);
});

test.each([
  ['   ', 'Please type a nickname.'],
  ['abcdefghijklm', 'Please use 12 characters or fewer.'],
])(
  'the nickname "%s" stays in its field with a message',
  async (typed, message) => {
    await renderApp({ sample: 'empty' });

    await saveNickname(typed);

    expect(screen.getByText(message)).toBeVisible();
    expect(screen.getByTestId('nickname')).toHaveDisplayValue(typed);
  },
);

test('VoiceOver announces a nickname error', async () => {
  await renderApp({ sample: 'empty' });

  await saveNickname('');

  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenLastCalledWith('Please type a nickname.', { queue: true });
});

test('on iOS the form scrolls its focused field clear of the keyboard', async () => {
  await renderApp({ sample: 'empty' });

  const { props } = screen.UNSAFE_getByType(ScrollView);

  expect(props.automaticallyAdjustKeyboardInsets).toBe(true);
});
