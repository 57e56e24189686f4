import { getContentItems } from '../../src/content/catalog';
import { createAttempt } from '../../src/domain/attempts';
import { createRound } from '../../src/domain/rounds';
import { recordAttempt } from '../../src/state/progressSlices';
import {
  createSeededRandom,
  pickInteger,
  pickItem,
} from '../../src/utils/random';
import { DAY_MS, recordSampleSession } from './sampleActions';

const ANSWERS_PER_DAY = 100;
const MISS_RATE = 0.25;

/** A miss picks any card. Every key is compared whole, so that the key itself is a right response. */
function recordAnswer({ profileId, question, at, random }) {
  const { value } = question.answer;
  const attempt = createAttempt({
    question: { ...question, answer: { rule: 'equals', value } },
    response:
      random() < MISS_RATE ? pickItem(question.choices, random)?.id : value,
    missCount: 0,
    at,
  });
  return recordAttempt({ profileId, ...attempt });
}

/** Yields the actions of a child who gives 100 answers a day, all over the catalog, for `dayCount` days up to `now`. */
export function* simulatePlay({ profileId, dayCount, now }) {
  const random = createSeededRandom(profileId);
  const items = getContentItems().filter(item => item.getQuestions);
  for (let daysAgo = dayCount; daysAgo > 0; daysAgo -= 1) {
    const at = now - daysAgo * DAY_MS;
    for (let answerCount = 0; answerCount < ANSWERS_PER_DAY;) {
      const item = pickItem(items, random);
      for (const question of createRound(item, random)) {
        answerCount += 1;
        yield recordAnswer({ profileId, question, at, random });
      }
      yield recordSampleSession({
        profileId,
        contentId: item.id,
        stars: pickInteger(1, 3, random),
        endedAt: at,
      });
    }
  }
}
