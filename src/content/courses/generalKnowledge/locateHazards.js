import difference from 'lodash/difference';
import { pickItem, sampleItems, shuffleItems } from '../../../utils/random';
import { createCantoneseClip } from '../../clips';
import { defineGame } from '../../defineGame';
import {
  createWordChoice,
  defineSkill,
  formatQuantity,
} from '../../questionParts';
import { drawDistinctQuestions } from '../drawDistinctQuestions';
import {
  COOL_WORD_IDS,
  HOME_HAZARDS,
  HOT_HAZARDS,
  SAFE_ACTION_WORD_IDS,
  STREET_HAZARDS,
} from './hazards';

const QUESTIONS_PER_STAGE = 12;

// prettier-ignore
const KITCHEN = {
  illustration: 'safety_kitchen',
  hazards: HOT_HAZARDS,
  learningItem: defineSkill({
    id: 'spot-hot-things',
    name: { zhHant: '認識燙手的東西', en: 'Knowing what is hot' },
    homeTip: { zhHant: '站在廚房門口，一起指出會燙手的東西。', en: 'From the kitchen door, point out together the things that get hot.' },
  }),
};
// prettier-ignore
const HOME = {
  illustration: 'safety_living_room',
  hazards: HOME_HAZARDS,
  learningItem: defineSkill({
    id: 'spot-home-hazards',
    name: { zhHant: '家居安全', en: 'Staying safe at home' },
    homeTip: { zhHant: '和孩子巡視家中一圈，説説哪些東西要請大人幫忙。', en: 'Tour your home together and talk about what needs a grown-up.' },
  }),
};
// prettier-ignore
const STREET = {
  illustration: 'safety_street',
  hazards: STREET_HAZARDS,
  learningItem: defineSkill({
    id: 'spot-street-hazards',
    name: { zhHant: '道路安全', en: 'Staying safe in the street' },
    homeTip: { zhHant: '過馬路時牽着手，讓孩子告訴你甚麼時候可以走。', en: 'Hold hands at the crossing and let your child say when it is safe to go.' },
  }),
};

const createKey = spots =>
  spots
    .map(({ id }) => id)
    .sort()
    .join('.');

/** Gives each spot that has no `row` the emptier one, in random order. */
function assignRows(spots, random) {
  const placedSpots = spots.filter(({ row }) => row);
  shuffleItems(difference(spots, placedSpots), random).forEach(spot => {
    const backCount = placedSpots.filter(({ row }) => row === 'back').length;
    const isBackEmptier = backCount < placedSpots.length - backCount;
    placedSpots.push({ ...spot, row: isBackEmptier ? 'back' : 'front' });
  });
  return placedSpots;
}

/** Returns the fixed pictures of the hazards of `location` that are not among `hazards`. */
function getFixedSpots(location, hazards) {
  return difference(location.hazards, hazards).flatMap(
    ({ safe }) => safe ?? [],
  );
}

function createSearchQuestion({
  location,
  hazards,
  safeSpots,
  random,
  ...prompts
}) {
  const spots = assignRows(
    [...hazards.map(({ danger }) => danger), ...safeSpots],
    random,
  );
  return {
    key: createKey(spots),
    prompt: {
      zhHant: `找出${formatQuantity(hazards.length)}個危險的地方。`,
      en: `Find ${hazards.length} dangers.`,
    },
    promptAudio: createCantoneseClip(
      `小偵探，呢度有${formatQuantity(hazards.length)}個地方好危險，搵佢哋出嚟吖。`,
    ),
    ...prompts,
    choices: spots,
    scene: { illustration: location.illustration, hazardCount: hazards.length },
    answer: { rule: 'sameItems', value: hazards.map(({ id }) => id) },
    successAudio: hazards.slice(0, 2).map(({ adviceAudio }) => adviceAudio),
    celebrationMs: 2400,
    learningItem: location.learningItem,
  };
}

