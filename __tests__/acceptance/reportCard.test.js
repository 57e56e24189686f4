import { screen, within } from '@testing-library/react-native';
import {
  findSampleLevelId,
  listSampleQuestions,
  recordSampleAttempts,
} from '../../dev/samples/reportSamples';
import {
  addSampleProfile,
  recordSampleSession,
} from '../../dev/samples/sampleActions';
import { ROUTES } from '../../src/config/routeNames';
import { findQuestion, getQuestions } from '../../src/content/catalog';
import { getClipKey } from '../../src/content/clips';
import { DAY_2_ITEMS } from '../../src/content/stories/english/day2Questions';
import { switchProfile } from '../../src/state/profilesSlice';
import { recordCompletion } from '../../src/state/progressSlices';
import {
  answerCorrectly,
  answerWrongly,
  waitUntil,
  getCurrentQuestion,
  pressTestId,
} from '../support/actions';
import { readStoredState, renderApp } from '../support/renderApp';
import { navigateToReportCard, openReportCard } from '../support/reportCard';

const [SUN_QUESTION, ...OTHER_CHARACTER_QUESTIONS] = listSampleQuestions(
  findSampleLevelId('chinese', 'char'),
);
const [WORD_QUESTION] = getQuestions('practice-english.1');
const [SKILL_QUESTION] = getQuestions('count-objects.K2.1');

const missQuestion = (question, fields) =>
  recordSampleAttempts({ question, at: Date.now(), ...fields });

/** Returns every text and accessibility label on the report card. */
function readReportCard() {
  const report = within(screen.getByTestId('report-card'));
  return [
    ...report.getAllByText(/./).map(({ props }) => String(props.children)),
    ...report.getAllByLabelText(/./).map(({ props }) => props['aria-label']),
  ];
}

