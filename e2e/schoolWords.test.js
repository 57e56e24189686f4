const { openApp } = require('./support/browser');
const {
  locateVisible,
  tapTestId,
  waitForTestId,
} = require('./support/gestures');
const {
  createScreenQuery,
  passParentGate,
  playRound,
  tapRightChoice,
} = require('./support/player');

async function openWordList(sample) {
  const page = await openApp({
    query: createScreenQuery('SchoolWordList', {}, { sample, language: 'en' }),
  });
  await passParentGate(page);
  return page;
}

test('a parent types one word and picks another, and the child practises both', async () => {
  const page = await openWordList('free');
  await locateVisible(page, 'word-list-input').fill('1. 貓');
  await tapTestId(page, 'open-vocabulary-picker');
  await tapTestId(page, 'pick-chinese-dog');
  await tapTestId(page, 'finish-picking');
  await tapTestId(page, 'save-word-list');
  await waitForTestId(page, 'word-list-saved');
  expect(await page.getByTestId('word-list-input').inputValue()).toBe('貓，狗');

  await tapTestId(page, 'practise-school-words');
  await tapTestId(page, 'school-words.chinese-practice.1');
  expect(await playRound(page, { solve: tapRightChoice })).toBe(3);
});

test.each(['chinese', 'english'])(
  'the %s worksheet prints on one page',
  async subject => {
    const page = await openWordList('schoolWordsPremium');
    const testId = `print-${subject}-worksheet`;
    await locateVisible(page, testId).scrollIntoViewIfNeeded();
    const [worksheet] = await Promise.all([
      page.waitForEvent('popup'),
      tapTestId(page, testId),
    ]);
    await worksheet.locator('body > svg').waitFor();

    const pdf = await worksheet.pdf({ preferCSSPageSize: true });
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  },
);
