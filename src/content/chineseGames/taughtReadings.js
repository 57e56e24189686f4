import uniqBy from 'lodash/uniqBy';
import { CHINESE_GAMES } from './index';

function listShownTexts({ choices, scene: { target, slots = [] } }) {
  return [target, ...slots, ...choices].filter(text => text?.jyutping);
}

/** Every character and word that the games show with a reading. */
export const TAUGHT_READINGS = uniqBy(
  CHINESE_GAMES.flatMap(game => game.items)
    .flatMap(item => item.getQuestions())
    .flatMap(listShownTexts)
    .map(({ chinese, jyutping }) => ({ text: chinese, jyutping })),
  ({ text, jyutping }) => text + jyutping,
);
