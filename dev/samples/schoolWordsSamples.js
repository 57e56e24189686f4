import { saveSchoolWordList } from '../../src/state/schoolWordsSlice';
import {
  SAMPLE_PROFILE_ID,
  addSampleProfile,
  grantSamplePremium,
} from './sampleActions';

const TEXTS = [
  ...['爸爸', '媽媽', '小鳥', '蘋果', '書包', '雞蛋', '大', '恐龍'],
  ...['cat', 'dog', 'giraffe', 'ice cream', 'apple', 'T-shirt', 'dinosaur'],
];

const createListSample = options => [
  addSampleProfile(options),
  saveSchoolWordList({ profileId: SAMPLE_PROFILE_ID, texts: TEXTS }),
];

export const SCHOOL_WORDS_SAMPLES = {
  schoolWords: createListSample,
  schoolWordsPremium: options => [
    ...createListSample(options),
    grantSamplePremium(options.now),
  ],
};
