const range = require('lodash/range');
const { dragTestId, dragThrough, getCenter, tapTestId } = require('./gestures');
const { tapRightChoice, tapWrongChoice } = require('./player');

const SETTLE_MS = 350;

/** Drags once the pieces have glided to rest. */
async function dragPiece(page, pieceId, zoneId) {
  await page.waitForTimeout(SETTLE_MS);
  await dragTestId(page, `piece-${pieceId}`, `zone-${zoneId}`);
}

async function placePieces(page, placements) {
  for (const [pieceId, zoneId] of placements) {
    await dragPiece(page, pieceId, zoneId);
  }
  if (placements.length > 1) {
    await tapTestId(page, 'confirm');
  }
}

/** The choices begin with the missing letters in order; `offset` rotates them. */
function layTiles(page, { choices, scene }, offset) {
  return placePieces(
    page,
    scene.gapIndexes.map((gapIndex, index) => [
      choices[(index + offset) % choices.length].id,
      `gap-${gapIndex}`,
    ]),
  );
}

const spellWords = {
  solve: (page, question) => layTiles(page, question, 0),
  miss: (page, question) => layTiles(page, question, 1),
};

async function slideOverGraphemes(page, { scene }) {
  await dragThrough(
    page,
    [
      await getCenter(page, 'slide-grapheme-0'),
      await getCenter(page, `slide-grapheme-${scene.graphemes.length - 1}`),
    ],
    30,
  );
}

const blendPhonemes = {
  solve: async (page, question) => {
    await slideOverGraphemes(page, question);
    await dragPiece(page, question.answer.value, 'dino');
  },
  miss: (page, { choices }) => dragPiece(page, choices[1].id, 'dino'),
};

const readEnglishSentences = {
  solve: (page, { answer }) => placePieces(page, Object.entries(answer.value)),
  miss: (page, { answer, scene }) => {
    const { id: wrongZoneId } = scene.furniture
      .flatMap(({ zones }) => zones)
      .find(({ id }) => !Object.values(answer.value).includes(id));
    return placePieces(
      page,
      Object.keys(answer.value).map(id => [id, wrongZoneId]),
    );
  },
};

async function typeLetters(page, letters) {
  for (const letter of letters) {
    await tapTestId(page, `key-${letter}`);
  }
  await tapTestId(page, 'confirm');
}

const typeWord = {
  solve: (page, { answer }) => typeLetters(page, answer.value),
  miss: (page, { answer }) =>
    typeLetters(
      page,
      answer.value.map(() => 'z'),
    ),
};

const storyJigsaw = {
  solve: async (page, { scene }) => {
    for (const placedCount of range(scene.pieceCount)) {
      const testId = await page
        .getByTestId(/^piece-/)
        .first()
        .getAttribute('data-testid');
      const pieceId = testId.replace('piece-', '');
      await dragPiece(page, pieceId, pieceId);
      await page
        .getByTestId(/^placed-piece-/)
        .nth(placedCount)
        .waitFor();
    }
  },
};

/** The gestures that `solve` and `miss` a question, by interaction. */
const GESTURES = {
  blendPhonemes,
  chooseHeardWord: { solve: tapRightChoice, miss: tapWrongChoice },
  readEnglishSentences,
  spellWords,
  storyJigsaw,
  typeWord,
};

module.exports = {
  solve: (page, question) =>
    GESTURES[question.interaction].solve(page, question),
  miss: (page, question) => GESTURES[question.interaction].miss(page, question),
};
