/* For each maths game, `solve` and `miss` answer one question by touch, as playRound expects. */
const {
  layOutBoard,
} = require('../../src/components/interactions/maths/ComposeShapes/boardLayout');
const { findLoadSubset } = require('../../src/domain/balance');
const {
  createBoard,
  getPositionCenter,
  planRemainingMoves,
  turnPiece,
} = require('../../src/domain/skyline');
const {
  dragTestId,
  dragThrough,
  getCenter,
  locateVisible,
  tapTestId,
  waitForTestId,
} = require('./gestures');
const {
  getStageConverter,
  tapRightChoice,
  tapWrongChoice,
} = require('./player');

const DRAG_STEP_PIXELS = 40;

async function undoAll(page) {
  while (await locateVisible(page, 'undo').isEnabled()) {
    await tapTestId(page, 'undo');
  }
}

async function dealTreats(page, { scene, answer }) {
  await undoAll(page);
  const guestIds = scene.guests.flatMap(({ id }, index) =>
    Array(answer.value[0][index]).fill(id),
  );
  for (const [treatId, guestId] of guestIds.entries()) {
    await dragTestId(page, `piece-${treatId}`, `zone-${guestId}`);
  }
}

const distributeItems = {
  async solve(page, question) {
    await dealTreats(page, question);
    await tapTestId(page, 'confirm');
  },
  async miss(page, { scene }) {
    await tapTestId(page, `zone-${scene.guests.at(-1).id}`);
    await tapTestId(page, 'confirm');
  },
};

async function weighChoices(page, { choices }) {
  if ((await page.getByTestId(/^choice-/).count()) === 0) {
    for (const { id } of choices) {
      await dragTestId(page, `piece-${id}`, 'zone-left');
    }
  }
}

const compareWeights = {
  async solve(page, question) {
    await weighChoices(page, question);
    await tapRightChoice(page, question);
  },
  async miss(page, question) {
    await weighChoices(page, question);
    await tapWrongChoice(page, question);
  },
};

const balanceScale = {
  async solve(page, { scene, choices, answer }) {
    await undoAll(page);
    for (const { id } of findLoadSubset(
      [...scene.oranges, ...choices],
      answer.value,
    )) {
      // Oranges are stacked in the crate, so a tap on the pan takes the next one.
      if (scene.oranges.length === 0) {
        await tapTestId(page, `piece-${id}`);
      }
      const pan = locateVisible(page, 'zone-pan');
      const { width, height } = await pan.boundingBox();
      // Near the bottom, clear of what is already on the pan.
      await pan.tap({ position: { x: width / 2, y: height * 0.95 } });
    }
    await tapTestId(page, 'confirm');
  },
  async miss(page, { scene, choices }) {
    await dragTestId(
      page,
      `piece-${[...scene.oranges, ...choices].at(-1).id}`,
      'zone-pan',
    );
    await tapTestId(page, 'confirm');
  },
};

async function dragShape(page, pieceId, stagePoint) {
  const convertPoint = await getStageConverter(page);
  // A trial tap waits until the piece has stopped moving.
  await locateVisible(page, `piece-${pieceId}`).tap({ trial: true });
  const start = await getCenter(page, `piece-${pieceId}`);
  await dragThrough(page, [start, convertPoint(stagePoint)], DRAG_STEP_PIXELS);
}

async function turnShape(page, piece, targetTurn) {
  if (piece.turn !== targetTurn) {
    await tapTestId(page, `piece-${piece.id}`);
  }
  for (
    let turned = piece;
    turned.turn !== targetTurn;
    turned = turnPiece(turned)
  ) {
    await tapTestId(page, `piece-${piece.id}`);
  }
}

/** Places the first `count` pieces of a solution, or all of them. */
async function placeShapes(page, { scene, answer }, count) {
  const { toStagePoint } = layOutBoard(scene);
  const moves = planRemainingMoves({
    board: createBoard(scene),
    pieces: scene.pieces,
    sectors: answer.value,
  });
  for (const { piece, position } of moves.slice(0, count)) {
    await turnShape(page, piece, position.turn);
    await dragShape(page, piece.id, toStagePoint(getPositionCenter(position)));
  }
}

const composeShapes = {
  async solve(page, question) {
    await placeShapes(page, question);
    await tapTestId(page, 'confirm');
  },
  async solveByTapping(page, { scene }) {
    const convertPoint = await getStageConverter(page);
    const { toStagePoint } = layOutBoard(scene);
    for (const { id, shapeId } of scene.pieces) {
      const slot = scene.slots.find(other => other.shapeId === shapeId);
      const { x, y } = convertPoint(toStagePoint(getPositionCenter(slot)));
      await tapTestId(page, `piece-${id}`);
      await waitForTestId(page, 'zone-board');
      await page.touchscreen.tap(x, y);
    }
    await tapTestId(page, 'confirm');
  },
  async miss(page, { scene }) {
    for (const { id } of scene.pieces) {
      await dragShape(page, id, { x: id % 2 ? 20 : 300, y: 20 });
    }
    await tapTestId(page, 'confirm');
  },
};

module.exports = {
  balanceScale,
  compareWeights,
  composeShapes,
  distributeItems,
  placeShapes,
};
