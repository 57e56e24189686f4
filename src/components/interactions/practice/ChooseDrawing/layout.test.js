import { getQuestions } from '../../../../content/catalog';
import { drawImage, drawLatin } from '../../../../content/practice/drawings';
import { getFaceSize, layOutQuestion } from './layout';

const cardFrame = { x: 0, y: 0, width: 104, height: 114 };

test('Latin choices of different lengths get the same width per letter', () => {
  const choices = ['go', 'got'].map(text => ({ drawing: drawLatin(text) }));

  const widths = choices.map(
    ({ drawing }) => getFaceSize({ drawing, choices, cardFrame }).width,
  );

  expect(widths).toEqual([60, 90]);
});

test.each(['practice-time-money.5', 'practice-time-money.10'])(
  'the calendar pages of %s fit their cards without scaling down their Jyutping',
  contentId => {
    const scales = getQuestions(contentId)
      .filter(({ choices }) => choices[0].drawing?.type === 'group')
      .map(question => {
        const { choices } = question;
        const [{ drawing }] = choices;
        const { width, height } = getFaceSize({
          drawing,
          choices,
          cardFrame: layOutQuestion(question).cardFrames[0],
        });
        return Math.min(width / drawing.width, height / drawing.height);
      });

    expect(Math.min(...scales)).toBe(1);
  },
);

test('an image fills its card up to the inset', () => {
  const drawing = drawImage('apple');

  const size = getFaceSize({ drawing, choices: [{ drawing }], cardFrame });

  expect(size).toEqual({ width: 90, height: 100 });
});