test('acceptance check 8: a missed minimal pair lists its sound as weak, and generated practice includes it', async () => {
  const [day2] = DAY_2_ITEMS;
  const questionId = `${day2.id}/pair-map-mat`;
  await renderApp({
    actions: [
      recordCompletion({
        profileId: 'mei',
        contentId: day2.prerequisiteId,
        endedAt: Date.now(),
      }),
    ],
    routeName: ROUTES.gamePlayer,
    params: { questionIds: [questionId] },
  });
  await waitUntil(() => screen.queryAllByTestId('show-answers').length === 0);
  await answerWrongly();
  await pressTestId('back');

  await navigateToReportCard();
  expect(screen.getByTestId('revision-sound:p')).toHaveTextContent(/^\/p\//);

  await pressTestId('generate-practice');
  expect(getCurrentQuestion().id).toBe(questionId);
});

test('a repeated miss of a minimal pair names both words', async () => {
  const question = findQuestion(`${DAY_2_ITEMS[0].id}/pair-map-mat`);

  await openReportCard({
    actions: missQuestion(question, { results: [false, true, false] }),
  });

  expect(screen.getByText('Chose “mat” for “map” 2 times in 3')).toBeVisible();
});

test('acceptance check 12: deleting one of two profiles removes its sessions and leaves the other’s report card unchanged', async () => {
  const now = Date.now();
  const services = await openReportCard({
    sample: 'report',
    actions: [
      addSampleProfile({ id: 'ho', nickname: 'Ka Ho', now }),
      recordSampleSession({
        profileId: 'ho',
        contentId: 'count-objects.K2.1',
        stars: 1,
        endedAt: now,
      }),
      ...missQuestion(SUN_QUESTION, { profileId: 'ho' }),
      switchProfile('mei'),
    ],
  });
  const reportBefore = readReportCard();
  expect(reportBefore).toContain('日, jat6');

  await pressTestId('back');
  await pressTestId('edit-profile-ho');
  await pressTestId('delete-profile');
  await pressTestId('dialog-confirm');
  await pressTestId('open-reportCard');

  expect(readReportCard()).toEqual(reportBefore);
  expect(Object.keys((await readStoredState(services)).sessions)).toEqual([
    'mei',
  ]);
});

test('before any play, the report card leads to the games', async () => {
  await openReportCard();

  await pressTestId('go-to-games');

  expect(screen.getByTestId('parent-button')).toBeVisible();
});

test('the chart has 14 days, and a day without play has no score', async () => {
  await openReportCard({ sample: 'reportOneGame' });

  const days = within(screen.getByTestId('score-chart')).getAllByRole('img');
  expect(days).toHaveLength(14);
  expect(days[12]).toHaveAccessibleName('9 March: no score');
  expect(days[13]).toHaveAccessibleName('10 March: 100 out of 100');
});

test('a character to revise shows its Jyutping and speaks when tapped', async () => {
  const { spokenKeys } = await openReportCard({
    actions: missQuestion(SUN_QUESTION),
  });

  await pressTestId('revision-char:日');

  expect(screen.getByTestId('revision-char:日')).toHaveTextContent('日jat6');
  expect(spokenKeys.at(-1)).toBe(getClipKey(SUN_QUESTION.choices[0].audio));
});

test('a long list shows its first items until it is expanded', async () => {
  const questions = OTHER_CHARACTER_QUESTIONS.slice(0, 12);
  await openReportCard({
    actions: questions.flatMap(question => missQuestion(question)),
  });
  expect(screen.getAllByTestId(/^revision-char:/)).toHaveLength(8);

  await pressTestId('revision-char-more');

  expect(screen.getAllByTestId(/^revision-char:/)).toHaveLength(12);
});

test('a weak skill is named with a tip for home', async () => {
  const { name, homeTip } = SKILL_QUESTION.learningItem;

  await openReportCard({ actions: missQuestion(SKILL_QUESTION) });

  expect(screen.getByText(name.en)).toBeVisible();
  expect(screen.getByText(homeTip.en)).toBeVisible();
});

test('a repeated wrong choice is named as a confusion', async () => {
  const results = [false, true, false, false, true, false];

  await openReportCard({ actions: missQuestion(SUN_QUESTION, { results }) });

  expect(
    screen.getByText(
      `Chose “${SUN_QUESTION.choices[1].id}” for “日” 4 times in 6`,
    ),
  ).toBeVisible();
});

test('a ladder shows first-try accuracy beside its level', async () => {
  await openReportCard({
    actions: missQuestion(SUN_QUESTION, { results: [false, true, true, true] }),
  });

  expect(screen.getByTestId('ladder-progress-chinese')).toHaveTextContent(
    /Level 1 of 12.*75%/,
  );
});

test('a miss in content that this release lacks is not listed', async () => {
  await openReportCard({
    actions: missQuestion({ ...SUN_QUESTION, id: 'removed-game.K2.1/sun' }),
  });

  expect(screen.getByText('Nothing to revise')).toBeVisible();
});

describe('generated practice', () => {
  test('asks the oldest miss first', async () => {
    await openReportCard({
      actions: [
        ...missQuestion(SKILL_QUESTION),
        ...missQuestion(WORD_QUESTION, { at: Date.now() - 1 }),
      ],
    });

    await pressTestId('generate-practice');

    expect(getCurrentQuestion().id).toBe(WORD_QUESTION.id);
    await answerCorrectly();
    expect(getCurrentQuestion().id).toBe(SKILL_QUESTION.id);
  });

  test('returns the child to Home, with the gate closed', async () => {
    await openReportCard({ actions: missQuestion(WORD_QUESTION) });
    await pressTestId('generate-practice');
    await answerCorrectly();

    await pressTestId('back');
    await pressTestId('parent-button');

    expect(screen.getByTestId('parent-gate')).toBeVisible();
  });

  test('reviews mastered items when there is nothing to revise', async () => {
    await openReportCard({ sample: 'reportMastered' });
    expect(screen.getByText('Nothing to revise')).toBeVisible();

    await pressTestId('generate-practice');

    expect(getCurrentQuestion().learningItem).toEqual(
      SKILL_QUESTION.learningItem,
    );
  });

  test('is disabled before any miss', async () => {
    await openReportCard({ sample: 'reportOneGame' });

    expect(screen.getByTestId('generate-practice')).toBeDisabled();
  });

  test('explains itself when every weak item needs a subscription', async () => {
    await openReportCard({ sample: 'reportLapsed' });

    await pressTestId('generate-practice');

    expect(screen.getByTestId('practice-locked')).toBeVisible();
  });
});
