import { STAGE_HEIGHT } from '../../../../config/constants';
import { STIMULUS_WIDTH } from '../../../../content/practice/drawings';
import { layOutGrid } from '../../../../utils/frames';

const MARGIN = 8;
const SPACING = 12;
const SPEAKER_ROW_HEIGHT = 72;
const MINIMUM_TWO_ROW_HEIGHT = 220;
const FACE_INSET = 14;
const MAXIMUM_LATIN_FACE_HEIGHT = 80;
const ROW_GRID = { maximumWidth: 110, maximumHeight: 116, gap: 8 };
const TWO_COLUMN_GRID = {
  columnCount: 2,
  maximumWidth: 146,
  maximumHeight: 146,
  gap: 12,
};

/**
 * Returns the stage size available to `drawing` on a card of `cardFrame`.
 * Latin text gets a width proportional to its length, so that all `choices`
 * share one font size and the size does not hint at the answer.
 */
export function getFaceSize({ drawing, choices, cardFrame }) {
  const width = cardFrame.width - FACE_INSET;
  const height = cardFrame.height - FACE_INSET;
  if (!drawing.english) {
    return { width, height };
  }
  const maximumLength = Math.max(
    ...choices.map(choice => choice.drawing?.english?.length ?? 0),
  );
  return {
    width: (width * drawing.english.length) / maximumLength,
    height: Math.min(height, MAXIMUM_LATIN_FACE_HEIGHT),
  };
}

/**
 * Lays out a question on the stage: the stimulus on top, then any speakers,
 * then the cards, in two columns if there is room and otherwise in one row.
 * `cardGrid` holds ChoiceGroup's layout props, and `cardFrames` their result.
 */
export function layOutQuestion({ scene: { stimulus, hasSpeakers }, choices }) {
  const stimulusFrame = stimulus && {
    x: 16,
    y: MARGIN,
    width: STIMULUS_WIDTH,
    height: stimulus.height,
  };
  const top =
    MARGIN +
    (stimulus ? stimulus.height + SPACING : 0) +
    (hasSpeakers ? SPEAKER_ROW_HEIGHT : 0);
  const area = {
    x: MARGIN,
    y: top,
    width: 304,
    height: STAGE_HEIGHT - MARGIN - top,
  };
  const hasTwoColumns = !hasSpeakers && area.height >= MINIMUM_TWO_ROW_HEIGHT;
  const cardGrid = { area, ...(hasTwoColumns ? TWO_COLUMN_GRID : ROW_GRID) };
  return {
    stimulusFrame,
    cardGrid,
    cardFrames: layOutGrid({ ...cardGrid, count: choices.length }),
  };
}
