/* For each Chinese game, `solve` and `miss` answer one question by touch, as playRound expects. */
const { dragTestId, tapTestId } = require('./gestures');
const { tapRightChoice, tapWrongChoice } = require('./player');

const fishing = { solve: tapRightChoice, miss: tapWrongChoice };

function listGaps({ scene }) {
  return scene.slots
    .map((part, index) => ({ ...part, index }))
    .filter(({ isGap }) => isGap);
}

async function confirmGaps(page, gaps) {
  if (gaps.length > 1) {
    await tapTestId(page, 'confirm');
  }
}

/** Workshop and Word Train: `solve` drags the tiles, and `miss` taps them, a distractor first. */
const slotGame = {
  async solve(page, question) {
    const gaps = listGaps(question);
    for (const { id, index } of gaps) {
      // After a miss, the tiles that were right stay in their slots.
      const slot = page.getByTestId(`slot-${index}`);
      if ((await slot.getAttribute('aria-label')) !== id) {
        await dragTestId(page, `piece-${id}`, `slot-${index}`);
      }
    }
    await confirmGaps(page, gaps);
  },
  async miss(page, question) {
    const gaps = listGaps(question);
    const distractor = question.choices.find(
      ({ id }) => !question.answer.value.includes(id),
    );
    for (const { id } of [distractor, ...gaps.slice(0, -1)]) {
      await tapTestId(page, `piece-${id}`);
    }
    await confirmGaps(page, gaps);
  },
};

module.exports = { fishing, slotGame };
