import groupBy from 'lodash/groupBy';
import max from 'lodash/max';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import { shuffleItems } from '../utils/random';

const PRE_WRITING_CLASSES = ['N', 'K1'];
const UNPLANNED_KINDS = ['interview', 'play'];
/** Tracing, and Day 2's spelling and dictation. */
const WRITING_KINDS = ['character', 'lesson'];
const SPELLING_GAME_ID = 'spell-words';
/** Every right answer climbs a ladder, so the unlocked level can outrun the class. */
const MAXIMUM_LADDER_LEVEL_BY_CLASS = { N: 3, K1: 6, K2: 9, K3: 12 };

export function isWritingItem({ kind, gameId }) {
  return WRITING_KINDS.includes(kind) || gameId === SPELLING_GAME_ID;
}

/** Returns whether a plan may suggest the content `item` to a child of `classLevel`. */
export function isSuitableForClass(item, classLevel) {
  const { kind, level, ladderLevel = 0 } = item;
  return (
    !UNPLANNED_KINDS.includes(kind) &&
    [classLevel, 'all'].includes(level) &&
    ladderLevel <= MAXIMUM_LADDER_LEVEL_BY_CLASS[classLevel] &&
    !(isWritingItem(item) && PRE_WRITING_CLASSES.includes(classLevel))
  );
}

/** An activity is a game, a ladder or the English stories; its items are its stages. */
export function getActivityId({ gameId, chapter, subject }) {
  return gameId ?? `chapter-${chapter}.${subject}`;
}

/** The first stage not yet completed; otherwise the one played longest ago. */
function findNextStage(stages, results) {
  return (
    sortBy(stages, 'order').find(({ id }) => !results[id]) ??
    minBy(stages, ({ id }) => results[id].playedAt)
  );
}

/**
 * Returns the next stage of the activity among `items` that was played longest
 * ago, or undefined without `items`. `avoidedActivityIds` are a last resort.
 */
export function pickNextItem(items, { results, avoidedActivityIds, random }) {
  const activities = Object.values(groupBy(items, getActivityId));
  const [stages] = sortBy(shuffleItems(activities, random), [
    ([item]) => avoidedActivityIds.includes(getActivityId(item)),
    group => max(group.map(({ id }) => results[id]?.playedAt ?? 0)),
  ]);
  return stages && findNextStage(stages, results);
}
