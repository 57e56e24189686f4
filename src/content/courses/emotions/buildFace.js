import difference from 'lodash/difference';
import { sampleItems } from '../../../utils/random';
import { createCantoneseClip } from '../../clips';
import { defineGame } from '../../defineGame';
import { createWordItem, defineSkill } from '../../questionParts';
import { getWord } from '../../vocabulary';
import { CHILDREN } from './children';
import {
  PAIR_STORIES_BY_STAGE,
  SINGLE_STORIES_BY_STAGE,
} from './feelingStories';
import { createStoryClip } from './storyClips';

/** A story about one feeling might also cause these, so they are never its distractors. */
const RELATED_FEELINGS = {
  happy: ['surprised'],
  sad: ['angry'],
  angry: ['sad'],
  scared: ['surprised', 'sad'],
  surprised: ['happy', 'scared'],
  tired: [],
};
const BASIC_FEELINGS = ['happy', 'sad', 'angry', 'scared'];

const PARTS = {
  eyes: { zhHant: '眼睛', spoken: '眼' },
  mouth: { zhHant: '嘴巴', spoken: '嘴' },
};
const BOTH_PARTS = Object.keys(PARTS);

/** N and K1, by stage: the feelings asked for, the parts to add, and whether a model shows. */
// prettier-ignore
const COPY_STAGES = {
  N: [
    { feelings: ['happy', 'sad'], parts: ['mouth'], hasModel: true },
    { feelings: ['happy', 'sad'], parts: ['eyes'], hasModel: true },
    { feelings: ['happy', 'sad'], parts: BOTH_PARTS, hasModel: true },
  ],
  K1: [
    { feelings: ['angry', 'scared'], parts: BOTH_PARTS, hasModel: true },
    { feelings: ['angry', 'scared'], parts: BOTH_PARTS, hasModel: false },
    { feelings: ['sad', 'surprised', 'tired'], parts: BOTH_PARTS, hasModel: false },
  ],
};

// prettier-ignore
const PERSPECTIVE_SKILL = defineSkill({
  id: 'compare-feelings',
  name: { zhHant: '明白各人感受不同', en: 'Seeing that people feel differently' },
  homeTip: { zhHant: '看圖書時問孩子：他覺得怎樣？她又覺得怎樣？', en: 'In a picture book, ask how each character feels, and why.' },
});

function createPartChoice(part, feeling) {
  const { chinese, english, spoken, spokenJyutping } = getWord(feeling);
  return {
    id: `${part}-${feeling}`,
    part,
    illustration: `face_${part}_${feeling}`,
    feeling,
    label: {
      zhHant: `${chinese}的${PARTS[part].zhHant}`,
      en: `${english} ${part}`,
    },
    audio: createCantoneseClip(`${spoken}嘅${PARTS[part].spoken}`, {
      [spoken]: spokenJyutping,
    }),
  };
}

function createFace({ childId, feeling }, parts) {
  const label = CHILDREN[childId];
  return {
    id: childId,
    illustration: `blank_face_${childId}`,
    label,
    audio: createStoryClip(label.zhHant),
    givenParts: Object.fromEntries(
      difference(BOTH_PARTS, parts).map(part => [part, feeling]),
    ),
  };
}

/** `roles` are `{ childId, feeling }`. The trays offer their feelings and some of `distractors`. */
function createFaceQuestion({
  roles,
  parts = BOTH_PARTS,
  distractors,
  scene,
  options,
  ...fields
}) {
  const feelings = roles.map(({ feeling }) => feeling);
  const offeredFeelings = [
    ...feelings,
    ...sampleItems(
      difference(distractors, feelings),
      options.choiceCount - feelings.length,
      options.random,
    ),
  ];
  const expectedFaces = roles.map(({ childId, feeling }) => [
    childId,
    { eyes: feeling, mouth: feeling },
  ]);
  return {
    choices: parts.flatMap(part =>
      offeredFeelings.map(feeling => createPartChoice(part, feeling)),
    ),
    scene: { faces: roles.map(role => createFace(role, parts)), ...scene },
    answer: { rule: 'equals', value: Object.fromEntries(expectedFaces) },
    successAudio: roles.map(({ childId, feeling }) =>
      createStoryClip(
        `${CHILDREN[childId].zhHant}好${getWord(feeling).spoken}。`,
      ),
    ),
    celebrationMs: 2000,
    learningItem:
      roles.length === 1 ? createWordItem(feelings[0]) : PERSPECTIVE_SKILL,
    ...fields,
  };
}

function createCopyQuestions(options) {
  const { feelings, parts, hasModel } =
    COPY_STAGES[options.classLevel][options.stage - 1];
  return Object.entries(CHILDREN).flatMap(([childId, name]) =>
    feelings.map(feeling => {
      const { chinese, english, spoken } = getWord(feeling);
      return createFaceQuestion({
        key: `${childId}.${feeling}`,
        roles: [{ childId, feeling }],
        parts,
        distractors: options.classLevel === 'N' ? feelings : BASIC_FEELINGS,
        scene: hasModel ? { modelFeeling: feeling } : {},
        options,
        prompt: {
          zhHant: `${name.zhHant}很${chinese}，砌出表情吧！`,
          en: `${name.en} is ${english}. Make the face.`,
        },
        promptAudio: createStoryClip(`${name.zhHant}好${spoken}。`),
        targetAudio: createStoryClip(
          hasModel
            ? '睇住張相，砌個一樣嘅樣吖。'
            : '佢個樣會係點㗎？砌出嚟吖。',
        ),
      });
    }),
  );
}

function createStoryQuestion({ storyIllustration, roles, texts, options }) {
  const [spoken, zhHant, en] = texts;
  const relatedFeelings = roles.flatMap(
    ({ feeling }) => RELATED_FEELINGS[feeling],
  );
  return createFaceQuestion({
    key: storyIllustration,
    roles,
    distractors: difference(Object.keys(RELATED_FEELINGS), relatedFeelings),
    scene: { storyIllustration },
    options,
    prompt: { zhHant, en },
    promptAudio: createStoryClip(spoken),
    targetAudio: createCantoneseClip(
      roles.length === 1
        ? '佢覺得點呢？砌出佢個樣吖。'
        : '佢哋兩個覺得點呢？砌出嚟吖。',
    ),
  });
}

function createSingleStoryQuestions(options) {
  return SINGLE_STORIES_BY_STAGE[options.stage - 1].map(
    ([storyIllustration, childId, feeling, ...texts]) =>
      createStoryQuestion({
        storyIllustration,
        roles: [{ childId, feeling }],
        texts,
        options,
      }),
  );
}

function createPairStoryQuestions(options) {
  return PAIR_STORIES_BY_STAGE[options.stage - 1].map(
    ([storyIllustration, cast, ...texts]) => {
      const roles = cast.split(' ').map(role => {
        const [childId, feeling] = role.split(':');
        return { childId, feeling };
      });
      return createStoryQuestion({ storyIllustration, roles, texts, options });
    },
  );
}

const QUESTION_CREATORS = {
  N: createCopyQuestions,
  K1: createCopyQuestions,
  K2: createSingleStoryQuestions,
  K3: createPairStoryQuestions,
};

export const BUILD_FACE_GAME = defineGame({
  id: 'build-face',
  subject: 'emotions',
  title: { zhHant: '表情工房', en: 'Face Studio' },
  illustration: 'tile_build_face',
  backdrop: 'backdrop_face_studio',
  interaction: 'buildFace',
  createQuestions: options => QUESTION_CREATORS[options.classLevel](options),
});
