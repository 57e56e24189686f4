import { createClipWithReadings } from '../clips';
import { INTERVIEW_ITEMS } from './index';

const TITLE_READINGS = { 應: 'jing3' };

/** The spoken title of each category, by content id. */
export const CATEGORY_TITLE_AUDIO = Object.fromEntries(
  INTERVIEW_ITEMS.map(({ id, title }) => [
    id,
    createClipWithReadings(title.zhHant, TITLE_READINGS),
  ]),
);
