import { TAUGHT_READINGS as GAME_READINGS } from './chineseGames/taughtReadings';
import { TAUGHT_READINGS as STORY_READINGS } from './stories/chinese/taughtReadings';
import { WORDS } from './vocabulary';

/** Returns every `{ text, jyutping }` that the app teaches to read. `npm run verify:characters` checks them. */
export function listTaughtReadings() {
  return [
    ...WORDS.map(({ chinese, jyutping }) => ({ text: chinese, jyutping })),
    ...GAME_READINGS,
    ...STORY_READINGS,
  ];
}