function createHotQuestion({ stage, random }, index) {
  const hazards =
    stage === 3
      ? sampleItems(HOT_HAZARDS, 2, random)
      : [HOT_HAZARDS[index % HOT_HAZARDS.length]];
  const isSingle = hazards.length === 1;
  return createSearchQuestion({
    location: KITCHEN,
    hazards,
    safeSpots: sampleItems(
      COOL_WORD_IDS,
      stage === 2 ? 3 : hazards.length,
      random,
    ).map(createWordChoice),
    random,
    prompt: isSingle
      ? { zhHant: '哪一樣很燙，不能碰？', en: 'Which one is too hot to touch?' }
      : {
          zhHant: '哪兩樣很燙，不能碰？',
          en: 'Which two are too hot to touch?',
        },
    promptAudio: createCantoneseClip(
      `邊${formatQuantity(hazards.length)}樣好熱，唔可以掂呀？`,
      { 樣: 'joeng6' },
    ),
  });
}

/** The distractors are children at play; stage 3 adds things already made safe. */
function createHomeQuestion({ stage, random }) {
  const hazards = sampleItems(HOME_HAZARDS, 2, random);
  return createSearchQuestion({
    location: HOME,
    hazards,
    safeSpots: [
      ...sampleItems(SAFE_ACTION_WORD_IDS, Math.min(stage, 2), random).map(
        createWordChoice,
      ),
      ...sampleItems(getFixedSpots(HOME, hazards), stage === 3 ? 2 : 0, random),
    ],
    random,
  });
}

function createStreetQuestion({ stage, random }) {
  const hazards = sampleItems(STREET_HAZARDS, 3, random);
  return createSearchQuestion({
    location: STREET,
    hazards,
    safeSpots: sampleItems(getFixedSpots(STREET, hazards), stage, random),
    random,
  });
}

/** A footbridge and the green man each solve both of these, so they never appear together. */
const CROSSING_HAZARD_IDS = ['red_light', 'railing'];

/** Stage 1 is at home and stage 2 in the street; stage 3 is either, with more safe spots. */
function createRemedyQuestion({ stage, random }) {
  const location =
    [HOME, STREET][stage - 1] ?? pickItem([HOME, STREET], random);
  const hazards = sampleItems(location.hazards, 4, random);
  if (
    CROSSING_HAZARD_IDS.every(id => hazards.some(hazard => hazard.id === id))
  ) {
    return null;
  }
  const spots = shuffleItems(
    [
      ...hazards.map(({ danger }) => danger),
      ...sampleItems(getFixedSpots(location, hazards), stage - 1, random),
    ],
    random,
  );
  return {
    key: createKey(spots),
    interaction: 'matchRemedies',
    prompt: {
      zhHant: '找出四個危險，配上解決方法。',
      en: 'Find 4 dangers and give each its fix.',
    },
    promptAudio: createCantoneseClip(
      '有四個地方好危險。將下面嘅嘢，放去幫到手嘅地方吖。',
    ),
    choices: hazards.map(({ remedy }) => remedy),
    scene: { illustration: location.illustration, spots },
    answer: {
      rule: 'equals',
      value: Object.fromEntries(
        hazards.map(({ id, remedy }) => [remedy.id, id]),
      ),
    },
    successAudio: hazards[0].adviceAudio,
    celebrationMs: 2400,
    learningItem: location.learningItem,
  };
}

const QUESTION_CREATORS = {
  N: createHotQuestion,
  K1: createHomeQuestion,
  K2: createStreetQuestion,
  K3: createRemedyQuestion,
};

export const LOCATE_HAZARDS_GAME = defineGame({
  id: 'locate-hazards',
  subject: 'general-knowledge',
  title: { zhHant: '安全小偵探', en: 'Safety Detective' },
  illustration: 'tile_locate_hazards',
  backdrop: 'backdrop_detective_office',
  interaction: 'locateHazards',
  createQuestions: options =>
    drawDistinctQuestions(QUESTIONS_PER_STAGE, index =>
      QUESTION_CREATORS[options.classLevel](options, index),
    ),
});
