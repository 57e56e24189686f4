import { TAUGHT_READINGS as GAME_READINGS } from './chineseGames/taughtReadings';
import {
  MEASURE_WORDS_BY_STAGE,
  PICTOGRAPHS_BY_STAGE,
} from './courses/reading/pairingWords';
import { TAUGHT_READINGS as PRACTICE_READINGS } from './practice/chinese/characterReadings';
import { TAUGHT_READINGS as STORY_READINGS } from './stories/chinese/taughtReadings';
import { WORDS } from './vocabulary';

/** Returns every `{ text, jyutping }` that the app teaches to read. `npm run verify:characters` checks them. */
export function listTaughtReadings() {
  return [
    ...WORDS.map(({ chinese, jyutping }) => ({ text: chinese, jyutping })),
    ...[...PICTOGRAPHS_BY_STAGE, ...MEASURE_WORDS_BY_STAGE]
      .flat()
      .map(([text, jyutping]) => ({ text, jyutping })),
    ...PRACTICE_READINGS,
    ...GAME_READINGS,
    ...STORY_READINGS,
  ];
}
