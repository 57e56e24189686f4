import { screen } from '@testing-library/react-native';
import { recordSampleAttempts } from '../../dev/samples/reportSamples';
import { createDocumentStandIns } from '../../dev/standIns/documentStandIns';
import { findQuestion } from '../../src/content/catalog';
import { getStrokeData } from '../../src/content/characters';
import { getLetterStrokeData } from '../../src/content/letters';
import { pressTestId } from '../support/actions';
import { openReportCard } from '../support/reportCard';
import { openWordList } from '../support/schoolWords';

const countMatches = (html, text) => html.split(text).length - 1;

async function printWorksheet(services, subject) {
  await pressTestId(`print-${subject}-worksheet`);
  return services.documents.sharedFiles.at(-1).html;
}

test('worksheet: Chinese is one page of squares with Jyutping', async () => {
  const services = await openWordList({ sample: 'premium', text: '山 水' });

  const html = await printWorksheet(services, 'chinese');

  expect(countMatches(html, '<svg')).toBe(1);
  expect(countMatches(html, '<rect')).toBe(80);
  expect(html).toMatch(/>saan1<.*>seoi2</);
});

test('worksheet: each stroke-order step adds one stroke', async () => {
  const services = await openWordList({ sample: 'premium', text: '山' });

  const html = await printWorksheet(services, 'chinese');

  // Five squares hold the whole character; the steps add 3, 2 and 1 copies.
  expect(
    getStrokeData('山').strokes.map(path => countMatches(html, path)),
  ).toEqual([8, 7, 6]);
});

test('worksheet: an unverified character is named and left out', async () => {
  await openWordList({ sample: 'premium', text: '恐龍' });

  expect(screen.getByTestId('worksheet-unverified')).toHaveTextContent(/: 恐$/);
  expect(screen.getByTestId('worksheet-chinese-contents')).toHaveTextContent(
    '龍',
  );
});

test('worksheet: a free user cannot print a premium character', async () => {
  await openWordList({ text: '龍' });

  expect(screen.getByTestId('worksheet-locked')).toHaveTextContent(/: 龍$/);
  expect(screen.queryByTestId('print-chinese-worksheet')).toBeNull();
});

test('worksheet: English spells even a word that the app lacks', async () => {
  const services = await openWordList({ text: 'quiz' });

  const html = await printWorksheet(services, 'english');

  const indexes = [...'quiz'].map(letter =>
    html.indexOf(`d="${getLetterStrokeData(letter).strokes.join('')}"`),
  );
  expect(indexes).not.toContain(-1);
  expect(indexes).toEqual([...indexes].sort((left, right) => left - right));
});

test('worksheet: only open words have their picture', async () => {
  const services = await openWordList({ text: 'cat apple' });

  const html = await printWorksheet(services, 'english');

  expect(html).toContain('illustration/cat');
  expect(html).not.toContain('illustration/apple');
});

test('worksheet: the parent chooses the page when the words exceed one', async () => {
  const services = await openWordList({
    sample: 'premium',
    text: '一 二 三 四 五 六 七 八 九',
  });
  expect(screen.getByText(/these take 2 pages/)).toBeVisible();

  await pressTestId('worksheet-chinese-page-1');
  const html = await printWorksheet(services, 'chinese');

  expect(html).toContain('>gau2<');
  expect(html).not.toContain('>jat1<');
});

test('worksheet: a failure is shown, and the button can be pressed again', async () => {
  await openWordList({
    text: 'cat',
    services: createDocumentStandIns({ documents: 'failed' }),
  });

  await pressTestId('print-english-worksheet');

  expect(screen.getByTestId('worksheet-failed')).toBeVisible();
  expect(screen.getByTestId('print-english-worksheet')).toBeEnabled();
});

test.each([
  ['chinese', '>maau1<'],
  ['english', 'illustration/cat'],
])(
  'worksheet: the report card prints a missed %s word',
  async (subject, expectedMarkup) => {
    const services = await openReportCard({
      sample: 'premium',
      actions: recordSampleAttempts({
        question: findQuestion(`school-words.${subject}.free/cat`),
        at: Date.now(),
      }),
    });

    expect(await printWorksheet(services, subject)).toContain(expectedMarkup);
  },
);

test('worksheet: a report card with nothing to revise offers none', async () => {
  await openReportCard({ sample: 'progress' });

  expect(screen.queryByTestId('worksheets')).toBeNull();
});
