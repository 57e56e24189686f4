import { findHandwritingLetter } from '../../letters/handwritingLetters';
import { createCardQuestion, definePrompt, splitIds } from '../cardQuestions';
import { GAP, drawCell, drawImage, drawLatin, drawRow } from '../drawings';

// A small letter, then two that children confuse with it. i and l never meet, since I resembles l.
const LOOKALIKES = splitIds(`
  aod bdp coe dbq ecs ftr gqy hnb ijt jig khx ltk mnw
  nuh oac pqb qpg rnv szc tfj unv vwy wmv xkz yvg zsn
`);

function createLetterChoice(char) {
  return {
    id: char,
    drawing: drawLatin(char),
    label: { zhHant: char, en: char },
    audio: findHandwritingLetter(char).audio,
  };
}

function createLetterQuestion({ shownChar, choiceChars, ...fields }) {
  const { word, audio } = findHandwritingLetter(shownChar);
  return createCardQuestion({
    targetAudio: audio,
    stimulus: drawRow([
      drawImage(word.illustration),
      drawCell(drawLatin(shownChar), 'blue'),
      GAP,
    ]),
    choices: [...choiceChars].map(createLetterChoice),
    ...fields,
  });
}

export function createLetterShapeQuestions() {
  return LOOKALIKES.map(chars =>
    createLetterQuestion({
      ...definePrompt(
        '哪一個字母和它一樣？',
        'Which letter is the same?',
        '睇清楚，邊個字母同佢一樣呀？',
      ),
      shownChar: chars[0],
      choiceChars: chars,
    }),
  );
}

export function createLetterCaseQuestions() {
  return LOOKALIKES.map((chars, index) =>
    createLetterQuestion(
      index % 2 === 0
        ? {
            ...definePrompt(
              '它的小楷是哪一個？',
              'Which is its small letter?',
              '呢個大楷字母，佢嘅細楷係邊個呀？',
            ),
            shownChar: chars[0].toUpperCase(),
            choiceChars: chars,
          }
        : {
            ...definePrompt(
              '它的大楷是哪一個？',
              'Which is its capital letter?',
              '呢個細楷字母，佢嘅大楷係邊個呀？',
            ),
            shownChar: chars[0],
            choiceChars: chars.toUpperCase(),
          },
    ),
  );
}
