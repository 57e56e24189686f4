import { getGameItems } from '../../src/content/defineGame';

/** Returns the questions of every stage of `game` for the given `classLevels`. */
export function getClassQuestions(game, ...classLevels) {
  return classLevels
    .flatMap(classLevel => getGameItems(game, classLevel))
    .flatMap(item => item.getQuestions());
}
